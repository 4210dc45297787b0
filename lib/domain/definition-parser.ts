import type { z } from "zod";

import { DefinitionError } from "./definition-error";
import { validateReferences } from "./definition-references";
import {
  definitionSourceSchema,
  type DefinitionSource,
  type SharedContent,
  type TestDefinition,
} from "./definition-schema";
import { estimateMinutes } from "./duration";
import { choiceItemSourceSchema, ratingItemSourceSchema, type Item } from "./item-schema";
import { requireValue } from "./require-value";
import { scaleSchema, type Scale } from "./scale-schema";

const CHOICE_PROMPT = "Pick one, even if it's close";

/** Validates the bundled JSON of a test and expands its references to `sharedContent`. */
export function parseTestDefinition(
  testId: string,
  json: unknown,
  sharedContent: SharedContent,
): TestDefinition {
  const location = `test "${testId}"`;
  const source = parseSource(definitionSourceSchema, json, location);
  const definition: TestDefinition = {
    ...source,
    estMinutes: estimateMinutes(source.items.length),
    scales: parseScales(source.scales, sharedContent, location),
    items: source.items.map((item) => {
      const itemLocation = `${location}, item "${item.id}"`;
      return "options" in item
        ? parseChoiceItem(item, itemLocation)
        : parseRatingItem(item, sharedContent, itemLocation);
    }),
  };
  validateReferences(definition, location);
  return definition;
}

function parseScales(
  source: DefinitionSource["scales"],
  sharedContent: SharedContent,
  location: string,
): Scale[] {
  if (typeof source !== "string") {
    return source.map((scale) =>
      parseSource(scaleSchema, scale, `${location}, scale "${scale.key}"`),
    );
  }
  const scales = sharedContent.scaleSets[source];
  if (!scales) {
    throw new DefinitionError(location, "scales", `Unknown scale set "${source}"`);
  }
  return scales;
}

function parseRatingItem(json: unknown, sharedContent: SharedContent, location: string): Item {
  const { optionSet, scale, reversed, ...item } = parseSource(
    ratingItemSourceSchema,
    json,
    location,
  );
  const sharedOptions = sharedContent.optionSets[optionSet];
  if (!sharedOptions) {
    throw new DefinitionError(location, "optionSet", `Unknown option set "${optionSet}"`);
  }
  return { ...item, ...sharedOptions, keys: [{ scale, weight: reversed ? -1 : 1 }] };
}

function parseChoiceItem(json: unknown, location: string): Item {
  const { options, ...item } = parseSource(choiceItemSourceSchema, json, location);
  const [optionA, optionB] = options;
  return {
    ...item,
    type: "forced2",
    prompt: CHOICE_PROMPT,
    options: options.map(({ label, emoji }, index) => ({ label, emoji, value: index + 1 })),
    keys: optionA.scales.map((scale, index) => ({
      scale,
      weight: 1,
      optionMap: { 1: scale, 2: requireValue(optionB.scales[index], `option B scale ${index}`) },
    })),
  };
}

function parseSource<Output>(schema: z.ZodType<Output>, json: unknown, location: string): Output {
  const parsed = schema.safeParse(json);
  if (parsed.success) {
    return parsed.data;
  }
  const issue = requireValue(parsed.error.issues[0], "the first validation issue");
  const path =
    issue.code === "unrecognized_keys" ? [...issue.path, issue.keys.join(", ")] : issue.path;
  throw new DefinitionError(location, path.join("."), issue.message);
}
