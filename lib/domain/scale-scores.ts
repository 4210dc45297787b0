import type { Scores } from "./records";
import type { Scale, Suggestions } from "./scale-schema";

export const MIDPOINT_SCORE = 50;
const MIDDLE_LEVEL_MIN_SCORE = 40;
const HIGH_LEVEL_MIN_SCORE = 60;

type Level = keyof Scale["levels"];

export type ScaleScore = { scale: Scale; score: number; level: Level };

/** Pairs each of `scales` with its score, in scale order. Scales without a score are omitted. */
export function getScaleScores(scales: Scale[], scores: Scores): ScaleScore[] {
  return scales.flatMap((scale) => {
    const score = scores[scale.key];
    return score === undefined ? [] : [{ scale, score, level: getLevel(score) }];
  });
}

/** Highest score first. The sort is stable, so ties stay in scale order. */
export function rankScales(scales: Scale[], scores: Scores): ScaleScore[] {
  return getScaleScores(scales, scores).sort((first, second) => second.score - first.score);
}

/** Largest distance from the midpoint first, whether the score is high or low. */
export function sortByDeviation(scaleScores: ScaleScore[]): ScaleScore[] {
  const getDeviation = ({ score }: ScaleScore): number => Math.abs(score - MIDPOINT_SCORE);
  return [...scaleScores].sort((first, second) => getDeviation(second) - getDeviation(first));
}

export function getSuggestions({ scale, level }: ScaleScore): Suggestions {
  return level === "low" && scale.lowEnd ? scale.lowEnd : scale;
}

/** True for a low score on a unipolar scale, whose suggestions must not read as recommendations. */
export function isWeakPreference({ scale, level }: ScaleScore): boolean {
  return level === "low" && !scale.lowEnd;
}

function getLevel(score: number): Level {
  if (score >= HIGH_LEVEL_MIN_SCORE) {
    return "high";
  }
  return score >= MIDDLE_LEVEL_MIN_SCORE ? "middle" : "low";
}
