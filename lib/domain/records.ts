import { z } from "zod";

import { nonEmptyStringSchema, testIdSchema } from "./identifiers";
import { countCodePoints, MAX_NAME_LENGTH } from "./profile-name";

const timestampSchema = z.iso.datetime();

const answerModeSchema = z.enum(["text", "emoji"]);
export type AnswerMode = z.infer<typeof answerModeSchema>;

/** Option value by item id. */
export type Answers = Record<string, number>;

const OPTION_VALUES = new Set<unknown>([1, 2, 3, 4, 5]);

// A launch validates up to 60,000 answers, and `z.record` would copy each of them.
const answersSchema = z.custom<Answers>(
  (answers) =>
    typeof answers === "object" &&
    answers !== null &&
    Object.values(answers).every((value) => OPTION_VALUES.has(value)),
);

/** Score from 0 to 100 by scale key. */
const scoresSchema = z.record(z.string(), z.number().min(0).max(100));
export type Scores = z.infer<typeof scoresSchema>;

export const profileSchema = z.object({
  id: nonEmptyStringSchema,
  name: nonEmptyStringSchema.refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH),
  avatar: nonEmptyStringSchema,
  /** `null` selects `AppSettings.defaultAnswerMode`. */
  answerMode: answerModeSchema.nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

const testRecordSchema = z.object({
  id: nonEmptyStringSchema,
  profileId: nonEmptyStringSchema,
  testId: testIdSchema,
  testVersion: z.int().nonnegative(),
});

export const sessionSchema = testRecordSchema.extend({
  status: z.enum(["in_progress", "completed", "abandoned"]),
  answers: answersSchema,
  currentIndex: z.int().nonnegative(),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const resultSchema = testRecordSchema.extend({
  sessionId: nonEmptyStringSchema,
  scores: scoresSchema,
  label: nonEmptyStringSchema,
  answers: answersSchema,
  completedAt: timestampSchema,
});
export type Result = z.infer<typeof resultSchema>;

/** A missing or invalid field falls back to its default without affecting the other fields. */
export const settingsSchema = z.object({
  schemaVersion: z.int().catch(1),
  theme: z.enum(["light", "dark", "system"]).catch("system"),
  defaultAnswerMode: answerModeSchema.catch("text"),
  autoAdvance: z.boolean().catch(false),
  activeProfileId: nonEmptyStringSchema.nullable().catch(null),
});
export type AppSettings = z.infer<typeof settingsSchema>;
