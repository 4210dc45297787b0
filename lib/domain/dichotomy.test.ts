import { getTestDefinition } from "@/lib/catalog";

import { PAIR_STRENGTH_LABELS, resolveType } from "./dichotomy";

const CLEAR_ESTJ_SCORES = { E: 100, I: 0, S: 100, N: 0, T: 100, F: 0, J: 100, P: 0 };

function resolveJungType(scoreOverrides) {
  const { resultRules, scales } = getTestDefinition("jung");
  return resolveType(resultRules[0].params, scales, { ...CLEAR_ESTJ_SCORES, ...scoreOverrides });
}

function formatPoles({ poles }) {
  return poles.map(({ scale, score }) => `${scale.key} ${score}`);
}

function listNeighborCodes({ neighbors }) {
  return neighbors.map(({ code }) => code);
}

test("builds the code from the higher pole of each pair", () => {
  expect(resolveJungType({ S: 14, N: 86, J: 33, P: 67 }).code).toBe("ENTP");
});

test("gives the losing pole 100 minus the winning score", () => {
  expect(formatPoles(resolveJungType({ E: 63, I: 38 }).pairs[0])).toEqual(["E 63", "I 37"]);
});

test("keeps the poles in definition order when the second pole wins", () => {
  expect(formatPoles(resolveJungType({ E: 38, I: 63 }).pairs[0])).toEqual(["E 37", "I 63"]);
});

test.each([
  [50, "Evenly split"],
  [51, "Slight"],
  [64, "Slight"],
  [65, "Moderate"],
  [79, "Moderate"],
  [80, "Clear"],
])("rates a winning score of %i as %s", (score, expectedLabel) => {
  const [pair] = resolveJungType({ E: 100 - score, I: score }).pairs;

  expect(PAIR_STRENGTH_LABELS[pair.strength]).toBe(expectedLabel);
});

test("has no neighbor when every pair is moderate or clear", () => {
  expect(listNeighborCodes(resolveJungType({ J: 67, P: 33 }))).toEqual([]);
});

test("lists one neighbor per even or slight pair, closest first", () => {
  const type = resolveJungType({ E: 63, I: 38, S: 43, N: 57, J: 50, P: 50 });

  expect(listNeighborCodes(type)).toEqual(["ENTP", "ESTJ", "INTJ"]);
});

test("gives a neighbor the profile of its own code", () => {
  const [neighbor] = resolveJungType({ E: 50, I: 50 }).neighbors;

  expect(neighbor).toMatchObject({ code: "ISTJ", profile: { name: "Steady fact-checker" } });
});
