import type { ReactElement, ReactNode } from "react";

import { CalloutCard } from "@/components/ui/callout-card";
import { Section } from "@/components/ui/section";
import { findEvidence } from "@/lib/domain/evidence";
import type { ResultReport } from "@/lib/domain/result-report";
import { sortByDeviation } from "@/lib/domain/scale-scores";

import { EmployerGuideSection } from "./employer-guide-section";
import { ExerciseSection } from "./exercise-section";
import { ScaleCard } from "./scale-card";
import { ScaleListSection } from "./scale-list-section";
import { TypeProfileSection } from "./type-profile-section";

type ResultDetailsProps = {
  report: ResultReport;
  /** Sections that need more data than the report holds. */
  children: ReactNode;
};

/** Everything below the bars. Each section appears only if the definition has content for it. */
export function ResultDetails({ report, children }: ResultDetailsProps): ReactElement {
  const { definition, result, rankedScales, featuredScales, remainingScales } = report;
  const isDichotomy = report.kind === "dichotomy";
  return (
    <>
      {definition.resultNote !== undefined && (
        <CalloutCard
          hue={definition.hue}
          title="How to read this"
          message={definition.resultNote}
        />
      )}
      {isDichotomy && <TypeProfileSection type={report.type} hue={definition.hue} />}
      <Section title={isDichotomy ? "Letter by letter" : "A closer look"}>
        {featuredScales.map((scaleScore) => (
          <ScaleCard
            key={scaleScore.scale.key}
            scaleScore={scaleScore}
            evidence={findEvidence(definition, result, scaleScore)}
          />
        ))}
      </Section>
      <ScaleListSection
        title="Work settings that may suit you"
        scaleScores={sortByDeviation(rankedScales)}
        textField="workSetting"
      />
      <EmployerGuideSection scaleScores={featuredScales} />
      {report.kind === "band" && <ExerciseSection band={report.band} rankedScales={rankedScales} />}
      {children}
      <ScaleListSection
        title={isDichotomy ? "The other letters" : "Your other scores"}
        scaleScores={remainingScales}
        textField="summary"
      />
    </>
  );
}
