import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Emoji } from "@/components/ui/emoji";
import type { ScaleScore } from "@/lib/domain/scale-scores";

import { getPolarPoint, getRayAngle } from "./geometry";
import { PolarChart } from "./polar-chart";

const LABEL_SIZE_RATIO = 0.08;
const INNER_RADIUS = 5;

type ScaleChartProps = { scaleScores: ScaleScore[]; size: number };

/** A `PolarChart` of `scaleScores`, with each scale's emoji at the tip of its ray. */
export function ScaleChart({ scaleScores, size }: ScaleChartProps): ReactElement {
  const labelSize = Math.max(14, Math.round(size * LABEL_SIZE_RATIO));
  const labelRadius = size / 2 - labelSize * 0.65;
  const rays = scaleScores.map(({ scale, score }) => ({ hue: scale.hue, ratio: score / 100 }));
  return (
    <View style={[styles.container, { height: size }]}>
      <PolarChart rays={rays} size={size - 3.1 * labelSize} innerRadius={INNER_RADIUS}>
        {scaleScores.map(({ scale }, index) => {
          const { x, y } = getPolarPoint(getRayAngle(index, scaleScores.length), labelRadius);
          return (
            <View
              key={scale.key}
              style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
            >
              <Emoji symbol={scale.emoji} size={labelSize} />
            </View>
          );
        })}
      </PolarChart>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  label: { position: "absolute" },
});
