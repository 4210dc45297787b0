import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppText } from "./app-text";
import { MediaRow } from "./media-row";

type NoticeProps = { message: string };

export function Notice({ message }: NoticeProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.surfaceRaised }]}>
      <MediaRow leading={<Info aria-hidden size={18} color={colors.textSecondary} />}>
        <AppText variant="caption" tone="secondary">
          {message}
        </AppText>
      </MediaRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...CORNERS.control, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
