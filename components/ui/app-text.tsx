import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import type { ThemeColors } from "@/lib/theme/colors";
import { useThemeColors } from "@/lib/theme/theme-context";
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "@/lib/theme/typography";

export type TextTone = "primary" | "secondary" | "inverse" | "destructive" | HueName;

type AppTextProps = TextProps & { variant?: TextVariant; tone?: TextTone; isCentered?: boolean };

export function AppText({
  variant = "small",
  tone = "primary",
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getToneColor(useThemeColors(), tone);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[styles.base, styles[variant], isCentered && styles.centered, { color }, style]}
      {...textProps}
    />
  );
}

export function getToneColor(colors: ThemeColors, tone: TextTone): string {
  switch (tone) {
    case "primary":
      return colors.textPrimary;
    case "secondary":
      return colors.textSecondary;
    case "inverse":
      return colors.textInverse;
    case "destructive":
      return colors.destructive;
    default:
      return colors.hues[tone].text;
  }
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
