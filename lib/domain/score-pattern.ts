import type { TestDefinition } from "./definition-schema";
import type { Result } from "./records";
import type { TopNParams } from "./rule-schema";
import { rankScales, type ScaleScore } from "./scale-scores";
import { computeRange } from "./statistics";

/** A pattern that says too little to recommend anything. */
export type InconclusivePattern = "uniform" | "low" | "flat";

/** How decisive the scores of a `topN` result are. */
export type ScorePattern = InconclusivePattern | "close" | "distinct";

export function classifyScorePattern(
  definition: TestDefinition,
  params: TopNParams,
  result: Result,
): ScorePattern {
  const rankedScales = rankScales(definition.scales, result.scores);
  if (hasUniformAnswers(definition, result)) {
    return "uniform";
  }
  if (params.lowSummary && rankedScales.every(({ level }) => level === "low")) {
    return "low";
  }
  const scoreRange = computeRange(rankedScales.map(({ score }) => score));
  if (params.flatProfile && scoreRange <= params.flatProfile.maxRange) {
    return "flat";
  }
  return findCloseTopScales(rankedScales, params).length > 1 ? "close" : "distinct";
}

export function isInconclusive(pattern: ScorePattern): pattern is InconclusivePattern {
  return pattern === "uniform" || pattern === "low" || pattern === "flat";
}

/** True if the test has Likert items and all of them have the same answer. */
export function hasUniformAnswers(definition: TestDefinition, result: Result): boolean {
  const likertItems = definition.items.filter((item) => item.type === "likert5");
  const values = new Set(likertItems.map((item) => result.answers[item.id]));
  return values.size === 1 && !values.has(undefined);
}

/** The scales within `closeScoreGap` of the highest score. A low scale never counts as close. */
export function findCloseTopScales(rankedScales: ScaleScore[], params: TopNParams): ScaleScore[] {
  const highestScore = Math.max(...rankedScales.map(({ score }) => score));
  return rankedScales.filter(
    ({ score, level }) => level !== "low" && highestScore - score <= params.closeScoreGap,
  );
}
