import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppText } from "./app-text";

type DialogProps = { title: string; onClose: () => void; children: ReactNode };

/** Visible for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              marginTop: insets.top + SPACING.md,
              marginBottom: insets.bottom + SPACING.md,
            },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.md },
  panel: {
    ...CORNERS.dialog,
    flexShrink: 1,
    width: "100%",
    maxWidth: 400,
    borderWidth: 1,
    overflow: "hidden",
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
