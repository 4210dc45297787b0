import { z } from "zod";

import { hueNameSchema, nonEmptyStringSchema } from "./identifiers";

const levelTextSchema = z.strictObject({
  /** One standalone sentence, used in the result summary and in the list of remaining scales. */
  summary: nonEmptyStringSchema,
  /** The text on the card of a top scale. */
  detail: nonEmptyStringSchema,
  workSetting: nonEmptyStringSchema.optional(),
});

const suggestionsSchema = z.strictObject({
  careers: z.array(nonEmptyStringSchema).min(1),
  subjects: z.array(nonEmptyStringSchema).min(1),
  nextStep: nonEmptyStringSchema,
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const scaleSchema = suggestionsSchema.extend({
  key: nonEmptyStringSchema,
  label: nonEmptyStringSchema,
  hint: nonEmptyStringSchema.optional(),
  emoji: nonEmptyStringSchema,
  hue: hueNameSchema,
  description: nonEmptyStringSchema,
  levels: z.strictObject({ high: levelTextSchema, middle: levelTextSchema, low: levelTextSchema }),
  /** Marks a bipolar scale, and replaces its suggestions at the low level. */
  lowEnd: suggestionsSchema.optional(),
  employerGuide: z
    .strictObject({
      lookFor: nonEmptyStringSchema,
      avoid: nonEmptyStringSchema,
      questions: z.array(nonEmptyStringSchema).length(2),
    })
    .optional(),
  exercise: z.strictObject({ title: nonEmptyStringSchema, steps: nonEmptyStringSchema }).optional(),
});
export type Scale = z.infer<typeof scaleSchema>;
