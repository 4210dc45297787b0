import { buildProfile, buildResult } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { buildResultReport } from "@/lib/domain/result-report";
import { computeLabel } from "@/lib/domain/result-rules";

import { buildUniformAnswers } from "./answer-builders";

/** The report of a sample result. `overrides` are those of `buildResult`. */
export function buildReport(testId, overrides = {}) {
  const result = buildResult(buildProfile("Ana"), testId, overrides);
  return buildResultReport(getTestDefinition(testId), result);
}

/** The report of a result whose Likert answers all equal `value`. */
export function buildUniformReport(testId, value) {
  return buildReport(testId, { answers: buildUniformAnswers(getTestDefinition(testId), value) });
}

/** The report of a result with exactly `partialScores`. Every other scale scores `defaultScore`. */
export function buildScoreReport(testId, partialScores, defaultScore = 30) {
  const definition = getTestDefinition(testId);
  const defaultScores = Object.fromEntries(definition.scales.map(({ key }) => [key, defaultScore]));
  const scores = { ...defaultScores, ...partialScores };
  return buildReport(testId, { scores, label: computeLabel(definition, scores) });
}

export function listScaleKeys(scaleScores) {
  return scaleScores.map(({ scale }) => scale.key);
}
