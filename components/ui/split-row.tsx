import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/layout";

/** Aligns two texts to opposite edges, and wraps the second if both do not fit on one line. */
export function SplitRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
});
