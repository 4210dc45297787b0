import { formatCount, formatList, formatScoreChange } from "./text-format";

test.each([
  [["A"], "A"],
  [["A", "B"], "A and B"],
  [["A", "B", "C", "D"], "A, B, C and D"],
])("formatList joins %j as %j", (words, expectedText) => {
  expect(formatList(words)).toBe(expectedText);
});

test("formatCount uses the singular only for 1", () => {
  const texts = [0, 1, 2].map((count) => formatCount(count, "result"));

  expect(texts).toEqual(["0 results", "1 result", "2 results"]);
});

test.each([
  [62, "up 12"],
  [47, "down 3"],
  [50, "no change"],
])("formatScoreChange describes %i after 50 as %j", (score, expectedText) => {
  expect(formatScoreChange(score, 50)).toBe(expectedText);
});
