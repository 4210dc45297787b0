import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, CONTENT_COLUMN, CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { MediaRow } from "@/components/ui/media-row";

import type { ToastContent } from "./show-toast";

/** Its buttons are not `cancelable`: the toast library claims any touch that moves by 2 points. */
export function ToastView({ message, action, onPress }: ToastContent): ReactElement {
  const colors = useThemeColors();
  const messageText = (
    <AppText role="alert" variant="smallStrong">
      {message}
    </AppText>
  );
  return (
    <View style={styles.column}>
      <View
        style={[
          styles.toast,
          { backgroundColor: colors.surfaceRaised, borderColor: colors.outline },
        ]}
      >
        {onPress ? (
          <AppPressable
            aria-label={message}
            cancelable={false}
            onPress={onPress}
            style={[styles.cell, styles.message]}
          >
            <MediaRow leading={<RotateCcw aria-hidden size={20} color={colors.destructive} />}>
              {messageText}
            </MediaRow>
          </AppPressable>
        ) : (
          <View style={[styles.cell, styles.message]}>{messageText}</View>
        )}
        {action && (
          <AppPressable cancelable={false} onPress={action.onPress} style={styles.cell}>
            <AppText variant="smallStrong" tone="violet">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN,
  toast: { ...CORNERS.control, flexDirection: "row", borderWidth: 1 },
  cell: {
    justifyContent: "center",
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
