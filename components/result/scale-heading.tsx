import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { MediaRow } from "@/components/ui/media-row";
import { SplitRow } from "@/components/ui/split-row";
import type { ScaleScore } from "@/lib/domain/scale-scores";
import { useWindowLayout } from "@/lib/theme/layout";

type ScaleHeadingProps = { scaleScore: ScaleScore; text?: string };

/** A scale's emoji, label and score, with optional `text` below the label. */
export function ScaleHeading({
  scaleScore: { scale, score },
  text,
}: ScaleHeadingProps): ReactElement {
  const { isSingleColumn } = useWindowLayout();
  return (
    <MediaRow
      isTopAligned={text !== undefined}
      leading={!isSingleColumn && <EmojiTile emoji={scale.emoji} hue={scale.hue} size={40} />}
    >
      <SplitRow>
        <AppText role="heading" variant="label">
          {scale.label}
        </AppText>
        <AppText variant="score" tone={scale.hue}>
          {score}
        </AppText>
      </SplitRow>
      {text !== undefined && <AppText tone="secondary">{text}</AppText>}
    </MediaRow>
  );
}
