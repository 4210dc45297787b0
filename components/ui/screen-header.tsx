import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from "@/lib/theme/layout";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

type ScreenHeaderProps = { title?: string; onBack?: () => void; children?: ReactNode };

/** `children` take the remaining width and are aligned to the right. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.backButton}>
          <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        </View>
      )}
      {title !== undefined && (
        <AppText role="heading" variant={onBack ? "heading" : "title"} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.xs,
  },
  backButton: { marginLeft: -SPACING.sm },
  title: { marginRight: SPACING.md },
  trailing: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xxs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
