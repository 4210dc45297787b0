import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useThemeColors } from "@/lib/theme/theme-context";

export function Divider(): ReactElement {
  const colors = useThemeColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({ divider: { height: 1 } });
