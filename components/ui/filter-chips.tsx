import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { SPACING } from "@/lib/theme/layout";

import { AppText } from "./app-text";
import { Emoji } from "./emoji";
import { Pill } from "./pill";
import type { SelectionProps } from "./selection-props";

type FilterChipsProps<Value> = SelectionProps<Value> & { hue?: HueName };

/** Scrolls horizontally, and extends into the screen gutter on both sides. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  hue = "violet",
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="tablist" aria-label={label} style={styles.row}>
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
  row: { flexDirection: "row", gap: 6, paddingHorizontal: SPACING.md },
});
