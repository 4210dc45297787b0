import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS } from "@/lib/theme/layout";
import { useTransitionStyle } from "@/lib/theme/motion";
import { useThemeColors } from "@/lib/theme/theme-context";

type ProgressBarProps = {
  /** From 0 to 1. */
  ratio: number;
  hue: HueName;
};

/** Decorative: the parent exposes the value to screen readers. */
export function ProgressBar({ ratio, hue }: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const transition = useTransitionStyle("change");
  // A full-width fill is translated instead of scaled, which keeps its end round.
  const translateX = `${(ratio - 1) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View
        style={[
          styles.fill,
          transition,
          { backgroundColor: colors.hues[hue].graphic, transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...CORNERS.full, height: 6, overflow: "hidden" },
  fill: { ...CORNERS.full, flex: 1 },
});
