import { formatMonth } from "./date-format";
import type { Result } from "./records";

export type MonthGroup = { month: string; data: Result[] };

/** The results of one profile, newest first. */
export function listProfileResults(results: Result[], profileId: string): Result[] {
  return results
    .filter((result) => result.profileId === profileId)
    .sort(compareCompletionTimes)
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

/** ISO timestamps in UTC sort chronologically as strings, so they need no parsing. */
function compareCompletionTimes(first: Result, second: Result): number {
  if (first.completedAt === second.completedAt) {
    return 0;
  }
  return first.completedAt < second.completedAt ? -1 : 1;
}
