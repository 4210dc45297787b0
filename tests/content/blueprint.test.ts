import { getTestDefinition, TEST_DEFINITIONS } from "@/lib/catalog";
import { getItemScaleKeys } from "@/lib/domain/scoring";
import { isReversed, listScaleItems } from "@/tests/support/answer-builders";

/** The number of items per scale that satisfy `predicate(item, scaleKey)`, in scale order. */
function countScaleItems(testId, predicate) {
  const definition = getTestDefinition(testId);
  return definition.scales.map(
    ({ key }) => listScaleItems(definition, key).filter((item) => predicate(item, key)).length,
  );
}

test("the catalog has seven tests with their titles, item counts, minutes and rules", () => {
  const rows = TEST_DEFINITIONS.map(({ id, title, items, estMinutes, resultRules }) => [
    id,
    title,
    items.length,
    estMinutes,
    resultRules[0].kind,
  ]);

  expect(rows).toEqual([
    ["intro", "First look", 20, 4, "topN"],
    ["riasec", "Career type", 42, 7, "topN"],
    ["traits", "Character traits", 30, 5, "topN"],
    ["interests", "Interests", 36, 6, "topN"],
    ["jung", "Jung type", 28, 5, "dichotomy"],
    ["anchors", "Career anchors", 40, 7, "topN"],
    ["eq", "Emotional intelligence", 30, 5, "band"],
  ]);
});

// Stored results refer to these keys, and their order breaks ties.
test.each([
  ["intro", "R I A S E C"],
  ["riasec", "R I A S E C"],
  ["traits", "openness conscientiousness extraversion agreeableness stability"],
  ["interests", "nature engineering computing science arts language health society business"],
  ["jung", "E I S N T F J P"],
  [
    "anchors",
    "expertise management autonomy security entrepreneurship service challenge lifestyle",
  ],
  ["eq", "selfAwareness selfRegulation empathy socialSkills"],
])("%s has the scale keys %s", (testId, expectedKeys) => {
  const scaleKeys = getTestDefinition(testId).scales.map(({ key }) => key);

  expect(scaleKeys.join(" ")).toBe(expectedKeys);
});

test.each([
  ["intro", [2, 2, 2, 2, 2, 2], "likert5"],
  ["intro", [1, 1, 1, 1, 1, 1], "binary"],
  ["intro", [1, 1, 1, 1, 1, 1], "forced2"],
  ["riasec", [7, 7, 7, 7, 7, 7], "likert5"],
  ["traits", [6, 6, 6, 6, 6], "likert5"],
  ["interests", [8, 8, 8, 8, 8, 8, 8, 8, 8], "forced2"],
  ["jung", [8, 8, 7, 7, 7, 7, 6, 6], "forced2"],
  ["anchors", [5, 5, 5, 5, 5, 5, 5, 5], "likert5"],
  ["eq", [8, 8, 7, 7], "likert5"],
])("the scales of %s have %j items of type %s", (testId, expectedCounts, type) => {
  expect(countScaleItems(testId, (item) => item.type === type)).toEqual(expectedCounts);
});

test.each([
  ["riasec", "How much would you enjoy this?"],
  ["traits", "How much do you agree?"],
  ["anchors", "How much do you agree?"],
  ["eq", "How often is this true for you?"],
])("every %s item asks %j", (testId, expectedPrompt) => {
  const prompts = getTestDefinition(testId).items.map(({ prompt }) => prompt);

  expect(new Set(prompts)).toEqual(new Set([expectedPrompt]));
});

test.each(TEST_DEFINITIONS)("neighboring $id items never share a scale", ({ items }) => {
  const violations = items.slice(1).filter((item, previousIndex) => {
    const previousKeys = getItemScaleKeys(items[previousIndex]);
    return getItemScaleKeys(item).some((key) => previousKeys.includes(key));
  });

  expect(violations.map(({ id }) => id)).toEqual([]);
});

describe("reversed items", () => {
  test("traits has 3 per scale", () => {
    expect(countScaleItems("traits", isReversed)).toEqual([3, 3, 3, 3, 3]);
  });

  test("eq has at least 3 per scale", () => {
    expect(Math.min(...countScaleItems("eq", isReversed))).toBeGreaterThanOrEqual(3);
  });

  test("no other test has any", () => {
    const definitions = TEST_DEFINITIONS.filter(({ items }) => items.some(isReversed));

    expect(definitions.map(({ id }) => id)).toEqual(["traits", "eq"]);
  });
});

describe("facets", () => {
  test.each(["riasec", "jung", "anchors", "eq"])(
    "each %s item covers a different facet of its scale",
    (testId) => {
      const definition = getTestDefinition(testId);

      for (const { key } of definition.scales) {
        const facets = listScaleItems(definition, key).map(({ facet }) => facet);
        expect(facets).toStrictEqual([...new Set(facets.filter(Boolean))]);
      }
    },
  );

  test("each traits facet has one forward and one reversed item", () => {
    const { items } = getTestDefinition("traits");

    for (const { facet, keys } of items) {
      const weights = items
        .filter((item) => item.facet === facet && item.keys[0].scale === keys[0].scale)
        .map((item) => item.keys[0].weight);
      expect({ facet, weights: weights.sort() }).toEqual({ facet, weights: [-1, 1] });
    }
  });
});

describe("A/B items", () => {
  /** Each A/B item as its two sides in alphabetical order, such as "R/S". */
  function listOppositions(testId) {
    const items = getTestDefinition(testId).items.filter(({ type }) => type === "forced2");
    return items.map(({ keys }) => {
      const sides = [1, 2].map((value) => keys.map(({ optionMap }) => optionMap[value]).join("+"));
      return sides.sort().join("/");
    });
  }

  function isOptionA(item, scaleKey) {
    return item.keys[0].optionMap[1] === scaleKey;
  }

  test("intro opposes things to people, and ideas to data", () => {
    expect(listOppositions("intro")).toEqual(["R/S", "E+C/I+A"]);
  });

  test("interests has each of the 36 pairs of scales once", () => {
    const scaleKeys = getTestDefinition("interests").scales.map(({ key }) => key);
    const expectedPairs = scaleKeys.flatMap((firstKey) =>
      scaleKeys.filter((key) => key > firstKey).map((secondKey) => `${firstKey}/${secondKey}`),
    );

    expect(listOppositions("interests").sort()).toEqual(expectedPairs.sort());
  });

  test("jung opposes only the two poles of a pair", () => {
    expect(new Set(listOppositions("jung"))).toEqual(new Set(["E/I", "N/S", "F/T", "J/P"]));
  });

  test("each interests scale is option A in 4 of its 8 items", () => {
    expect(countScaleItems("interests", isOptionA)).toEqual([4, 4, 4, 4, 4, 4, 4, 4, 4]);
  });

  test("each jung pole is option A in half of its items", () => {
    const [E, I, S, N, T, F, J, P] = countScaleItems("jung", isOptionA);

    expect([E, I, J, P]).toEqual([4, 4, 3, 3]);
    expect([S, N, T, F].sort()).toEqual([3, 3, 4, 4]);
  });
});
