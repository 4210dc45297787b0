import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { applyAlpha } from "@/lib/theme/colors";
import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

type CardProps = ViewProps & {
  /** Adds a gradient and a border in this hue. */
  highlightHue?: HueName;
};

export function Card({ highlightHue, style, children, ...viewProps }: CardProps): ReactElement {
  const colors = useThemeColors();
  const highlight = highlightHue && colors.hues[highlightHue];
  const borderColor = highlight ? applyAlpha(highlight.graphic, 0.4) : colors.border;
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
      {...viewProps}
    >
      {highlight && (
        <LinearGradient
          colors={[highlight.tint, applyAlpha(highlight.graphic, 0)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.8, y: 0.7 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CORNERS.card,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    overflow: "hidden",
  },
});
