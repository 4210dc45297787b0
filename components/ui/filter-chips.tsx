import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { AppText } from "./app-text";
import { Emoji } from "./emoji";
import { Pill } from "./pill";
import type { SelectionProps } from "./selection-props";

type FilterChipsProps<Value> = SelectionProps<Value> & { hue?: HueName };

/** Scrolls horizontally from one screen edge to the other. In a wide window, the chips wrap. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  hue = "violet",
}: FilterChipsProps<Value>): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <ScrollView
      horizontal={!isWide}
      scrollEnabled={!isWide}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="tablist" aria-label={label} style={[styles.row, isWide && styles.wrapped]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pill
              key={option.label}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              highlightHue={isSelected ? hue : undefined}
              onPress={() => onChange(option.value)}
            >
              {option.emoji !== undefined && <Emoji symbol={option.emoji} size={14} />}
              <AppText variant="captionStrong" tone={isSelected ? hue : "primary"}>
                {option.label}
              </AppText>
            </Pill>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  wrapped: { flexWrap: "wrap", rowGap: 0 },
  row: { flexDirection: "row", columnGap: 6, paddingHorizontal: SPACING.md },
});
