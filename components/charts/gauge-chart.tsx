import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { G, Path, Svg, Text as SvgText } from "react-native-svg";

import { EntranceView } from "@/components/ui/entrance-view";
import type { HueName } from "@/lib/domain/identifiers";
import type { Band } from "@/lib/domain/rule-schema";
import { useThemeColors } from "@/lib/theme/theme-context";
import { FONT_FAMILIES } from "@/lib/theme/typography";

import { buildGaugeArc } from "./geometry";

const VIEW_BOX = "-130 -130 260 144";
const ASPECT_RATIO = 260 / 144;
const SCORE_RADIUS = 105;
const BAND_RADIUS = 126;
/** In score points, at each end of a band's arc. */
const BAND_INSET = 1;

type GaugeChartProps = {
  label: string;
  score: number;
  bands: Band[];
  activeBand: Band;
  hue: HueName;
  height: number;
};

/** The inner arc shows `score`. The outer arcs show the range of each band. */
export function GaugeChart({
  label,
  score,
  bands,
  activeBand,
  hue,
  height,
}: GaugeChartProps): ReactElement {
  const colors = useThemeColors();
  const { graphic } = colors.hues[hue];
  return (
    <EntranceView
      entrance="chart"
      accessible
      role="img"
      aria-label={`${label}: ${score} out of 100`}
      style={styles.gauge}
    >
      <Svg width={height * ASPECT_RATIO} height={height} viewBox={VIEW_BOX}>
        <G fill="none" strokeLinecap="round">
          {bands.map((band, index) => {
            const endScore = bands[index + 1]?.minScore ?? 100;
            return (
              <Path
                key={band.label}
                d={buildGaugeArc(band.minScore + BAND_INSET, endScore - BAND_INSET, BAND_RADIUS)}
                stroke={band === activeBand ? graphic : colors.border}
                strokeWidth={4}
              />
            );
          })}
          <Path d={buildGaugeArc(0, 100, SCORE_RADIUS)} stroke={colors.border} strokeWidth={18} />
          {score > 0 && (
            <Path d={buildGaugeArc(0, score, SCORE_RADIUS)} stroke={graphic} strokeWidth={18} />
          )}
        </G>
        <SvgText
          y={-18}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.mono}
          fontSize={52}
          fill={colors.textPrimary}
        >
          {score}
        </SvgText>
        <SvgText
          y={6}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.regular}
          fontSize={15}
          fill={colors.textSecondary}
        >
          out of 100
        </SvgText>
      </Svg>
    </EntranceView>
  );
}

const styles = StyleSheet.create({ gauge: { alignSelf: "center" } });
