import { z } from "zod";

import { nonEmptyStringSchema } from "./identifiers";

export const optionSetSchema = z.strictObject({
  type: z.enum(["likert5", "binary"]),
  prompt: nonEmptyStringSchema,
  options: z.array(
    z.strictObject({ label: nonEmptyStringSchema, emoji: nonEmptyStringSchema, value: z.int() }),
  ),
});
type OptionSet = z.infer<typeof optionSetSchema>;
export type ItemOption = OptionSet["options"][number];

const baseItemSourceSchema = z.strictObject({
  // Every stored result repeats the item ids, so their length bounds the size of the storage value.
  id: z.string().length(3),
  text: nonEmptyStringSchema,
  facet: nonEmptyStringSchema.optional(),
});

export const ratingItemSourceSchema = baseItemSourceSchema.extend({
  optionSet: nonEmptyStringSchema,
  scale: nonEmptyStringSchema,
  reversed: z.boolean().optional(),
});

const choiceOptionSourceSchema = z.strictObject({
  label: nonEmptyStringSchema,
  emoji: nonEmptyStringSchema,
  scales: z.array(nonEmptyStringSchema).min(1),
});

export const choiceItemSourceSchema = baseItemSourceSchema.extend({
  options: z
    .tuple([choiceOptionSourceSchema, choiceOptionSourceSchema])
    .refine(
      ([optionA, optionB]) => optionA.scales.length === optionB.scales.length,
      "Both options must name the same number of scales",
    ),
});

type ItemKey = {
  scale: string;
  /** -1 marks a reversed item. */
  weight: 1 | -1;
  /** For `forced2` items: the scale key that each option value votes for. */
  optionMap?: Record<number, string>;
};

/** An item with its option set and scoring keys expanded. */
export type Item = z.infer<typeof baseItemSourceSchema> & {
  type: OptionSet["type"] | "forced2";
  prompt: string;
  options: ItemOption[];
  keys: ItemKey[];
};
