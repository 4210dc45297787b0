import { z } from "zod";

import { nonEmptyStringSchema } from "./identifiers";
import { requireValue } from "./require-value";
import type { ResultReport } from "./result-report";
import type { Scale } from "./scale-schema";
import type { ScaleScore } from "./scale-scores";
import { isInconclusive } from "./score-pattern";
import { computeCorrelation } from "./statistics";

const MAX_MATCH_COUNT = 10;

/** In descending order. An occupation below the last threshold is not a match. */
const FIT_THRESHOLDS = [
  { fitLabel: "Best fit", minCorrelation: 0.73 },
  { fitLabel: "Great fit", minCorrelation: 0.61 },
  { fitLabel: "Good fit", minCorrelation: 0.3 },
];

const trainingLevelSchema = z.enum(["short", "vocational", "degree"]);
export type TrainingFilter = z.infer<typeof trainingLevelSchema> | "any";

export const occupationSchema = z.strictObject({
  id: nonEmptyStringSchema,
  title: nonEmptyStringSchema,
  emoji: nonEmptyStringSchema,
  description: nonEmptyStringSchema,
  trainingLevel: trainingLevelSchema,
  /** How much of the daily work is of each kind. */
  interestRatings: z.record(z.enum(["R", "I", "A", "S", "E", "C"]), z.int().min(1).max(7)),
});
export type Occupation = z.infer<typeof occupationSchema>;

export type OccupationMatch = {
  occupation: Occupation;
  correlation: number;
  fitLabel: string;
  /** The occupation's two highest-rated interests. The person's scores break ties. */
  interests: Scale[];
};

export function supportsOccupationMatches(report: ResultReport): boolean {
  return report.kind === "topN" && report.params.occupationMatches === true;
}

/** The ten occupations whose ratings correlate best with the scores. Inconclusive scores have none. */
export function matchOccupations(
  report: ResultReport,
  occupations: Occupation[],
  trainingFilter: TrainingFilter,
): OccupationMatch[] {
  if (
    report.kind !== "topN" ||
    !supportsOccupationMatches(report) ||
    isInconclusive(report.pattern)
  ) {
    return [];
  }
  return occupations
    .filter(({ trainingLevel }) => trainingFilter === "any" || trainingLevel === trainingFilter)
    .flatMap((occupation) => evaluateOccupation(occupation, report.rankedScales) ?? [])
    .sort((first, second) => second.correlation - first.correlation)
    .slice(0, MAX_MATCH_COUNT);
}

function evaluateOccupation(
  occupation: Occupation,
  rankedScales: ScaleScore[],
): OccupationMatch | undefined {
  const ratings: Record<string, number> = occupation.interestRatings;
  const getRating = ({ key }: Scale): number =>
    requireValue(ratings[key], `interest rating "${key}"`);

  const correlation = computeCorrelation(
    rankedScales.map(({ scale, score }) => ({ x: score, y: getRating(scale) })),
  );
  const threshold = FIT_THRESHOLDS.find(({ minCorrelation }) => correlation >= minCorrelation);
  if (!threshold) {
    return undefined;
  }
  const interests = rankedScales
    .map(({ scale }) => scale)
    .sort((first, second) => getRating(second) - getRating(first))
    .slice(0, 2);
  return { occupation, correlation, fitLabel: threshold.fitLabel, interests };
}
