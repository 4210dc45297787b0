import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { Item } from "@/lib/domain/item-schema";
import type { Answers, Scores } from "@/lib/domain/records";
import { requireValue } from "@/lib/domain/require-value";
import { MIDPOINT_SCORE } from "@/lib/domain/scale-scores";
import { computeScore, getItemScaleKeys } from "@/lib/domain/scoring";
import { computeSum } from "@/lib/domain/statistics";

/**
 * Answers every item so that each scale ends near its entry in `targetScores` (default 50). Each
 * answer is the option that minimizes the error accumulated so far.
 */
export function buildAnswers(definition: TestDefinition, targetScores: Scores = {}): Answers {
  const answers: Answers = {};
  let scaleErrors: Scores = {};

  function computeErrors(item: Item, value: number): Scores {
    const errors = { ...scaleErrors };
    for (const key of getItemScaleKeys(item)) {
      const itemScore = computeScore([item], { [item.id]: value }, [key]);
      errors[key] = (errors[key] ?? 0) + itemScore - (targetScores[key] ?? MIDPOINT_SCORE);
    }
    return errors;
  }

  for (const item of definition.items) {
    const candidates = item.options
      .map(({ value }) => ({ value, errors: computeErrors(item, value) }))
      .sort((first, second) => sumSquares(first.errors) - sumSquares(second.errors));
    const { value, errors } = requireValue(candidates[0], `an option of item "${item.id}"`);
    answers[item.id] = value;
    scaleErrors = errors;
  }
  return answers;
}

function sumSquares(errors: Scores): number {
  return computeSum(Object.values(errors).map((error) => error ** 2));
}
