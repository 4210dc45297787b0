import type { AppData } from "./app-data";

// Android cannot read a storage value above about 2 MB. These limits keep each key under 1.8 MB.
export const MAX_PROFILE_COUNT = 50;
export const MAX_RESULT_COUNT = 1500;

export function isProfileLimitReached(data: AppData): boolean {
  return data.profiles.length >= MAX_PROFILE_COUNT;
}

/** A session in progress counts as a result, so that every started test can be completed. */
export function isResultLimitReached(data: AppData): boolean {
  const inProgressCount = data.sessions.filter(({ status }) => status === "in_progress").length;
  return data.results.length + inProgressCount >= MAX_RESULT_COUNT;
}
