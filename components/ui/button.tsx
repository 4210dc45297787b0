import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { BUTTON_HEIGHT, CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";
import { AppText, getToneColor } from "./app-text";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: "filled" | "outlined";
  /** The fill color of a filled button, or the text color of an outlined one. */
  tone?: HueName | "destructive";
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** The button's share of the free width in a `ButtonRow`. */
  flexGrow?: number;
};

export function Button({
  label,
  onPress,
  variant = "filled",
  tone,
  icon: Icon,
  isDisabled,
  flexGrow,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const isFilled = variant === "filled";
  const backgroundColor = isFilled ? getToneColor(colors, tone ?? "violet") : colors.surface;
  const borderColor = isFilled ? backgroundColor : colors.border;
  const textTone = isFilled ? "inverse" : (tone ?? "primary");
  return (
    <AppPressable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor, borderColor, flexGrow }]}
    >
      {Icon && <Icon aria-hidden size={20} color={getToneColor(colors, textTone)} />}
      <AppText variant="label" tone={textTone} isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CORNERS.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: BUTTON_HEIGHT,
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
  },
});
