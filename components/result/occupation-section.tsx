import type { ReactElement } from "react";

import { CalloutCard } from "@/components/ui/callout-card";
import { Section } from "@/components/ui/section";
import { isInconclusive, type InconclusivePattern } from "@/lib/domain/score-pattern";

import { OccupationList, type OccupationListProps } from "./occupation-list";

const NO_MATCH_REASONS: Record<InconclusivePattern, string> = {
  uniform:
    "You gave every question the same answer, so there is no mix to match. Retake the test to get a list.",
  low: "All your scores are low, so a list would only show what you dislike least. Come back after trying something new.",
  flat: "Your scores are too close together to favor some jobs over others. Retake the test when you know more about what you enjoy.",
};

export function OccupationSection({ report, occupations }: OccupationListProps): ReactElement {
  return (
    <Section title="Jobs that match your mix">
      {report.kind === "topN" && isInconclusive(report.pattern) ? (
        <CalloutCard
          hue={report.definition.hue}
          title="No job matches this time"
          message={NO_MATCH_REASONS[report.pattern]}
        />
      ) : (
        <OccupationList report={report} occupations={occupations} />
      )}
    </Section>
  );
}
