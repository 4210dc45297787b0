import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/charts/app-mark";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { AppText } from "./app-text";
import { ScreenBody } from "./screen-body";

type EmptyStateProps = { title: string; message: string; children: ReactNode };

/** Fills the body of a screen that has nothing to show. `children` are its actions. */
export function EmptyState({ title, message, children }: EmptyStateProps): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <ScreenBody>
      <View style={styles.content}>
        <AppMark size={isCompact ? 120 : 176} fillRatio={0.42} />
        <AppText role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    width: "100%",
    maxWidth: 300,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
