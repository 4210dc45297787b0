import { TEST_DEFINITIONS } from "@/lib/catalog";
import { computeGradeLevel, findDuplicateTexts, splitWords } from "@/tests/support/text-metrics";

/** The text of each item, and the labels of A/B options. Shared option labels are excluded. */
function listItemTexts({ items }) {
  return items.flatMap(({ type, text, options }) =>
    type === "forced2" ? [text, ...options.map(({ label }) => label)] : [text],
  );
}

describe.each(TEST_DEFINITIONS)("$id", (definition) => {
  const texts = listItemTexts(definition);

  test("no item or option has more than 14 words", () => {
    expect(texts.filter((text) => splitWords(text).length > 14)).toEqual([]);
  });

  test("no item or option has a negation", () => {
    expect(texts.filter((text) => /\b(not|never|cannot)\b|n['’]t\b/i.test(text))).toEqual([]);
  });

  test("the Flesch-Kincaid grade is 6 or lower", () => {
    expect(computeGradeLevel(texts)).toBeLessThanOrEqual(6);
  });
});

test("no item or option text appears twice, within a test or across tests", () => {
  expect(findDuplicateTexts(TEST_DEFINITIONS.flatMap(listItemTexts))).toEqual([]);
});

test("the two options of an A/B item differ in length by at most 2 words", () => {
  const violations = TEST_DEFINITIONS.flatMap(({ items }) => items)
    .filter(({ type }) => type === "forced2")
    .filter(({ options }) => {
      const [wordCountA, wordCountB] = options.map(({ label }) => splitWords(label).length);
      return Math.abs(wordCountA - wordCountB) > 2;
    });

  expect(violations.map(({ id }) => id)).toEqual([]);
});
