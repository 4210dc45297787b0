import { EMPTY_APP_DATA, type AppData } from "@/lib/domain/app-data";
import type { Result } from "@/lib/domain/records";

export type AppState = {
  loadStatus: "loading" | "ready" | "failed";
  data: AppData;
  /** False until the launch rule or the Profile Picker confirms `settings.activeProfileId`. */
  isProfileConfirmed: boolean;
  /** The result that Undo restores. */
  deletedResult: Result | null;
  /** Number of failed flushes since the last successful one. */
  writeFailureCount: number;
};

export const INITIAL_APP_STATE: AppState = {
  loadStatus: "loading",
  data: EMPTY_APP_DATA,
  isProfileConfirmed: false,
  deletedResult: null,
  writeFailureCount: 0,
};

export type ActionContext = {
  getState: () => AppState;
  /** Applies `changes` in memory, then queues the write of `changes.data`. */
  commitChanges: (changes: Partial<AppState> & { data: AppData }) => void;
};
