import { getTestDefinition } from "@/lib/catalog";
import { buildUniformAnswers } from "@/tests/support/answer-builders";
import { buildScoreReport, buildUniformReport } from "@/tests/support/report-builders";

import { hasUniformAnswers } from "./score-pattern";

describe("uniform", () => {
  function isUniform(testId, answerOverrides) {
    const definition = getTestDefinition(testId);
    const answers = { ...buildUniformAnswers(definition, 4), ...answerOverrides };
    return hasUniformAnswers(definition, { answers });
  }

  test("does not apply when one Likert answer differs", () => {
    expect(isUniform("riasec", { r42: 5 })).toBe(false);
  });

  test("ignores the answers to binary and A/B items", () => {
    expect(isUniform("intro", { f13: 4, f19: 2 })).toBe(true);
  });

  test("does not apply to a test without Likert items", () => {
    expect(isUniform("interests", {})).toBe(false);
  });

  test("does not apply to a result whose answers belong to other items", () => {
    expect(hasUniformAnswers(getTestDefinition("riasec"), { answers: { x01: 3 } })).toBe(false);
  });

  test("takes precedence over low and flat", () => {
    expect(buildUniformReport("riasec", 1).pattern).toBe("uniform");
  });
});

describe.each([
  { testId: "intro", scaleKey: "S" },
  { testId: "riasec", scaleKey: "S" },
  { testId: "anchors", scaleKey: "service" },
])("low in $testId", ({ testId, scaleKey }) => {
  test("applies when the best score is 39", () => {
    expect(buildScoreReport(testId, { [scaleKey]: 39 }, 10).pattern).toBe("low");
  });

  test("does not apply when the best score is 40", () => {
    expect(buildScoreReport(testId, { [scaleKey]: 40 }, 10).pattern).toBe("distinct");
  });

  test("takes precedence over flat", () => {
    expect(buildScoreReport(testId, {}, 30).pattern).toBe("low");
  });
});

describe("flat", () => {
  test.each([
    ["intro", { S: 69 }, "flat"],
    ["intro", { S: 70 }, "distinct"],
    ["riasec", { S: 69 }, "flat"],
    ["riasec", { S: 70 }, "distinct"],
    ["anchors", { service: 69 }, "flat"],
    ["anchors", { service: 70 }, "distinct"],
    ["interests", { arts: 75 }, "flat"],
    ["interests", { arts: 76 }, "distinct"],
  ])("classifies %s with %j and 50 elsewhere as %s", (testId, scores, expectedPattern) => {
    expect(buildScoreReport(testId, scores, 50).pattern).toBe(expectedPattern);
  });

  test("takes precedence over close", () => {
    expect(buildScoreReport("riasec", { A: 60, S: 60 }, 50).pattern).toBe("flat");
  });
});

describe("close", () => {
  test.each([
    ["intro", { A: 82, S: 73 }, "close"],
    ["intro", { A: 82, S: 72 }, "distinct"],
    ["riasec", { A: 80, S: 75 }, "close"],
    ["riasec", { A: 80, S: 74 }, "distinct"],
    ["traits", { openness: 80, stability: 75 }, "close"],
    ["traits", { openness: 80, stability: 74 }, "distinct"],
    ["interests", { arts: 80, health: 75 }, "close"],
    ["interests", { arts: 80, health: 74 }, "distinct"],
    ["anchors", { service: 80, security: 75 }, "close"],
    ["anchors", { service: 80, security: 74 }, "distinct"],
  ])("classifies %s with top scores %j as %s", (testId, scores, expectedPattern) => {
    expect(buildScoreReport(testId, scores).pattern).toBe(expectedPattern);
  });

  test("does not apply when the second score is under 40", () => {
    expect(buildScoreReport("riasec", { A: 43, S: 39 }, 10).pattern).toBe("distinct");
  });
});

test("classifies traits as neither low nor flat", () => {
  expect(buildScoreReport("traits", { openness: 35 }).pattern).toBe("distinct");
});
