import { getOccupations, getTestDefinition, TEST_DEFINITIONS } from "@/lib/catalog";
import { findDuplicateTexts, splitSentences } from "@/tests/support/text-metrics";

/** The texts from which the engine composes a summary of two sentences. */
function listSummaryParts({ scales, resultRules }) {
  const { pairSummaries = {}, types = {} } = resultRules[0].params;
  const levels = scales.flatMap((scale) => Object.values(scale.levels));
  const summaries = [...levels, ...Object.values(types)].map(({ summary }) => summary);
  return [...summaries, ...Object.values(pairSummaries)];
}

describe.each(TEST_DEFINITIONS)("$id", (definition) => {
  const summaryParts = listSummaryParts(definition);

  test("each level, pair and type summary is one sentence", () => {
    expect(summaryParts.filter((text) => splitSentences(text).length > 1)).toEqual([]);
  });

  test("each level, pair and type has its own summary", () => {
    expect(findDuplicateTexts(summaryParts)).toEqual([]);
  });
});

test.each([
  ["riasec", "hint"],
  ["traits", "lowEnd"],
  ["traits", "levels.high.workSetting"],
  ["traits", "levels.low.workSetting"],
  ["anchors", "employerGuide"],
  ["eq", "exercise"],
])("every %s scale has the field %s", (testId, fieldPath) => {
  for (const scale of getTestDefinition(testId).scales) {
    expect(scale).toHaveProperty(fieldPath);
  }
});

test("no content names a trademarked instrument", () => {
  const content = JSON.stringify([TEST_DEFINITIONS, getOccupations()]);
  const trademarks =
    /MBTI|Myers|Briggs|Strong Interest Inventory|Self-Directed Search|\bEQ-i\b|Keirsey|16Personalities/gi;

  expect(content.match(trademarks)).toBeNull();
});
