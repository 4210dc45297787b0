import { TEST_DEFINITIONS } from "@/lib/catalog";

import { buildGaugeArc, buildRayFacets } from "./geometry";
import { MARK_HUES } from "./mark-shape";

test("the first ray points up and reaches the outer ring at ratio 1", () => {
  expect(buildRayFacets({ index: 0, count: 4, ratio: 1, innerRadius: 0 })).toEqual([
    "M0,0 L-39.6,-39.6 L0,-99 Z",
    "M0,0 L39.6,-39.6 L0,-99 Z",
  ]);
});

test("the second of four rays points right", () => {
  const [facet] = buildRayFacets({ index: 1, count: 4, ratio: 1, innerRadius: 0 });

  expect(facet).toContain("L99,0 Z");
});

test("a ray at ratio 0.5 ends halfway between the inner radius and the outer ring", () => {
  const [facet] = buildRayFacets({ index: 0, count: 6, ratio: 0.5, innerRadius: 19 });

  expect(facet).toContain("L0,-59 Z");
});

test("a gauge arc from 0 to 50 runs from the left end to the top", () => {
  expect(buildGaugeArc(0, 50, 100)).toBe("M-100,0 A100,100 0 0 1 0,-100");
});

test("the mark has one ray in the hue of each test", () => {
  expect(MARK_HUES).toEqual(TEST_DEFINITIONS.map(({ hue }) => hue));
});
