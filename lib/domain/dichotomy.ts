import type { Scores } from "./records";
import { requireValue } from "./require-value";
import type { DichotomyParams, TypeProfile } from "./rule-schema";
import type { Scale } from "./scale-schema";
import { getScaleScores, MIDPOINT_SCORE, type ScaleScore } from "./scale-scores";

const MODERATE_MIN_SCORE = 65;
const CLEAR_MIN_SCORE = 80;

type PairStrength = "even" | "slight" | "moderate" | "clear";

export const PAIR_STRENGTH_LABELS: Record<PairStrength, string> = {
  even: "Evenly split",
  slight: "Slight",
  moderate: "Moderate",
  clear: "Clear",
};

export type PairOutcome = {
  /** In definition order. The two scores add up to 100. */
  poles: [ScaleScore, ScaleScore];
  winner: ScaleScore;
  loser: ScaleScore;
  strength: PairStrength;
};

/** The type that results if `pair` has the opposite winner. */
export type NeighborType = { code: string; profile: TypeProfile; pair: PairOutcome };

export type TypeOutcome = {
  code: string;
  profile: TypeProfile;
  pairs: PairOutcome[];
  /** One entry per even or slight pair, closest first. */
  neighbors: NeighborType[];
};

export function resolveType(params: DichotomyParams, scales: Scale[], scores: Scores): TypeOutcome {
  const scaleScores = getScaleScores(scales, scores);
  const getPole = (key: string): ScaleScore =>
    requireValue(
      scaleScores.find(({ scale }) => scale.key === key),
      `the score of scale "${key}"`,
    );
  const getProfile = (code: string): TypeProfile =>
    requireValue(params.types[code], `type "${code}"`);

  const pairs = params.pairs.map(([firstKey, secondKey]) =>
    resolvePair(getPole(firstKey), getPole(secondKey)),
  );
  const neighbors = pairs
    .filter(({ strength }) => strength === "even" || strength === "slight")
    .sort((first, second) => first.winner.score - second.winner.score)
    .map((pair) => {
      const code = buildTypeCode(pairs, pair);
      return { code, profile: getProfile(code), pair };
    });
  const code = buildTypeCode(pairs);
  return { code, profile: getProfile(code), pairs, neighbors };
}

function resolvePair(first: ScaleScore, second: ScaleScore): PairOutcome {
  const isFirstWinner = first.score >= second.score;
  const winner = isFirstWinner ? first : second;
  // Rounding both shares separately can add up to 101 (5 of 8 is 63, and 3 of 8 is 38).
  const loser = { ...(isFirstWinner ? second : first), score: 100 - winner.score };
  return {
    poles: isFirstWinner ? [winner, loser] : [loser, winner],
    winner,
    loser,
    strength: getPairStrength(winner.score),
  };
}

function buildTypeCode(pairs: PairOutcome[], invertedPair?: PairOutcome): string {
  return pairs.map((pair) => (pair === invertedPair ? pair.loser : pair.winner).scale.key).join("");
}

function getPairStrength(winnerScore: number): PairStrength {
  if (winnerScore === MIDPOINT_SCORE) {
    return "even";
  }
  if (winnerScore < MODERATE_MIN_SCORE) {
    return "slight";
  }
  return winnerScore < CLEAR_MIN_SCORE ? "moderate" : "clear";
}
