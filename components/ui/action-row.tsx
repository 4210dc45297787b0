import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";
import { AppText, getToneColor } from "./app-text";
import { MediaRow } from "./media-row";

type ActionRowProps = {
  icon: LucideIcon;
  trailingIcon?: LucideIcon;
  label: string;
  description?: string;
  tone?: "primary" | "destructive";
  onPress: () => void;
};

/** A pressable row of a `Card`. */
export function ActionRow({
  icon: Icon,
  trailingIcon: TrailingIcon,
  label,
  description,
  tone = "primary",
  onPress,
}: ActionRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      <MediaRow
        leading={<Icon aria-hidden size={22} color={getToneColor(colors, tone)} />}
        trailing={
          TrailingIcon && <TrailingIcon aria-hidden size={20} color={colors.textSecondary} />
        }
      >
        <AppText variant="smallStrong" tone={tone}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </MediaRow>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target into the card's gap.
  row: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
