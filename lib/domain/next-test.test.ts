import { buildProfile, buildResult, buildSession } from "@/dev/sample-records";
import { TEST_DEFINITIONS } from "@/lib/catalog";
import { buildReport, buildScoreReport, buildUniformReport } from "@/tests/support/report-builders";

import { TEST_IDS } from "./identifiers";
import { findUpNext, suggestNextTest } from "./next-test";
import { getTestProgress } from "./test-progress";

const profile = buildProfile("Ana");

/** The sample intro result is Social, which suggests eq. */
function buildProgressList(completedTestIds, sessions = []) {
  const results = completedTestIds.map((testId) => buildResult(profile, testId));
  return TEST_DEFINITIONS.map((definition) =>
    getTestProgress(definition, profile.id, sessions, results),
  );
}

describe("suggestNextTest", () => {
  function getSuggestedId(report, completedTestIds = ["intro"]) {
    return suggestNextTest(report, buildProgressList(completedTestIds))?.definition.id;
  }

  test.each(
    Object.entries({ R: "riasec", I: "jung", A: "interests", S: "eq", E: "anchors", C: "traits" }),
  )("follows a clear %s with %s", (scaleKey, expectedTestId) => {
    expect(getSuggestedId(buildScoreReport("intro", { [scaleKey]: 90 }))).toBe(expectedTestId);
  });

  test.each([
    ["flat", buildScoreReport("intro", { S: 64 }, 45)],
    ["low", buildScoreReport("intro", { S: 36 }, 9)],
    ["uniform", buildUniformReport("intro", 5)],
  ])("suggests interests after a %s profile", (_pattern, report) => {
    expect(getSuggestedId(report)).toBe("interests");
  });

  test("suggests riasec after close top scores", () => {
    expect(getSuggestedId(buildScoreReport("intro", { S: 91, A: 82 }))).toBe("riasec");
  });

  test("gives the reason that belongs to the suggestion", () => {
    expect(suggestNextTest(buildReport("intro"), buildProgressList(["intro"])).reason).toBe(
      "Helping people involves their feelings and yours, and the Emotional intelligence test looks at both.",
    );
  });

  test("falls back to the first uncompleted test when the suggested one is completed", () => {
    expect(getSuggestedId(buildReport("intro"), ["intro", "riasec", "eq"])).toBe("traits");
  });

  test("suggests nothing when every test is completed", () => {
    expect(getSuggestedId(buildReport("intro"), TEST_IDS)).toBeUndefined();
  });

  test.each(["riasec", "jung"])("suggests nothing after %s, which has no nextTest", (testId) => {
    expect(getSuggestedId(buildReport(testId), [testId])).toBeUndefined();
  });
});

describe("findUpNext", () => {
  function getUpNextId(completedTestIds, sessions = []) {
    return findUpNext(buildProgressList(completedTestIds, sessions))?.definition.id;
  }

  test("selects the test in progress that was updated last", () => {
    const sessions = [
      buildSession(profile, "riasec", 3, { updatedAt: "2027-01-01T10:00:00.000Z" }),
      buildSession(profile, "jung", 3, { updatedAt: "2027-01-03T10:00:00.000Z" }),
      buildSession(profile, "anchors", 3, { updatedAt: "2027-01-02T10:00:00.000Z" }),
    ];

    expect(getUpNextId(["intro"], sessions)).toBe("jung");
  });

  test("selects a retake in progress when every test is completed", () => {
    expect(getUpNextId(TEST_IDS, [buildSession(profile, "traits", 3)])).toBe("traits");
  });

  test("selects intro while it is not completed", () => {
    expect(getUpNextId(["riasec"])).toBe("intro");
  });

  test("selects the test that the intro result suggests", () => {
    expect(getUpNextId(["intro"])).toBe("eq");
  });

  test("selects the first uncompleted test once the suggested one is completed", () => {
    expect(getUpNextId(["intro", "eq"])).toBe("riasec");
  });

  test("selects nothing when every test is completed", () => {
    expect(getUpNextId(TEST_IDS)).toBeUndefined();
  });
});
