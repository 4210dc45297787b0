import type { ReactElement } from "react";

import { BulletList } from "@/components/ui/bullet-list";
import { Card } from "@/components/ui/card";
import { FieldGroup } from "@/components/ui/field-group";
import { LabelledText } from "@/components/ui/labelled-text";
import { Section } from "@/components/ui/section";
import type { ScaleScore } from "@/lib/domain/scale-scores";

import { ScaleHeading } from "./scale-heading";

type EmployerGuideSectionProps = { scaleScores: ScaleScore[] };

/** Omits a low scale, because its guide would describe a need that the person did not report. */
export function EmployerGuideSection({
  scaleScores,
}: EmployerGuideSectionProps): ReactElement | null {
  const cards = scaleScores.flatMap((scaleScore) => {
    const { key, hue, employerGuide } = scaleScore.scale;
    if (!employerGuide || scaleScore.level === "low") {
      return [];
    }
    return (
      <Card key={key}>
        <ScaleHeading scaleScore={scaleScore} />
        <LabelledText label="Look for" text={employerGuide.lookFor} />
        <LabelledText label="Avoid" text={employerGuide.avoid} />
        <FieldGroup label="Ask an employer" tone={hue} isDense>
          <BulletList entries={employerGuide.questions} hue={hue} />
        </FieldGroup>
      </Card>
    );
  });
  return cards.length === 0 ? null : <Section title="When you choose a job">{cards}</Section>;
}
