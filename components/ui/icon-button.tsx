import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";

type IconButtonProps = { icon: LucideIcon; label: string; onPress: () => void };

export function IconButton({ icon: Icon, label, onPress }: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon aria-hidden size={22} color={colors.textPrimary} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
