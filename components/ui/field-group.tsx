import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/layout";

import { AppText, type TextTone } from "./app-text";

type FieldGroupProps = { label: string; tone?: TextTone; isDense?: boolean; children: ReactNode };

/** Content under a small label. */
export function FieldGroup({
  label,
  tone = "secondary",
  isDense,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View style={isDense ? styles.dense : styles.regular}>
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { gap: SPACING.xs },
  dense: { gap: SPACING.xxs },
});
