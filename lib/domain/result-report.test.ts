import { SAMPLE_SCORES } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { mapItemsToAnswers } from "@/tests/support/answer-builders";
import { buildReport, buildUniformReport, listScaleKeys } from "@/tests/support/report-builders";

import { TEST_IDS } from "./identifiers";

describe("featured scales", () => {
  test.each([
    ["the top scale", "intro", ["S"]],
    ["the three scales of the code", "riasec", ["I", "A", "S"]],
    ["the two scales of the label", "anchors", ["autonomy", "service"]],
    ["the winner of each pair", "jung", ["E", "N", "F", "P"]],
    ["the strongest subscale", "eq", ["empathy"]],
  ])("are %s for %s", (_description, testId, expectedKeys) => {
    expect(listScaleKeys(buildReport(testId).featuredScales)).toEqual(expectedKeys);
  });

  test("include the low trait that the summary leads with", () => {
    const { featuredScales } = buildReport("traits");

    expect(listScaleKeys(featuredScales)).toEqual(["openness", "agreeableness", "extraversion"]);
  });

  test("are excluded from the remaining scales", () => {
    expect(listScaleKeys(buildReport("riasec").remainingScales)).toEqual(["E", "R", "C"]);
  });
});

describe("extreme riasec answers", () => {
  /** Answers 5 on the items of `scaleKeys`, and 1 on every other item. */
  function buildExtremeReport(scaleKeys) {
    const answers = mapItemsToAnswers(getTestDefinition("riasec"), (item) =>
      scaleKeys.includes(item.keys[0].scale) ? 5 : 1,
    );
    return buildReport("riasec", { answers });
  }

  test("calls Artistic and Social equal, and does not describe the third letter", () => {
    expect(buildExtremeReport(["A", "S"])).toMatchObject({
      heading: { code: "ASR" },
      summary:
        "You may enjoy using words, pictures or music to teach people or support them. Artistic and Social are level, with equal scores.",
    });
  });

  test("leads with Conventional when only its answers are high", () => {
    const { heading, summary } = buildExtremeReport(["C"]);

    expect(heading.code).toBe("CRI");
    expect(summary).toBe("Putting plans, numbers and records in exact order satisfies you.");
  });

  test("keeps the code and scores beside the notice when every answer is the lowest", () => {
    const report = buildUniformReport("riasec", 1);

    expect(report.heading.code).toBe("RIA");
    expect(report.rankedScales.map(({ score }) => score)).toEqual([0, 0, 0, 0, 0, 0]);
    expect(report.summary).toMatch(/^Your answers were all alike/);
  });
});

describe("a result of an older version", () => {
  test("keeps its label and known scores when a scale key is unknown", () => {
    const scores = { X: 90, I: 70, A: 80 };

    const report = buildReport("riasec", { testVersion: 0, scores, label: "XAI" });

    expect(report.heading).toEqual({ label: "XAI", title: "XAI" });
    expect(listScaleKeys(report.rankedScales)).toEqual(["A", "I"]);
  });

  test.each(TEST_IDS)("of %s suggests a retake when it lacks the current scales", (testId) => {
    const report = buildReport(testId, { testVersion: 0, scores: { X: 90 }, label: "X" });

    expect(report.summary).toBe(
      "This result is from an earlier version of the test. Take the test again for a full description.",
    );
  });

  test("of eq is incompatible when it lacks the total", () => {
    const report = buildReport("eq", { testVersion: 0, scores: SAMPLE_SCORES.eq });

    expect(report.kind).toBe("incompatible");
  });

  test("is interpreted in full when its scales and label still apply", () => {
    expect(buildReport("riasec", { testVersion: 0 }).heading.title).toBe("Investigative–Artistic");
  });
});

test("lists a losing letter with 100 minus the winning score", () => {
  const { remainingScales } = buildReport("jung", { targetScores: { E: 63, I: 37 } });

  expect(remainingScales[0]).toMatchObject({ scale: { key: "I" }, score: 37 });
});
