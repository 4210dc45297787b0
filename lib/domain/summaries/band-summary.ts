import type { ScaleScore } from "../scale-scores";
import { computeRange } from "../statistics";
import { formatList } from "../text-format";

/** Up to this range between subscales, none is called the strongest or the one to grow. */
const LEVEL_SCORE_RANGE = 5;

export function buildBandSummary(rankedScales: ScaleScore[]): string {
  const scores = rankedScales.map(({ score }) => score);
  if (computeRange(scores) <= LEVEL_SCORE_RANGE) {
    return "By your own answers, all of these areas are about level. Practice whichever matters most to you.";
  }
  const strongestAreas = formatAreasWithScore(rankedScales, Math.max(...scores));
  const weakestAreas = formatAreasWithScore(rankedScales, Math.min(...scores));

  const strengthSentence = rankedScales.every(({ level }) => level === "low")
    ? `By your own answers, every area takes effort for now, ${strongestAreas} the least.`
    : `By your own answers, you are strongest at ${strongestAreas}.`;
  const growthSentence = rankedScales.every(({ level }) => level === "high")
    ? `No area is weak, and the most room to grow is in ${weakestAreas}.`
    : `You have the most room to grow in ${weakestAreas}.`;
  return `${strengthSentence} ${growthSentence}`;
}

function formatAreasWithScore(scaleScores: ScaleScore[], targetScore: number): string {
  const matchingScales = scaleScores.filter(({ score }) => score === targetScore);
  return formatList(matchingScales.map(({ scale }) => scale.label.toLowerCase()));
}
