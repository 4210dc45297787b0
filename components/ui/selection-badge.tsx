import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { EntranceView } from "./entrance-view";
import { Tick } from "./tick";

export const SELECTION_BADGE_SIZE = 22;

type SelectionBadgeProps = {
  hue: HueName;
  /** Positions the badge over the top right corner of its parent. */
  isOverlay?: boolean;
};

export function SelectionBadge({ hue, isOverlay }: SelectionBadgeProps): ReactElement {
  const colors = useThemeColors();
  return (
    <EntranceView
      entrance="selection"
      style={[
        styles.badge,
        isOverlay && styles.overlay,
        { backgroundColor: colors.hues[hue].text },
      ]}
    >
      <Tick color={colors.textInverse} />
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...CORNERS.full,
    width: SELECTION_BADGE_SIZE,
    height: SELECTION_BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  overlay: { position: "absolute", top: -8, right: -4 },
});
