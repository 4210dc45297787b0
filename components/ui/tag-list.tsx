import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppText } from "./app-text";
import { Emoji } from "./emoji";

/** A tag without `hue` is neutral. */
type Tag = { label: string; hue?: HueName; emoji?: string };

type TagListProps = { tags: Tag[]; isCentered?: boolean };

export function TagList({ tags, isCentered }: TagListProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.list, isCentered && styles.centered]}>
      {tags.map(({ label, hue, emoji }) => (
        <View
          key={label}
          style={[
            styles.tag,
            { backgroundColor: hue ? colors.hues[hue].tint : colors.surfaceRaised },
          ]}
        >
          {emoji !== undefined && <Emoji symbol={emoji} size={13} />}
          <AppText variant="captionStrong" tone={hue ?? "secondary"}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, maxWidth: "100%" },
  centered: { justifyContent: "center" },
  tag: {
    ...CORNERS.card,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
  },
});
