import { requireValue } from "../require-value";
import type { TopNParams } from "../rule-schema";
import { sortByDeviation, type ScaleScore } from "../scale-scores";
import { findCloseTopScales, type ScorePattern } from "../score-pattern";
import { computeRange } from "../statistics";
import { formatList } from "../text-format";
import { UNIFORM_SUMMARY } from "./uniform-summary";

/** A pair summary weighs both scales equally, so a gap of this size is stated after it. */
const LARGE_SCORE_GAP = 20;

export function buildTopNSummary(
  params: TopNParams,
  rankedScales: ScaleScore[],
  pattern: ScorePattern,
): string {
  if (pattern === "uniform") {
    return UNIFORM_SUMMARY;
  }
  if (pattern === "low") {
    return requireValue(params.lowSummary, "lowSummary");
  }
  if (pattern === "flat") {
    return requireValue(params.flatProfile, "flatProfile").summary;
  }
  const [firstSentence, secondSentence] = describeTopScales(params, rankedScales);
  const tieSentence =
    pattern === "close"
      ? describeCloseScores(params, rankedScales)
      : describeCutoffTie(params, rankedScales);
  return [firstSentence, tieSentence ?? secondSentence].filter(Boolean).join(" ");
}

/** Candidate sentences, most important first. */
function describeTopScales(params: TopNParams, rankedScales: ScaleScore[]): string[] {
  const scaleScores =
    params.summaryOrder === "furthestFromMiddle"
      ? orderBipolarScales(rankedScales)
      : rankedScales.filter(({ level }, index) => index === 0 || level !== "low");
  const [first, second] = scaleScores;
  if (params.pairSummaries && first && second) {
    return describePair(params.pairSummaries, first, second);
  }
  return scaleScores.map(({ scale, level }) => scale.levels[level].summary);
}

/** The most marked score leads. The highest score comes next, which links the summary to the title. */
function orderBipolarScales(rankedScales: ScaleScore[]): ScaleScore[] {
  const markedScales = sortByDeviation(rankedScales);
  return [...new Set([...markedScales.slice(0, 1), ...rankedScales.slice(0, 1), ...markedScales])];
}

function describePair(
  pairSummaries: Record<string, string>,
  first: ScaleScore,
  second: ScaleScore,
): string[] {
  const pairKey = `${first.scale.key}+${second.scale.key}`;
  const reversedPairKey = `${second.scale.key}+${first.scale.key}`;
  const pairSummary = requireValue(
    pairSummaries[pairKey] ?? pairSummaries[reversedPairKey],
    `pair summary "${pairKey}"`,
  );
  return first.score - second.score >= LARGE_SCORE_GAP
    ? [pairSummary, `${first.scale.label} is clearly the stronger of the two.`]
    : [pairSummary];
}

function describeCloseScores(params: TopNParams, rankedScales: ScaleScore[]): string {
  const closeScales = findCloseTopScales(rankedScales, params);
  const isExactTie = computeRange(closeScales.map(({ score }) => score)) === 0;
  return `${formatLabels(closeScales)} are ${isExactTie ? "level, with equal scores" : "nearly level"}.`;
}

/** Names the scales that only scale order kept out of the code or the title. */
function describeCutoffTie(params: TopNParams, rankedScales: ScaleScore[]): string | undefined {
  const cutoffs = params.codeLength ? [params.count, params.codeLength] : [params.count];
  for (const cutoff of cutoffs) {
    const lastIncluded = requireValue(rankedScales[cutoff - 1], `the scale at rank ${cutoff}`);
    const tiedScales = rankedScales
      .slice(cutoff)
      .filter(({ score }) => score === lastIncluded.score);
    if (tiedScales.length > 0 && lastIncluded.level !== "low") {
      return `${formatLabels([lastIncluded, ...tiedScales])} are equally strong.`;
    }
  }
  return undefined;
}

function formatLabels(scaleScores: ScaleScore[]): string {
  return formatList(scaleScores.map(({ scale }) => scale.label));
}
