import { getOccupations } from "@/lib/catalog";
import { buildReport, buildScoreReport, buildUniformReport } from "@/tests/support/report-builders";

import { matchOccupations } from "./occupations";

// The sample scores, in RIASEC order, are [39, 89, 86, 64, 46, 29]. Every correlation in this file
// comes from Python's `statistics.correlation(scores, ratings)`.
const sampleReport = buildReport("riasec");

function buildOccupation([R, I, A, S, E, C], overrides = {}) {
  return { trainingLevel: "degree", interestRatings: { R, I, A, S, E, C }, ...overrides };
}

function matchRatings(ratings) {
  return matchOccupations(sampleReport, [buildOccupation(ratings)], "any")[0];
}

function listMatchIds(occupations, trainingFilter) {
  const matches = matchOccupations(sampleReport, occupations, trainingFilter);
  return matches.map(({ occupation }) => occupation.id);
}

const bestOccupation = buildOccupation([2, 6, 6, 3, 2, 2], { id: "best" });
const greatOccupation = buildOccupation([3, 7, 4, 2, 2, 3], { id: "great" });
const goodOccupation = buildOccupation([4, 7, 3, 2, 2, 4], { id: "good", trainingLevel: "short" });

test("computes the Pearson correlation of the six scores and the six ratings", () => {
  expect(matchRatings([2, 7, 5, 3, 2, 3]).correlation).toBeCloseTo(0.8451601651711373, 12);
});

test.each([
  [0.732, "Best fit", [1, 3, 2, 1, 2, 1]],
  [0.728, "Great fit", [1, 3, 7, 2, 3, 1]],
  [0.612, "Great fit", [1, 3, 6, 7, 1, 2]],
  [0.608, "Good fit", [1, 3, 2, 3, 1, 2]],
  [0.301, "Good fit", [1, 1, 5, 6, 3, 2]],
])("labels a correlation of %d as %s", (_correlation, expectedLabel, ratings) => {
  expect(matchRatings(ratings).fitLabel).toBe(expectedLabel);
});

test("omits an occupation with a correlation of 0.299", () => {
  expect(matchRatings([1, 1, 6, 1, 1, 3])).toBeUndefined();
});

test("omits an occupation whose ratings have no variance", () => {
  expect(matchRatings([4, 4, 4, 4, 4, 4])).toBeUndefined();
});

test("sorts by descending correlation", () => {
  const matchIds = listMatchIds([greatOccupation, goodOccupation, bestOccupation], "any");

  expect(matchIds).toEqual(["best", "great", "good"]);
});

describe("with more than 10 candidates", () => {
  const occupations = [goodOccupation, ...Array(10).fill(bestOccupation)];

  test("returns the top 10", () => {
    expect(listMatchIds(occupations, "any")).toEqual(Array(10).fill("best"));
  });

  test("applies the training filter before the limit", () => {
    expect(listMatchIds(occupations, "short")).toEqual(["good"]);
  });
});

test.each([
  ["names the occupation's two highest-rated interests", [2, 5, 7, 3, 2, 3], ["A", "I"]],
  ["breaks a tie between ratings by the person's scores", [4, 7, 3, 4, 1, 1], ["I", "S"]],
])("%s", (_title, ratings, expectedKeys) => {
  expect(matchRatings(ratings).interests.map(({ key }) => key)).toEqual(expectedKeys);
});

test.each([
  ["uniform answers", buildUniformReport("riasec", 1)],
  ["low scores", buildScoreReport("riasec", { I: 39, A: 36 }, 0)],
  ["flat scores", buildScoreReport("riasec", { I: 69, A: 60 }, 50)],
  ["six equal scores", buildScoreReport("riasec", {}, 75)],
  ["a definition without occupationMatches", buildReport("intro")],
  ["an incompatible result", buildReport("riasec", { scores: { X: 90, I: 10 } })],
])("returns no match for %s", (_description, report) => {
  expect(matchOccupations(report, getOccupations(), "any")).toEqual([]);
});
