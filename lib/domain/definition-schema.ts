import { z } from "zod";

import { hueNameSchema, nonEmptyStringSchema, testIdSchema } from "./identifiers";
import { optionSetSchema, type Item } from "./item-schema";
import { resultRuleSchema } from "./rule-schema";
import { scaleSchema, type Scale } from "./scale-schema";

export const sharedContentSchema = z.strictObject({
  optionSets: z.record(z.string(), optionSetSchema),
  scaleSets: z.record(z.string(), z.array(scaleSchema)),
});
export type SharedContent = z.infer<typeof sharedContentSchema>;

export const definitionSourceSchema = z.strictObject({
  id: testIdSchema,
  version: z.int().positive(),
  title: nonEmptyStringSchema,
  description: nonEmptyStringSchema,
  emoji: nonEmptyStringSchema,
  hue: hueNameSchema,
  method: z.strictObject({ name: nonEmptyStringSchema, approach: nonEmptyStringSchema }),
  measures: nonEmptyStringSchema,
  tip: nonEmptyStringSchema,
  resultNote: nonEmptyStringSchema.optional(),
  // Scales and items are validated one by one, so that an error can name the scale key or item id.
  scales: z.union([nonEmptyStringSchema, z.array(z.looseObject({ key: z.string() })).min(2)]),
  items: z.array(z.looseObject({ id: z.string() })).min(1),
  resultRules: z.tuple([resultRuleSchema]),
});
export type DefinitionSource = z.infer<typeof definitionSourceSchema>;

export type TestDefinition = Omit<DefinitionSource, "scales" | "items"> & {
  estMinutes: number;
  scales: Scale[];
  items: Item[];
};
