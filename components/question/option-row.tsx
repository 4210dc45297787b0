import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import { RadioTile } from "@/components/ui/radio-tile";
import { MIN_TOUCH_SIZE, SPACING, useWindowLayout } from "@/lib/theme/layout";

import type { OptionProps } from "./option-props";
import { RadioIndicator } from "./radio-indicator";

type OptionRowProps = OptionProps & {
  letter: string | undefined;
  emoji: string | undefined;
  /** Reserves room for a label of several lines, so that the row keeps its position between items. */
  isTall: boolean;
};

export function OptionRow({ letter, emoji, isTall, ...option }: OptionRowProps): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <RadioTile {...option} style={[styles.row, isCompact && styles.compact, isTall && styles.tall]}>
      {emoji !== undefined && <Emoji symbol={emoji} size={32} />}
      {emoji === undefined && letter !== undefined && (
        <AppText variant="score" tone={option.hue}>
          {letter}
        </AppText>
      )}
      <AppText variant="body" style={styles.label}>
        {option.label}
      </AppText>
      <RadioIndicator hue={option.hue} isSelected={option.isSelected} />
    </RadioTile>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // On a short screen, taller rows would push the fifth option out of view and bias the answers.
  compact: { minHeight: MIN_TOUCH_SIZE },
  tall: { minHeight: 90 },
  label: { flex: 1 },
});
