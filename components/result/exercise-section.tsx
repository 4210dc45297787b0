import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { LabelledText } from "@/components/ui/labelled-text";
import { Section } from "@/components/ui/section";
import type { Band } from "@/lib/domain/rule-schema";
import type { ScaleScore } from "@/lib/domain/scale-scores";

import { ScaleHeading } from "./scale-heading";

type ExerciseSectionProps = { band: Band; rankedScales: ScaleScore[] };

/** One exercise per subscale, lowest score first. */
export function ExerciseSection({ band, rankedScales }: ExerciseSectionProps): ReactElement {
  return (
    <Section title="Exercises to try">
      <AppText tone="secondary">{band.description}</AppText>
      {[...rankedScales].reverse().map((scaleScore) => {
        const { key, hue, exercise } = scaleScore.scale;
        return (
          exercise && (
            <Card key={key}>
              <ScaleHeading scaleScore={scaleScore} />
              <LabelledText label={exercise.title} tone={hue} text={exercise.steps} />
            </Card>
          )
        );
      })}
    </Section>
  );
}
