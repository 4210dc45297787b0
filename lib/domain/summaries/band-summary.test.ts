import { getTestDefinition } from "@/lib/catalog";
import { buildUniformReport } from "@/tests/support/report-builders";

import { rankScales } from "../scale-scores";
import { buildBandSummary } from "./band-summary";

function summarizeScores([selfAwareness, selfRegulation, empathy, socialSkills]) {
  const scores = { selfAwareness, selfRegulation, empathy, socialSkills };
  return buildBandSummary(rankScales(getTestDefinition("eq").scales, scores));
}

test.each([
  {
    title: "names the strongest area and the one to grow",
    scores: [78, 50, 89, 71],
    expectedSummary:
      "By your own answers, you are strongest at reading others. You have the most room to grow in staying steady.",
  },
  {
    title: "names every area that shares the highest or lowest score",
    scores: [50, 50, 75, 75],
    expectedSummary:
      "By your own answers, you are strongest at reading others and getting along. You have the most room to grow in knowing your feelings and staying steady.",
  },
])("$title", ({ scores, expectedSummary }) => {
  expect(summarizeScores(scores)).toBe(expectedSummary);
});

test("calls no area a strength when all are under 40", () => {
  expect(summarizeScores([25, 13, 39, 21])).toMatch(
    /^By your own answers, every area takes effort for now, reading others the least\./,
  );
});

test("calls no area weak when all are 60 or more", () => {
  const summary = summarizeScores([78, 60, 89, 71]);

  expect(summary).toContain("No area is weak, and the most room to grow is in staying steady.");
});

test("names no area when all are within 5 points", () => {
  expect(summarizeScores([50, 53, 55, 54])).toBe(
    "By your own answers, all of these areas are about level. Practice whichever matters most to you.",
  );
});

test("is replaced by the notice when every answer is the same", () => {
  expect(buildUniformReport("eq", 5).summary).toMatch(/^Your answers were all alike/);
});
