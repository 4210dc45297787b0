import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import { EntranceView } from "@/components/ui/entrance-view";
import type { HueName } from "@/lib/domain/identifiers";
import type { ItemOption } from "@/lib/domain/item-schema";
import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

const EMOJI_SIZE = 84;

type AnswerPreviewProps = { option: ItemOption | undefined; hue: HueName };

/** The selected emoji, enlarged. Its height is fixed, so that selecting an option moves nothing. */
export function AnswerPreview({ option, hue }: AnswerPreviewProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.preview}>
      {option ? (
        <EntranceView key={option.value} entrance="selection" style={styles.content}>
          <Emoji symbol={option.emoji} size={EMOJI_SIZE} />
          <AppText variant="heading" tone={hue}>
            {option.label}
          </AppText>
        </EntranceView>
      ) : (
        <View style={styles.content}>
          <View style={[styles.placeholder, { borderColor: colors.outline }]} />
          <AppText tone="secondary">Pick one below</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 172 },
  content: { alignItems: "center", gap: SPACING.xxs },
  placeholder: {
    ...CORNERS.full,
    width: EMOJI_SIZE,
    height: EMOJI_SIZE,
    marginVertical: SPACING.sm,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
