import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

/** What a swipe uncovers behind a History row. */
export function DeleteUnderlay(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={[styles.underlay, { backgroundColor: colors.destructive }]}>
      <View style={styles.label}>
        <Trash size={22} color={colors.textInverse} />
        <AppText variant="captionStrong" tone="inverse">
          Delete
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { ...CORNERS.card, flex: 1, alignItems: "flex-end", justifyContent: "center" },
  label: { alignItems: "center", paddingHorizontal: SPACING.xl },
});
