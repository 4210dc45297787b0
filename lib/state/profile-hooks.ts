import { TEST_DEFINITIONS } from "@/lib/catalog";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import { listProfileResults } from "@/lib/domain/history";
import type { Profile, Result } from "@/lib/domain/records";
import { requireValue } from "@/lib/domain/require-value";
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

export function useTestProgress({ id }: TestDefinition): TestProgress {
  const progress = useProgressList().find(({ definition }) => definition.id === id);
  return requireValue(progress, `the progress of test "${id}"`);
}
