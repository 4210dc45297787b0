import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/layout";

type MediaRowProps = {
  leading?: ReactNode;
  trailing?: ReactNode;
  isTopAligned?: boolean;
  children: ReactNode;
};

/** A column of text that takes the width left between `leading` and `trailing`. */
export function MediaRow({
  leading,
  trailing,
  isTopAligned,
  children,
}: MediaRowProps): ReactElement {
  return (
    <View style={[styles.row, isTopAligned && styles.topAligned]}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  topAligned: { alignItems: "flex-start" },
  content: { flex: 1, gap: 2 },
});
