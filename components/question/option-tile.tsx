import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import { RadioTile } from "@/components/ui/radio-tile";
import { SelectionBadge } from "@/components/ui/selection-badge";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import type { OptionProps } from "./option-props";

type OptionTileProps = OptionProps & { emoji: string };

/** One of five options in emoji mode. */
export function OptionTile({ emoji, ...option }: OptionTileProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <RadioTile {...option} style={styles.tile}>
      <Emoji symbol={emoji} size={32} />
      <AppText
        variant="caption"
        tone={option.isSelected ? "primary" : "secondary"}
        isCentered
        style={isNarrow && styles.narrowCaption}
      >
        {option.label}
      </AppText>
      {option.isSelected && <SelectionBadge hue={option.hue} isOverlay />}
    </RadioTile>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
  narrowCaption: { fontSize: 11.5, lineHeight: 15 },
});
