import {
  settingsSchema,
  type AppSettings,
  type Profile,
  type Result,
  type Session,
} from "./records";

export type RecordListKey = "profiles" | "results" | "sessions";

/** Everything that is stored. It is immutable: an unchanged list keeps its identity. */
export type AppData = {
  profiles: Profile[];
  results: Result[];
  sessions: Session[];
  settings: AppSettings;
  /** Stored lines that failed validation. They are written back unchanged. */
  invalidLines: Record<RecordListKey, string[]>;
};

export const EMPTY_APP_DATA: AppData = {
  profiles: [],
  results: [],
  sessions: [],
  settings: settingsSchema.parse({}),
  invalidLines: { profiles: [], results: [], sessions: [] },
};
