import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import type { ScaleScore } from "@/lib/domain/scale-scores";

import { ScaleHeading } from "./scale-heading";

type ScaleListSectionProps = {
  title: string;
  scaleScores: ScaleScore[];
  textField: "summary" | "workSetting";
};

/** Lists the `textField` of each scale at its level. Renders nothing if no scale has that field. */
export function ScaleListSection({
  title,
  scaleScores,
  textField,
}: ScaleListSectionProps): ReactElement | null {
  const rows = scaleScores.flatMap((scaleScore) => {
    const text = scaleScore.scale.levels[scaleScore.level][textField];
    return text ? (
      <ScaleHeading key={scaleScore.scale.key} scaleScore={scaleScore} text={text} />
    ) : (
      []
    );
  });
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>{rows}</ListCard>
    </Section>
  );
}
