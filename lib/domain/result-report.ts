import type { TestDefinition } from "./definition-schema";
import { resolveType, type TypeOutcome } from "./dichotomy";
import type { Result } from "./records";
import {
  getResultHeading,
  isResultCompatible,
  resolveBand,
  type ResultHeading,
} from "./result-rules";
import type { Band, BandParams, TopNParams } from "./rule-schema";
import { rankScales, sortByDeviation, type ScaleScore } from "./scale-scores";
import { classifyScorePattern, hasUniformAnswers, type ScorePattern } from "./score-pattern";
import { buildBandSummary } from "./summaries/band-summary";
import { buildDichotomySummary } from "./summaries/dichotomy-summary";
import { buildTopNSummary } from "./summaries/top-n-summary";
import { UNIFORM_SUMMARY } from "./summaries/uniform-summary";

const INCOMPATIBLE_SUMMARY =
  "This result is from an earlier version of the test. Take the test again for a full description.";

type Interpretation = {
  summary: string;
  /** The scales that get a card of their own. */
  featuredScales: ScaleScore[];
} & (
  | { kind: "topN"; params: TopNParams; pattern: ScorePattern }
  | { kind: "dichotomy"; type: TypeOutcome }
  | { kind: "band"; params: BandParams; total: number; band: Band }
  | { kind: "incompatible" }
);

/** What the Result screen and the shared text say about one stored result. */
export type ResultReport = Interpretation & {
  definition: TestDefinition;
  result: Result;
  heading: ResultHeading;
  rankedScales: ScaleScore[];
  /** The scales that are not in `featuredScales`. */
  remainingScales: ScaleScore[];
};

export function buildResultReport(definition: TestDefinition, result: Result): ResultReport {
  const rankedScales = rankScales(definition.scales, result.scores);
  const interpretation = interpretResult(definition, result, rankedScales);
  const featuredKeys = interpretation.featuredScales.map(({ scale }) => scale.key);
  return {
    ...interpretation,
    definition,
    result,
    heading: getResultHeading(definition, result),
    rankedScales,
    remainingScales:
      interpretation.kind === "dichotomy"
        ? interpretation.type.pairs.map(({ loser }) => loser)
        : rankedScales.filter(({ scale }) => !featuredKeys.includes(scale.key)),
  };
}

function interpretResult(
  definition: TestDefinition,
  result: Result,
  rankedScales: ScaleScore[],
): Interpretation {
  if (!isResultCompatible(definition, result)) {
    return { kind: "incompatible", summary: INCOMPATIBLE_SUMMARY, featuredScales: [] };
  }
  const [{ kind, params }] = definition.resultRules;
  switch (kind) {
    case "topN": {
      const pattern = classifyScorePattern(definition, params, result);
      return {
        kind,
        params,
        pattern,
        summary: buildTopNSummary(params, rankedScales, pattern),
        featuredScales: selectFeaturedScales(params, rankedScales),
      };
    }
    case "dichotomy": {
      const type = resolveType(params, definition.scales, result.scores);
      return {
        kind,
        type,
        summary: buildDichotomySummary(type),
        featuredScales: type.pairs.map(({ winner }) => winner),
      };
    }
    case "band":
      return {
        kind,
        params,
        ...resolveBand(params, result.scores),
        summary: hasUniformAnswers(definition, result)
          ? UNIFORM_SUMMARY
          : buildBandSummary(rankedScales),
        featuredScales: rankedScales.slice(0, 1),
      };
  }
}

/** The scales of the label, and the scale that the summary leads with if it is not among them. */
function selectFeaturedScales(params: TopNParams, rankedScales: ScaleScore[]): ScaleScore[] {
  const labelScaleCount = params.codeLength ?? params.count;
  const [summaryScale] =
    params.summaryOrder === "furthestFromMiddle" ? sortByDeviation(rankedScales) : rankedScales;
  return rankedScales.filter(
    (scaleScore, index) => index < labelScaleCount || scaleScore === summaryScale,
  );
}
