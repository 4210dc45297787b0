import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { MediaRow } from "@/components/ui/media-row";
import { SplitRow } from "@/components/ui/split-row";
import type { OccupationMatch } from "@/lib/domain/occupations";
import { useWindowLayout } from "@/lib/theme/layout";

import { TRAINING_LABELS } from "./training-labels";

type OccupationRowProps = { match: OccupationMatch };

export function OccupationRow({
  match: { occupation, fitLabel, interests },
}: OccupationRowProps): ReactElement {
  const { isSingleColumn } = useWindowLayout();
  const hue = interests[0]?.hue;
  const interestText = interests.map(({ hint, label }) => hint ?? label).join(" + ");
  return (
    <MediaRow
      isTopAligned
      leading={!isSingleColumn && <EmojiTile emoji={occupation.emoji} hue={hue} />}
    >
      <SplitRow>
        <AppText variant="smallStrong">{occupation.title}</AppText>
        <AppText variant="captionStrong" tone="green">
          {fitLabel}
        </AppText>
      </SplitRow>
      <AppText variant="caption" tone="secondary">
        {occupation.description}
      </AppText>
      <AppText variant="caption" tone={hue}>
        {`${interestText} · ${TRAINING_LABELS[occupation.trainingLevel]}`}
      </AppText>
    </MediaRow>
  );
}
