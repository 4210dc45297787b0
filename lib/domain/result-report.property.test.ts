import { getTestDefinition } from "@/lib/catalog";
import { assertForAllAnswers } from "@/tests/support/answer-properties";
import { buildReport } from "@/tests/support/report-builders";
import { splitSentences } from "@/tests/support/text-metrics";

import { TEST_IDS } from "./identifiers";

/** The texts that would present `scale` as liked. A summary uses a label only to compare scales. */
function listFavorableTexts(scale, { pairSummaries = {} }) {
  const pairTexts = Object.entries(pairSummaries)
    .filter(([pairKey]) => pairKey.split("+").includes(scale.key))
    .map(([, text]) => text);
  return [scale.label, scale.levels.high.summary, scale.levels.middle.summary, ...pairTexts];
}

function listLowScales({ rankedScales }) {
  return rankedScales.filter(({ score }) => score < 40).map(({ scale }) => scale);
}

function assertForAllReports(testId, assertion) {
  assertForAllAnswers(getTestDefinition(testId), 300, (answers) => {
    assertion(buildReport(testId, { answers }));
  });
}

test.each(TEST_IDS)("a summary of %s has one or two complete sentences", (testId) => {
  assertForAllReports(testId, ({ summary }) => {
    expect(summary).toMatch(/^[A-Z].+\.$/);
    expect(splitSentences(summary).length).toBeLessThanOrEqual(2);
  });
});

test.each(["intro", "riasec", "traits", "interests", "anchors"])(
  "a summary of %s never names a scale under 40 as a liking or a tie",
  (testId) => {
    assertForAllReports(testId, (report) => {
      const forbiddenTexts = listLowScales(report).flatMap((scale) =>
        listFavorableTexts(scale, report.params),
      );

      expect(forbiddenTexts.filter((text) => report.summary.includes(text))).toEqual([]);
    });
  },
);

test("a summary of eq never names a subscale under 40 as the strongest", () => {
  assertForAllReports("eq", (report) => {
    const strongestAreas = report.summary.match(/strongest at ([^.]+)/)?.[1] ?? "";
    const lowLabels = listLowScales(report).map(({ label }) => label.toLowerCase());

    expect(lowLabels.filter((label) => strongestAreas.includes(label))).toEqual([]);
  });
});
