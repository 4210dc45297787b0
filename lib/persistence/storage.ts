/**
 * In write order. A profile is stored before the records that refer to it, and a result before its
 * session drops the answers, so the process can be killed between any two writes without data loss.
 */
export const STORAGE_KEYS = ["profiles", "results", "sessions", "settings"] as const;
export type StorageKey = (typeof STORAGE_KEYS)[number];

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};
