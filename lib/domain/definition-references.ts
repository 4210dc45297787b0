import { DefinitionError } from "./definition-error";
import type { TestDefinition } from "./definition-schema";
import { getItemScaleKeys } from "./scoring";

/** Throws if the items, scales and result rule of `definition` do not refer to each other correctly. */
export function validateReferences(definition: TestDefinition, location: string): void {
  validateItemReferences(definition, location);
  validateRuleReferences(definition, location);
}

function validateItemReferences({ items, scales }: TestDefinition, location: string): void {
  const scaleKeys = scales.map((scale) => scale.key);
  for (const item of items) {
    const itemLocation = `${location}, item "${item.id}"`;
    if (items.find(({ id }) => id === item.id) !== item) {
      throw new DefinitionError(itemLocation, "id", "Duplicate item id");
    }
    const unknownKey = getItemScaleKeys(item).find((key) => !scaleKeys.includes(key));
    if (unknownKey) {
      const fieldPath = item.type === "forced2" ? "options.scales" : "scale";
      throw new DefinitionError(itemLocation, fieldPath, `Unknown scale key "${unknownKey}"`);
    }
  }
  requireKeys(items.flatMap(getItemScaleKeys), scaleKeys, location, "items");
}

function validateRuleReferences(definition: TestDefinition, location: string): void {
  const [{ kind, params }] = definition.resultRules;
  const scaleKeys = definition.scales.map((scale) => scale.key);

  if (kind === "topN" && params.pairSummaries) {
    const pairKeys = scaleKeys.flatMap((firstKey, index) =>
      scaleKeys.slice(index + 1).map((secondKey) => `${firstKey}+${secondKey}`),
    );
    requireKeys(Object.keys(params.pairSummaries), pairKeys, location, "pairSummaries");
  }
  if (kind === "topN" && params.nextTest) {
    requireKeys(Object.keys(params.nextTest.byScale), scaleKeys, location, "nextTest.byScale");
  }
  if (kind === "dichotomy") {
    const typeCodes = params.pairs.reduce(
      (prefixes, pair) => prefixes.flatMap((prefix) => pair.map((key) => prefix + key)),
      [""],
    );
    requireKeys(scaleKeys, params.pairs.flat(), location, "scales");
    requireKeys(Object.keys(params.types), typeCodes, location, "types");
  }
}

function requireKeys(
  actualKeys: string[],
  expectedKeys: string[],
  location: string,
  fieldPath: string,
): void {
  const missingKey = expectedKeys.find((key) => !actualKeys.includes(key));
  if (missingKey) {
    throw new DefinitionError(location, fieldPath, `Missing entry for key "${missingKey}"`);
  }
}
