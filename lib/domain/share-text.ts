import { formatDate } from "./date-format";
import { PAIR_STRENGTH_LABELS } from "./dichotomy";
import { ADAPTATION_NOTE, DISCLAIMER } from "./disclaimer";
import { matchOccupations, type Occupation } from "./occupations";
import type { ResultReport } from "./result-report";
import { formatHeading } from "./result-rules";
import { getSuggestions } from "./scale-scores";

const SHARED_MATCH_COUNT = 5;

export function buildShareText(
  report: ResultReport,
  profileName: string,
  occupations: Occupation[],
): string {
  const matches = matchOccupations(report, occupations, "any").slice(0, SHARED_MATCH_COUNT);
  const paragraphs = [
    [
      `Sevenways: ${report.definition.title}`,
      `${profileName} · ${formatDate(report.result.completedAt)}`,
    ],
    [formatHeading(report.heading), report.summary],
    formatSection("Scores (0–100)", listScores(report)),
    formatSection("Fields of work", listFieldsOfWork(report)),
    formatSection(
      "Jobs that match",
      matches.map(({ occupation, fitLabel }) => `${occupation.title} (${fitLabel})`),
    ),
    [ADAPTATION_NOTE, DISCLAIMER],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}

function formatSection(heading: string, entries: string[]): string[] {
  return entries.length === 0 ? [] : [heading, ...entries.map((entry) => `• ${entry}`)];
}

function listScores(report: ResultReport): string[] {
  if (report.kind === "dichotomy") {
    return report.type.pairs.map(({ poles, strength }) => {
      const poleScores = poles.map(({ scale, score }) => `${scale.label} (${scale.key}): ${score}`);
      return `${poleScores.join(" / ")} · ${PAIR_STRENGTH_LABELS[strength]}`;
    });
  }
  const scaleScores = report.rankedScales.map(({ scale, score }) => `${scale.label}: ${score}`);
  return report.kind === "band"
    ? [`${report.params.totalLabel}: ${report.total}`, ...scaleScores]
    : scaleScores;
}

function listFieldsOfWork(report: ResultReport): string[] {
  if (report.kind === "dichotomy") {
    return report.type.profile.careers;
  }
  return report.featuredScales.map((scaleScore) => {
    const qualifier = scaleScore.level === "low" ? " (low score)" : "";
    return `${scaleScore.scale.label}${qualifier}: ${getSuggestions(scaleScore).careers.join(", ")}`;
  });
}
