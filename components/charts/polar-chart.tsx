import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { EntranceView } from "@/components/ui/entrance-view";
import type { HueName } from "@/lib/domain/identifiers";
import { useThemeColors } from "@/lib/theme/theme-context";

import { buildRayFacets, CHART_VIEW_BOX, OUTER_RADIUS, SHADED_FACET_OPACITY } from "./geometry";

type PolarChartProps = {
  /** Clockwise from the top. `ratio` is from 0 to 1. */
  rays: { hue: HueName; ratio: number }[];
  size: number;
  /** In view box units: the radius of the empty center, which holds `children`. */
  innerRadius: number;
  children?: ReactNode;
};

/** A decorative star with one ray per value, drawn over its full-size shape. */
export function PolarChart({ rays, size, innerRadius, children }: PolarChartProps): ReactElement {
  const colors = useThemeColors();

  function renderRay(index: number, ratio: number, color: string): ReactElement {
    const [litFacet, shadedFacet] = buildRayFacets({
      index,
      count: rays.length,
      ratio,
      innerRadius,
    });
    return (
      <Fragment key={index}>
        <Path d={litFacet} fill={color} />
        <Path d={shadedFacet} fill={color} opacity={SHADED_FACET_OPACITY} />
      </Fragment>
    );
  }

  return (
    <View aria-hidden style={[styles.chart, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={CHART_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={OUTER_RADIUS} fill="none" stroke={colors.border} />
        <Circle r={(OUTER_RADIUS + innerRadius) / 2} fill="none" stroke={colors.border} />
        {rays.map((_, index) => renderRay(index, 1, colors.border))}
      </Svg>
      <EntranceView entrance="chart" style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={CHART_VIEW_BOX}>
          {rays.map(({ hue, ratio }, index) => renderRay(index, ratio, colors.hues[hue].graphic))}
        </Svg>
      </EntranceView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
