import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import type { ScaleScore } from "@/lib/domain/scale-scores";
import { formatScoreChange } from "@/lib/domain/text-format";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { ScoreMeter } from "./score-meter";
import { ScoreTrack } from "./score-track";

type ScoreBarProps = { scaleScore: ScaleScore; previousScore: number | undefined };

export function ScoreBar({
  scaleScore: { scale, score },
  previousScore,
}: ScoreBarProps): ReactElement {
  const { isSingleColumn } = useWindowLayout();
  return (
    <ScoreMeter label={scale.label} score={score} previousScore={previousScore}>
      <View style={[styles.header, isSingleColumn && styles.wrapped]}>
        {!isSingleColumn && <Emoji symbol={scale.emoji} size={17} />}
        <View style={styles.labels}>
          <AppText variant="smallStrong">{scale.label}</AppText>
          {scale.hint !== undefined && (
            <AppText variant="caption" tone="secondary">
              {scale.hint}
            </AppText>
          )}
          {previousScore !== undefined && (
            <AppText variant="captionStrong" tone={scale.hue} style={styles.change}>
              {formatScoreChange(score, previousScore)}
            </AppText>
          )}
        </View>
        <AppText variant="score">{score}</AppText>
      </View>
      <ScoreTrack score={score} previousScore={previousScore} hue={scale.hue} />
    </ScoreMeter>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  wrapped: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.xs,
  },
  change: { marginLeft: "auto" },
});
