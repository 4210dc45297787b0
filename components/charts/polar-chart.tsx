import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { EntranceView } from "@/components/ui/entrance-view";
import type { HueName } from "@/lib/domain/identifiers";
import { useThemeColors } from "@/lib/theme/theme-context";

import { ChartRay } from "./chart-ray";
import { CHART_VIEW_BOX, OUTER_RADIUS } from "./geometry";

type PolarChartProps = {
  /** Clockwise from the top. `ratio` is from 0 to 1. */
  rays: { hue: HueName; ratio: number }[];
  size: number;
  /** In view box units: the radius of the empty center, which holds `children`. */
  innerRadius: number;
  /** Draws the full-size shape in each ray's tint instead of gray. */
  isTinted?: boolean;
  children?: ReactNode;
};

/** A decorative star with one ray per value, drawn over its full-size shape. */
export function PolarChart({
  rays,
  size,
  innerRadius,
  isTinted,
  children,
}: PolarChartProps): ReactElement {
  const colors = useThemeColors();
  const star = { count: rays.length, innerRadius };
  return (
    <View aria-hidden style={[styles.chart, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={CHART_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={OUTER_RADIUS} fill="none" stroke={colors.border} />
        <Circle r={(OUTER_RADIUS + innerRadius) / 2} fill="none" stroke={colors.border} />
        {rays.map(({ hue }, index) => (
          <ChartRay
            key={index}
            {...star}
            index={index}
            ratio={1}
            color={isTinted ? colors.hues[hue].tint : colors.border}
          />
        ))}
      </Svg>
      <EntranceView entrance="chart" style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={CHART_VIEW_BOX}>
          {rays.map(({ hue, ratio }, index) => (
            <ChartRay
              key={index}
              {...star}
              index={index}
              ratio={ratio}
              color={colors.hues[hue].graphic}
            />
          ))}
        </Svg>
      </EntranceView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
