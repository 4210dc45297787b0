import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SplitRow } from "@/components/ui/split-row";
import { PAIR_STRENGTH_LABELS, type PairOutcome } from "@/lib/domain/dichotomy";
import { formatScoreChange } from "@/lib/domain/text-format";
import { SPACING } from "@/lib/theme/layout";

import { ScoreMeter } from "./score-meter";
import { ScoreTrack } from "./score-track";

type PairBarProps = { pair: PairOutcome; previousPair: PairOutcome | undefined };

export function PairBar({ pair, previousPair }: PairBarProps): ReactElement {
  const { poles, winner, loser, strength } = pair;
  const winnerIndex = poles.indexOf(winner);
  const previousScore = previousPair?.poles[winnerIndex]?.score;
  const strengthLabel = PAIR_STRENGTH_LABELS[strength];
  return (
    <ScoreMeter
      label={`${winner.scale.label} versus ${loser.scale.label}, ${strengthLabel}`}
      score={winner.score}
      previousScore={previousScore}
    >
      <SplitRow>
        {poles.map(({ scale, score }, index) => {
          const isLeading = score === winner.score;
          return (
            <View key={scale.key} style={[styles.pole, index === 1 && styles.secondPole]}>
              <AppText variant="score" style={styles.score}>
                {score}
              </AppText>
              <AppText
                variant={isLeading ? "smallStrong" : "small"}
                tone={isLeading ? scale.hue : "secondary"}
              >
                {`${scale.label} (${scale.key})`}
              </AppText>
            </View>
          );
        })}
      </SplitRow>
      <ScoreTrack
        score={winner.score}
        previousScore={previousScore}
        hue={winner.scale.hue}
        isMirrored={winnerIndex === 1}
      />
      <AppText variant="caption" tone="secondary" isCentered style={styles.strength}>
        {strengthLabel}
        {previousScore !== undefined &&
          ` · ${winner.scale.label}: ${formatScoreChange(winner.score, previousScore)}`}
      </AppText>
    </ScoreMeter>
  );
}

const styles = StyleSheet.create({
  pole: { flexDirection: "row", gap: 6, maxWidth: "100%" },
  secondPole: { flexDirection: "row-reverse", flexGrow: 1 },
  score: { flexShrink: 0 },
  strength: { marginTop: SPACING.xxs },
});
