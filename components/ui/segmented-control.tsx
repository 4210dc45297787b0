import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS, MIN_TOUCH_SIZE, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import type { SelectionProps } from "./selection-props";
import { Tick } from "./tick";

type SegmentedControlProps<Value> = SelectionProps<Value> & { hue?: HueName };

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  hue = "violet",
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useThemeColors();
  const selectedColors = { backgroundColor: colors.surface, borderColor: colors.hues[hue].text };
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      <View
        role="tablist"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <AppPressable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && selectedColors]}>
                <View style={styles.tickSlot}>
                  {isSelected && <Tick color={colors.hues[hue].text} />}
                </View>
                <AppText variant="smallStrong" tone={isSelected ? hue : "secondary"}>
                  {option.label}
                </AppText>
                <View style={styles.tickSlot} />
              </View>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  track: {
    ...CORNERS.control,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: SPACING.xxs,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xxs },
  segment: {
    ...CORNERS.small,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
  },
  // Reserved on both sides of the label, so that selecting a segment moves nothing.
  tickSlot: { width: 18, paddingLeft: 2 },
});
