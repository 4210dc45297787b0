import { buildProfile, buildResult, buildSession } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";

import { countAnswers, getCompletedTestIds, getCompletionRatio } from "./test-progress";

const definition = getTestDefinition("intro");
const ana = buildProfile("Ana");
const session = buildSession(ana, "intro", 5);

test("getCompletedTestIds returns the distinct tests of one profile", () => {
  const ownResults = ["eq", "jung", "eq"].map((testId) => buildResult(ana, testId));
  const results = [...ownResults, buildResult(buildProfile("Ben"), "traits")];

  expect(getCompletedTestIds(results, ana.id)).toEqual(new Set(["eq", "jung"]));
});

describe("countAnswers", () => {
  test("counts the answered items, not the current index", () => {
    expect(countAnswers({ ...session, currentIndex: 1 }, definition)).toBe(5);
  });

  test("returns 0 for a session of an older version", () => {
    expect(countAnswers({ ...session, testVersion: 0 }, definition)).toBe(0);
  });
});

test.each([
  [0, "before the test is started", {}],
  [0.25, "after 5 of 20 answers", { session }],
  [1, "during a retake", { session, latestResult: buildResult(ana, "intro") }],
])("getCompletionRatio returns %d %s", (expectedRatio, _description, progress) => {
  expect(getCompletionRatio({ definition, ...progress })).toBe(expectedRatio);
});
