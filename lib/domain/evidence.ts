import type { TestDefinition } from "./definition-schema";
import type { Item } from "./item-schema";
import type { Answers, Result } from "./records";
import { MIDPOINT_SCORE, type ScaleScore } from "./scale-scores";
import { computeScore, getItemScaleKeys } from "./scoring";

const MAX_QUOTE_COUNT = 3;

/** Quoted answers that share a heading, such as `You answered "Love it"`. */
export type EvidenceGroup = { heading: string; quotes: string[] };

type Evidence = { heading: string; quote: string; itemScore: number };

/** Up to three of the person's answers that explain the level of `scaleScore`. */
export function findEvidence(
  definition: TestDefinition,
  result: Result,
  { scale, level }: ScaleScore,
): EvidenceGroup[] {
  // In another version of the test, the same item id may refer to a different text.
  if (result.testVersion !== definition.version) {
    return [];
  }
  // Among equally strong answers, agreement is quoted first: it is easier to read than a denial.
  const getValue = (item: Item): number => result.answers[item.id] ?? 0;
  const candidates = definition.items
    .filter((item) => getItemScaleKeys(item).includes(scale.key))
    .sort((first, second) => getValue(second) - getValue(first))
    .flatMap((item) => describeAnswer(item, result.answers, scale.key) ?? []);
  const selected = selectEvidence(candidates, level).slice(0, MAX_QUOTE_COUNT);

  const headings = new Set(selected.map(({ heading }) => heading));
  return [...headings].map((heading) => ({
    heading,
    quotes: selected.filter((evidence) => evidence.heading === heading).map(({ quote }) => quote),
  }));
}

/** Most extreme answers first. A middle score is explained from both directions. */
function selectEvidence(candidates: Evidence[], level: ScaleScore["level"]): Evidence[] {
  const positive = candidates
    .filter(({ itemScore }) => itemScore > MIDPOINT_SCORE)
    .sort((first, second) => second.itemScore - first.itemScore);
  const negative = candidates
    .filter(({ itemScore }) => itemScore < MIDPOINT_SCORE)
    .sort((first, second) => first.itemScore - second.itemScore);
  switch (level) {
    case "high":
      return positive;
    case "middle":
      return [...positive.slice(0, MAX_QUOTE_COUNT - 1), ...negative];
    case "low":
      return negative;
  }
}

function describeAnswer(item: Item, answers: Answers, scaleKey: string): Evidence | undefined {
  const option = item.options.find(({ value }) => value === answers[item.id]);
  if (!option) {
    return undefined;
  }
  const itemScore = computeScore([item], answers, [scaleKey]);
  return item.type === "forced2"
    ? {
        heading: itemScore > MIDPOINT_SCORE ? "You chose" : "You went the other way with",
        quote: option.label,
        itemScore,
      }
    : { heading: `You answered “${option.label}”`, quote: item.text, itemScore };
}
