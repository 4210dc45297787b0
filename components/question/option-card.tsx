import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import { RadioTile } from "@/components/ui/radio-tile";
import { CORNERS, SPACING, useWindowLayout } from "@/lib/theme/layout";

import type { OptionProps } from "./option-props";
import { RadioIndicator } from "./radio-indicator";

type OptionCardProps = OptionProps & { letter: string | undefined; emoji: string };

/** One of two options in emoji mode. */
export function OptionCard({ letter, emoji, ...option }: OptionCardProps): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <RadioTile {...option} style={[styles.card, isCompact && styles.compact]}>
      <View style={styles.header}>
        <AppText variant="score" tone={option.hue}>
          {letter}
        </AppText>
        <RadioIndicator hue={option.hue} isSelected={option.isSelected} />
      </View>
      <Emoji symbol={emoji} size={isCompact ? 48 : 72} />
      <View style={styles.caption}>
        <AppText variant="smallStrong" isCentered>
          {option.label}
        </AppText>
      </View>
    </RadioTile>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.card, flex: 1, gap: SPACING.xxs, minHeight: 228, padding: SPACING.sm },
  compact: { minHeight: 204 },
  header: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-between",
    paddingLeft: SPACING.xxs,
  },
  caption: { flexGrow: 1, alignSelf: "stretch", justifyContent: "center" },
});
