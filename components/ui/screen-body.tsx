import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { CONTENT_COLUMN, SPACING } from "@/lib/theme/layout";

type ScreenBodyProps = { gap?: number; ref?: Ref<ScrollView>; children: ReactNode };

/** The scrolling part of a screen. Its content is at least as tall as the available space. */
export function ScreenBody({ gap = SPACING.sm, ref, children }: ScreenBodyProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: SPACING.md },
});
