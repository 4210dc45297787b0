import type { TestDefinition } from "./definition-schema";
import { resolveType } from "./dichotomy";
import type { Result, Scores } from "./records";
import { requireValue } from "./require-value";
import type { Band, BandParams } from "./rule-schema";
import { rankScales } from "./scale-scores";

export type ResultHeading = {
  /** The value stored in `Result.label`. */
  label: string;
  title: string;
  /** The short form shown beside the title: a letter code or a total score. */
  code?: string;
};

export function computeLabel(definition: TestDefinition, scores: Scores): string {
  return computeHeading(definition, scores).label;
}

/** False if `result` was scored with scales or a rule that differ from those of `definition`. */
export function isResultCompatible(definition: TestDefinition, result: Result): boolean {
  const [rule] = definition.resultRules;
  const scoreKeys = definition.scales.map((scale) => scale.key);
  if (rule.kind === "band") {
    scoreKeys.push(rule.params.totalKey);
  }
  return (
    scoreKeys.every((key) => key in result.scores) &&
    computeLabel(definition, result.scores) === result.label
  );
}

export function getResultHeading(definition: TestDefinition, result: Result): ResultHeading {
  return isResultCompatible(definition, result)
    ? computeHeading(definition, result.scores)
    : { label: result.label, title: result.label };
}

export function formatHeading({ title, code }: ResultHeading): string {
  return code ? `${title} · ${code}` : title;
}

export function resolveBand(params: BandParams, scores: Scores): { total: number; band: Band } {
  const total = requireValue(scores[params.totalKey], `score "${params.totalKey}"`);
  const band = params.bands.findLast(({ minScore }) => total >= minScore);
  return { total, band: requireValue(band, `the band of total ${total}`) };
}

function computeHeading(definition: TestDefinition, scores: Scores): ResultHeading {
  const [{ kind, params }] = definition.resultRules;
  switch (kind) {
    case "topN": {
      const scales = rankScales(definition.scales, scores).map(({ scale }) => scale);
      const title = scales
        .slice(0, params.count)
        .map(({ label }) => label)
        .join("–");
      if (!params.codeLength) {
        return { label: title, title };
      }
      const code = scales
        .slice(0, params.codeLength)
        .map(({ key }) => key)
        .join("");
      return { label: code, title, code };
    }
    case "dichotomy": {
      const { code, profile } = resolveType(params, definition.scales, scores);
      return { label: code, title: profile.name, code };
    }
    case "band": {
      const { total, band } = resolveBand(params, scores);
      return { label: band.label, title: band.label, code: String(total) };
    }
  }
}
