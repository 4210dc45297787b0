import { z } from "zod";

import { nonEmptyStringSchema, testIdSchema } from "./identifiers";

const testSuggestionSchema = z.strictObject({ testId: testIdSchema, reason: nonEmptyStringSchema });
export type TestSuggestion = z.infer<typeof testSuggestionSchema>;

const topNParamsSchema = z.strictObject({
  /** Number of scales in the title. */
  count: z.int().positive(),
  /** If set, the label is the keys of this many top scales instead of the title. */
  codeLength: z.int().positive().optional(),
  /** Largest score difference that counts as nearly level. */
  closeScoreGap: z.int().nonnegative(),
  summaryOrder: z.enum(["highest", "furthestFromMiddle"]),
  lowSummary: nonEmptyStringSchema.optional(),
  flatProfile: z
    .strictObject({ maxRange: z.int().nonnegative(), summary: nonEmptyStringSchema })
    .optional(),
  /** Keyed by two scale keys in scale order, such as "R+I". */
  pairSummaries: z.record(z.string(), nonEmptyStringSchema).optional(),
  occupationMatches: z.boolean().optional(),
  nextTest: z
    .strictObject({
      unclear: testSuggestionSchema,
      close: testSuggestionSchema,
      byScale: z.record(z.string(), testSuggestionSchema),
    })
    .optional(),
});
export type TopNParams = z.infer<typeof topNParamsSchema>;

const typeProfileSchema = z.strictObject({
  name: nonEmptyStringSchema,
  summary: nonEmptyStringSchema,
  strengths: z.array(nonEmptyStringSchema).min(1),
  cautions: z.array(nonEmptyStringSchema).min(1),
  workSettings: nonEmptyStringSchema,
  careers: z.array(nonEmptyStringSchema).min(1),
});
export type TypeProfile = z.infer<typeof typeProfileSchema>;

const dichotomyParamsSchema = z.strictObject({
  pairs: z.array(z.tuple([nonEmptyStringSchema, nonEmptyStringSchema])).min(1),
  types: z.record(z.string(), typeProfileSchema),
});
export type DichotomyParams = z.infer<typeof dichotomyParamsSchema>;

const bandSchema = z.strictObject({
  label: nonEmptyStringSchema,
  minScore: z.int().min(0).max(100),
  description: nonEmptyStringSchema,
});
export type Band = z.infer<typeof bandSchema>;

const bandParamsSchema = z.strictObject({
  totalKey: nonEmptyStringSchema,
  totalLabel: nonEmptyStringSchema,
  /** In ascending order of `minScore`. */
  bands: z.tuple([bandSchema.extend({ minScore: z.literal(0) })], bandSchema),
});
export type BandParams = z.infer<typeof bandParamsSchema>;

export const resultRuleSchema = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("topN"), params: topNParamsSchema }),
  z.strictObject({ kind: z.literal("dichotomy"), params: dichotomyParamsSchema }),
  z.strictObject({ kind: z.literal("band"), params: bandParamsSchema }),
]);
