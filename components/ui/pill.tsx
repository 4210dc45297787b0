import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS, MIN_TOUCH_SIZE, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";

const VISIBLE_SIZE = 40;

type PillProps = ComponentProps<typeof AppPressable> & {
  /** Tints and outlines the pill. */
  highlightHue?: HueName;
  isCircular?: boolean;
};

/** A rounded control that is drawn smaller than its touch target. */
export function Pill({
  highlightHue,
  isCircular,
  style,
  children,
  ...pressableProps
}: PillProps): ReactElement {
  const colors = useThemeColors();
  const highlight = highlightHue && colors.hues[highlightHue];
  const backgroundColor = highlight?.tint ?? colors.surface;
  const borderColor = highlight?.text ?? colors.border;
  return (
    <AppPressable style={[styles.target, style]} {...pressableProps}>
      <View style={[styles.pill, isCircular && styles.circle, { backgroundColor, borderColor }]}>
        {children}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pill: {
    ...CORNERS.full,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: VISIBLE_SIZE,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
  },
  circle: { alignSelf: "center", width: VISIBLE_SIZE, paddingHorizontal: 0 },
});
