import { getTestDefinition } from "@/lib/catalog";
import { listScaleKeys } from "@/tests/support/report-builders";

import {
  getScaleScores,
  getSuggestions,
  isWeakPreference,
  rankScales,
  sortByDeviation,
} from "./scale-scores";

const { scales } = getTestDefinition("riasec");
const [unipolarScale] = scales;
const [bipolarScale] = getTestDefinition("traits").scales;

describe("rankScales", () => {
  test("sorts by descending score", () => {
    const rankedScales = rankScales(scales, { R: 39, I: 89, A: 86, S: 64, E: 46, C: 100 });

    expect(listScaleKeys(rankedScales)).toEqual(["C", "I", "A", "S", "E", "R"]);
  });

  test("keeps tied scales in scale order", () => {
    const rankedScales = rankScales(scales, { C: 80, E: 20, S: 80, A: 20, I: 80, R: 20 });

    expect(listScaleKeys(rankedScales)).toEqual(["I", "S", "C", "R", "A", "E"]);
  });

  test("includes only the scales that are both known and scored", () => {
    expect(listScaleKeys(rankScales(scales, { X: 99, A: 0, S: 10 }))).toEqual(["S", "A"]);
  });
});

test.each([
  [39, "low"],
  [40, "middle"],
  [59, "middle"],
  [60, "high"],
])("getScaleScores assigns a score of %i to the %s level", (score, expectedLevel) => {
  expect(getScaleScores(scales, { R: score })[0].level).toBe(expectedLevel);
});

test("sortByDeviation sorts by distance from 50 in either direction", () => {
  const scaleScores = getScaleScores(scales, { R: 50, I: 80, A: 10, S: 45 });

  expect(listScaleKeys(sortByDeviation(scaleScores))).toEqual(["A", "I", "S", "R"]);
});

describe("getSuggestions", () => {
  test("returns the low-end suggestions for a low score on a bipolar scale", () => {
    expect(getSuggestions({ scale: bipolarScale, level: "low" })).toBe(bipolarScale.lowEnd);
  });

  test("returns the scale's own suggestions for a middle score on a bipolar scale", () => {
    expect(getSuggestions({ scale: bipolarScale, level: "middle" })).toBe(bipolarScale);
  });

  test("returns the scale's own suggestions for a low score on a unipolar scale", () => {
    expect(getSuggestions({ scale: unipolarScale, level: "low" })).toBe(unipolarScale);
  });
});

test("isWeakPreference is true only for a low score on a unipolar scale", () => {
  expect(isWeakPreference({ scale: unipolarScale, level: "low" })).toBe(true);
  expect(isWeakPreference({ scale: unipolarScale, level: "middle" })).toBe(false);
  expect(isWeakPreference({ scale: bipolarScale, level: "low" })).toBe(false);
});
