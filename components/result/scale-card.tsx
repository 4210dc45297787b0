import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { BulletList } from "@/components/ui/bullet-list";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { FieldGroup } from "@/components/ui/field-group";
import { LabelledText } from "@/components/ui/labelled-text";
import { TagList } from "@/components/ui/tag-list";
import type { EvidenceGroup } from "@/lib/domain/evidence";
import { getSuggestions, isWeakPreference, type ScaleScore } from "@/lib/domain/scale-scores";

import { ScaleHeading } from "./scale-heading";

type ScaleCardProps = { scaleScore: ScaleScore; evidence: EvidenceGroup[] };

export function ScaleCard({ scaleScore, evidence }: ScaleCardProps): ReactElement {
  const { scale, level } = scaleScore;
  const { careers, subjects, nextStep } = getSuggestions(scaleScore);
  const isWeak = isWeakPreference(scaleScore);
  const highlightHue = isWeak ? undefined : scale.hue;
  return (
    <Card highlightHue={highlightHue}>
      <ScaleHeading scaleScore={scaleScore} text={scale.description} />
      <AppText>{scale.levels[level].detail}</AppText>
      {evidence.map(({ heading, quotes }) => (
        <FieldGroup key={heading} label={heading} isDense>
          <BulletList entries={quotes} hue={scale.hue} />
        </FieldGroup>
      ))}
      <FieldGroup label={isWeak ? "Fields of work that rely on it" : "Fields of work to explore"}>
        <TagList tags={careers.map((label) => ({ label, hue: highlightHue }))} />
      </FieldGroup>
      <LabelledText label="Related school subjects" text={subjects.join(", ")} />
      <Divider />
      <LabelledText
        label={isWeak ? "To give it a fair try" : "Try this week"}
        tone={scale.hue}
        text={nextStep}
      />
    </Card>
  );
}
