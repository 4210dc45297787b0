import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Emoji } from "@/components/ui/emoji";
import { RadioTile } from "@/components/ui/radio-tile";
import { SelectionBadge } from "@/components/ui/selection-badge";
import { AVATARS } from "@/lib/domain/avatars";
import { BUTTON_HEIGHT, SPACING } from "@/lib/theme/layout";

/** Below this window width, six columns would be narrower than the minimum touch target. */
const SIX_COLUMN_MIN_WIDTH = 360;

type AvatarGridProps = { value: string; onChange: (avatar: string) => void };

export function AvatarGrid({ value, onChange }: AvatarGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const columnStyle = width < SIX_COLUMN_MIN_WIDTH ? styles.fourColumns : styles.sixColumns;
  return (
    <View role="radiogroup" aria-label="Avatar" style={styles.grid}>
      {AVATARS.map(({ emoji, label }) => (
        <View key={emoji} style={[styles.cell, columnStyle]}>
          <RadioTile
            label={label}
            hue="violet"
            isSelected={emoji === value}
            onPress={() => onChange(emoji)}
            style={styles.tile}
          >
            <Emoji symbol={emoji} size={26} />
            {emoji === value && <SelectionBadge hue="violet" isOverlay />}
          </RadioTile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xxs },
  cell: { flexGrow: 1, padding: SPACING.xxs },
  fourColumns: { width: "24%" },
  sixColumns: { width: "16%" },
  tile: { justifyContent: "center", height: BUTTON_HEIGHT },
});
