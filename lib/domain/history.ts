import { formatMonth } from "./date-format";
import type { Result } from "./records";

export type MonthGroup = { month: string; data: Result[] };

/** The results of one profile, newest first. */
export function listProfileResults(results: Result[], profileId: string): Result[] {
  return results
    .filter((result) => result.profileId === profileId)
    .sort((first, second) => Date.parse(first.completedAt) - Date.parse(second.completedAt))
    .reverse();
}

/** Groups consecutive results by month. `results` must be sorted by completion time. */
export function groupResultsByMonth(results: Result[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  for (const result of results) {
    const month = formatMonth(result.completedAt);
    const lastGroup = groups.at(-1);
    if (lastGroup?.month === month) {
      lastGroup.data.push(result);
    } else {
      groups.push({ month, data: [result] });
    }
  }
  return groups;
}

/** The same profile's attempt before `result`, at the same version of the same test. */
export function findPreviousResult(results: Result[], result: Result): Result | undefined {
  const attempts = listProfileResults(results, result.profileId).filter(
    ({ testId, testVersion }) => testId === result.testId && testVersion === result.testVersion,
  );
  const resultIndex = attempts.findIndex(({ id }) => id === result.id);
  return resultIndex === -1 ? undefined : attempts[resultIndex + 1];
}
