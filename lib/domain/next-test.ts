import type { TestDefinition } from "./definition-schema";
import { requireValue } from "./require-value";
import { buildResultReport, type ResultReport } from "./result-report";
import type { TestSuggestion } from "./rule-schema";
import { isInconclusive } from "./score-pattern";
import type { TestProgress } from "./test-progress";

export type NextTest = { definition: TestDefinition; reason: string };

/** The test that `report` suggests or, if that one is completed, the first that is not. */
export function suggestNextTest(
  report: ResultReport,
  progressList: TestProgress[],
): NextTest | undefined {
  const suggestion = findSuggestion(report);
  const remainingTests = progressList
    .filter(({ latestResult }) => !latestResult)
    .map(({ definition }) => definition);
  const [firstRemainingTest] = remainingTests;
  if (!suggestion || !firstRemainingTest) {
    return undefined;
  }
  const suggestedTest = remainingTests.find(({ id }) => id === suggestion.testId);
  return suggestedTest
    ? { definition: suggestedTest, reason: suggestion.reason }
    : {
        definition: firstRemainingTest,
        reason:
          "You have already taken the test that follows from this result, and this one is still open.",
      };
}

/** The test that Home offers first. Returns `undefined` if all are completed and none is in progress. */
export function findUpNext(progressList: TestProgress[]): TestProgress | undefined {
  return (
    findLatestInProgress(progressList) ??
    findSuggestedTest(progressList) ??
    progressList.find(({ latestResult }) => !latestResult)
  );
}

function findLatestInProgress(progressList: TestProgress[]): TestProgress | undefined {
  const updateTimes = progressList.flatMap(({ session }) =>
    session ? [Date.parse(session.updatedAt)] : [],
  );
  const latestTime = Math.max(...updateTimes);
  return progressList.find(
    ({ session }) => session && Date.parse(session.updatedAt) === latestTime,
  );
}

/** The test suggested by the latest result of the introductory test, which is first in the list. */
function findSuggestedTest(progressList: TestProgress[]): TestProgress | undefined {
  const [introProgress] = progressList;
  if (!introProgress?.latestResult) {
    return undefined;
  }
  const report = buildResultReport(introProgress.definition, introProgress.latestResult);
  const nextTest = suggestNextTest(report, progressList);
  return progressList.find(({ definition }) => definition === nextTest?.definition);
}

function findSuggestion(report: ResultReport): TestSuggestion | undefined {
  if (report.kind !== "topN" || !report.params.nextTest) {
    return undefined;
  }
  const { unclear, close, byScale } = report.params.nextTest;
  if (isInconclusive(report.pattern)) {
    return unclear;
  }
  const { scale } = requireValue(report.rankedScales[0], "the top scale");
  return report.pattern === "close" ? close : byScale[scale.key];
}
