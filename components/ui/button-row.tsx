import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/layout";

/** Lays buttons out side by side, and stacks them if their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
