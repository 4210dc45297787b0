import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CONTENT_COLUMN, SPACING } from "@/lib/theme/layout";

/** The part of a screen that stays below the scrolling body. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
