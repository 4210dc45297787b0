import { useState, type ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { CalloutCard } from "@/components/ui/callout-card";
import { FilterChips } from "@/components/ui/filter-chips";
import { ListCard } from "@/components/ui/list-card";
import { matchOccupations, type Occupation, type TrainingFilter } from "@/lib/domain/occupations";
import type { ResultReport } from "@/lib/domain/result-report";

import { OccupationRow } from "./occupation-row";
import { TRAINING_LABELS } from "./training-labels";

const FILTER_VALUES: TrainingFilter[] = ["any", "short", "vocational", "degree"];
const FILTER_OPTIONS = FILTER_VALUES.map((value) => ({ value, label: TRAINING_LABELS[value] }));

export type OccupationListProps = { report: ResultReport; occupations: Occupation[] };

export function OccupationList({ report, occupations }: OccupationListProps): ReactElement {
  const [trainingFilter, setTrainingFilter] = useState<TrainingFilter>("any");
  const matches = matchOccupations(report, occupations, trainingFilter);
  const { hue } = report.definition;
  return (
    <>
      <FilterChips
        label="Training length"
        options={FILTER_OPTIONS}
        value={trainingFilter}
        hue={hue}
        onChange={setTrainingFilter}
      />
      {matches.length === 0 ? (
        <CalloutCard
          hue={hue}
          title="No close matches with this training"
          message="The jobs that fit your mix take a different amount of training. Try another length."
        />
      ) : (
        <ListCard>
          {matches.map((match) => (
            <OccupationRow key={match.occupation.id} match={match} />
          ))}
        </ListCard>
      )}
      <AppText variant="caption" tone="secondary">
        Fit compares all six of your scores with our estimate of the daily work. It says nothing
        about skill or pay, and training differs by country.
      </AppText>
    </>
  );
}
