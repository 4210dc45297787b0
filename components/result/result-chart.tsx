import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GaugeChart } from "@/components/charts/gauge-chart";
import { LetterTiles } from "@/components/charts/letter-tiles";
import { ScaleChart } from "@/components/charts/scale-chart";
import { AppText } from "@/components/ui/app-text";
import { EmojiTile } from "@/components/ui/emoji-tile";
import type { ResultReport } from "@/lib/domain/result-report";
import { getScaleScores } from "@/lib/domain/scale-scores";
import { isInconclusive } from "@/lib/domain/score-pattern";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

type ResultChartProps = { report: ResultReport };

export function ResultChart({ report }: ResultChartProps): ReactElement {
  const { isCompact } = useWindowLayout();
  const { definition, result } = report;
  switch (report.kind) {
    case "topN": {
      const codeTiles = report.rankedScales
        .slice(0, report.params.codeLength ?? 0)
        .map(({ scale, level }) => ({
          scale,
          isTentative: level === "low" || isInconclusive(report.pattern),
        }));
      return (
        <>
          <ScaleChart
            scaleScores={getScaleScores(definition.scales, result.scores)}
            size={isCompact ? 176 : 248}
          />
          {codeTiles.length > 0 && <LetterTiles tiles={codeTiles} height={40} />}
          {codeTiles.some(({ isTentative }) => isTentative) && (
            <AppText variant="caption" tone="secondary" isCentered>
              A dashed letter says little about you.
            </AppText>
          )}
        </>
      );
    }
    case "dichotomy": {
      const tiles = report.type.pairs.map(({ winner, strength }) => ({
        scale: winner.scale,
        isTentative: strength === "even",
      }));
      return (
        <View style={styles.frame}>
          <LetterTiles tiles={tiles} height={isCompact ? 72 : 92} />
        </View>
      );
    }
    case "band":
      return (
        <View style={styles.frame}>
          <GaugeChart
            label={report.params.totalLabel}
            score={report.total}
            bands={report.params.bands}
            activeBand={report.band}
            hue={definition.hue}
            height={isCompact ? 120 : 144}
          />
        </View>
      );
    case "incompatible":
      return (
        <View style={[styles.frame, styles.centered]}>
          <EmojiTile emoji={definition.emoji} hue={definition.hue} size={76} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  frame: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  centered: { alignItems: "center" },
});
