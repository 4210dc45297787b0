import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";

type RadioTileProps = {
  label: string;
  hue: HueName;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The surface and the semantics of one radio. Screen readers announce `label`, not `children`. */
export function RadioTile({
  label,
  hue,
  isSelected,
  onPress,
  style,
  children,
}: RadioTileProps): ReactElement {
  const colors = useThemeColors();
  const backgroundColor = isSelected ? colors.hues[hue].tint : colors.surface;
  const borderColor = isSelected ? colors.hues[hue].text : colors.border;
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, borderColor }, style]}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { ...CORNERS.control, alignItems: "center", borderWidth: 1 },
});
