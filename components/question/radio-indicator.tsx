import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SELECTION_BADGE_SIZE, SelectionBadge } from "@/components/ui/selection-badge";
import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

type RadioIndicatorProps = { hue: HueName; isSelected: boolean };

export function RadioIndicator({ hue, isSelected }: RadioIndicatorProps): ReactElement {
  const colors = useThemeColors();
  return isSelected ? (
    <SelectionBadge hue={hue} />
  ) : (
    <View style={[styles.ring, { borderColor: colors.outline }]} />
  );
}

const styles = StyleSheet.create({
  ring: {
    ...CORNERS.full,
    width: SELECTION_BADGE_SIZE,
    height: SELECTION_BADGE_SIZE,
    borderWidth: 1.5,
  },
});
