import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, CONTENT_COLUMN, CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import type { ToastContent } from "./show-toast";

export function ToastView({ message, action, onPress }: ToastContent): ReactElement {
  const colors = useThemeColors();
  const toastStyle = [
    styles.toast,
    { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
  ];
  const messageText = (
    <AppText role="alert" variant="smallStrong" style={styles.message}>
      {message}
    </AppText>
  );
  return (
    <View style={styles.column}>
      {onPress ? (
        <AppPressable aria-label={message} onPress={onPress} style={toastStyle}>
          {messageText}
          <View style={styles.action}>
            <RotateCcw aria-hidden size={20} color={colors.hues.violet.text} />
          </View>
        </AppPressable>
      ) : (
        <View style={toastStyle}>
          {messageText}
          {action && (
            <AppPressable onPress={action.onPress} style={styles.action}>
              <AppText variant="smallStrong" tone="violet">
                {action.label}
              </AppText>
            </AppPressable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  toast: {
    ...CORNERS.control,
    flexDirection: "row",
    alignItems: "center",
    minHeight: BUTTON_HEIGHT,
    borderWidth: 1,
  },
  message: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
  action: { justifyContent: "center", minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.md },
});
