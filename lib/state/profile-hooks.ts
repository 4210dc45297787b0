import { TEST_DEFINITIONS } from "@/lib/catalog";
import { listProfileResults } from "@/lib/domain/history";
import type { Profile, Result } from "@/lib/domain/records";
import { getTestProgress, type TestProgress } from "@/lib/domain/test-progress";

import { requireActiveProfile } from "./selectors";
import { useAppState } from "./store-context";

export function useActiveProfile(): Profile {
  return useAppState(requireActiveProfile);
}

/** The active profile's results, newest first. */
export function useProfileResults(): Result[] {
  const { id } = useActiveProfile();
  const results = useAppState((state) => state.data.results);
  return listProfileResults(results, id);
}

/** The active profile's progress in every test, in display order. */
export function useProgressList(): TestProgress[] {
  const { id } = useActiveProfile();
  const sessions = useAppState((state) => state.data.sessions);
  const results = useProfileResults();
  return TEST_DEFINITIONS.map((definition) => getTestProgress(definition, id, sessions, results));
}

/** Returns `undefined` if `testId`, which comes from a route parameter, names no test. */
export function useTestProgress(testId: string): TestProgress | undefined {
  return useProgressList().find(({ definition }) => definition.id === testId);
}
