import { z } from "zod";

import occupationsJson from "@/assets/occupations.json";
import anchors from "@/assets/test-definitions/anchors.json";
import eq from "@/assets/test-definitions/eq.json";
import interests from "@/assets/test-definitions/interests.json";
import intro from "@/assets/test-definitions/intro.json";
import jung from "@/assets/test-definitions/jung.json";
import riasec from "@/assets/test-definitions/riasec.json";
import optionSets from "@/assets/test-definitions/shared/option-sets.json";
import scaleSets from "@/assets/test-definitions/shared/scale-sets.json";
import traits from "@/assets/test-definitions/traits.json";
import { parseTestDefinition } from "@/lib/domain/definition-parser";
import { sharedContentSchema, type TestDefinition } from "@/lib/domain/definition-schema";
import { TEST_IDS, type TestId } from "@/lib/domain/identifiers";
import { occupationSchema, type Occupation } from "@/lib/domain/occupations";
import { requireValue } from "@/lib/domain/require-value";

const DEFINITION_SOURCES: Record<TestId, unknown> = {
  intro,
  riasec,
  traits,
  interests,
  jung,
  anchors,
  eq,
};

const sharedContent = sharedContentSchema.parse({ optionSets, scaleSets });

/** In display order. */
export const TEST_DEFINITIONS: TestDefinition[] = TEST_IDS.map((testId) =>
  parseTestDefinition(testId, DEFINITION_SOURCES[testId], sharedContent),
);

export function getTestDefinition(testId: TestId): TestDefinition {
  const definition = TEST_DEFINITIONS.find(({ id }) => id === testId);
  return requireValue(definition, `the definition of test "${testId}"`);
}

let cachedOccupations: Occupation[] | undefined;

/** Validates the list on the first call, which keeps that work out of the launch. */
export function getOccupations(): Occupation[] {
  cachedOccupations ??= z.array(occupationSchema).parse(occupationsJson);
  return cachedOccupations;
}
