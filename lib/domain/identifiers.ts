import { z } from "zod";

export const nonEmptyStringSchema = z.string().min(1);

/** In display order. */
export const TEST_IDS = [
  "intro",
  "riasec",
  "traits",
  "interests",
  "jung",
  "anchors",
  "eq",
] as const;
export const testIdSchema = z.enum(TEST_IDS);
export type TestId = z.infer<typeof testIdSchema>;

export const hueNameSchema = z.enum([
  "violet",
  "blue",
  "cyan",
  "green",
  "amber",
  "orange",
  "pink",
  "magenta",
  "lime",
]);
export type HueName = z.infer<typeof hueNameSchema>;
