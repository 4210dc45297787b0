import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import type { Item, ItemOption } from "@/lib/domain/item-schema";
import type { AnswerMode } from "@/lib/domain/records";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { OptionCard } from "./option-card";
import { OptionRow } from "./option-row";
import { OptionTile } from "./option-tile";

const CHOICE_LETTERS = ["A", "B"];

export type OptionGroupProps = {
  item: Item;
  hue: HueName;
  answerMode: AnswerMode;
  selectedValue: number | undefined;
  onSelect: (value: number) => void;
};

export function OptionGroup({
  item,
  hue,
  answerMode,
  selectedValue,
  onSelect,
}: OptionGroupProps): ReactElement {
  const { isCompact, isSingleColumn } = useWindowLayout();
  const isEmojiMode = answerMode === "emoji";
  const isHorizontal = isEmojiMode && !isSingleColumn;
  const isLikert = item.type === "likert5";

  function renderOption({ label, emoji, value }: ItemOption, index: number): ReactElement {
    const option = {
      label,
      hue,
      isSelected: value === selectedValue,
      onPress: () => onSelect(value),
    };
    const letter = item.type === "forced2" ? CHOICE_LETTERS[index] : undefined;
    if (!isHorizontal) {
      return (
        <OptionRow
          key={value}
          {...option}
          letter={letter}
          emoji={isEmojiMode ? emoji : undefined}
          isTall={!isLikert}
        />
      );
    }
    return isLikert ? (
      <OptionTile key={value} {...option} emoji={emoji} />
    ) : (
      <OptionCard key={value} {...option} letter={letter} emoji={emoji} />
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={item.prompt}
      style={[
        styles.group,
        isHorizontal && styles.horizontal,
        isLikert && (isCompact || isHorizontal) && styles.dense,
      ]}
    >
      {item.options.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  horizontal: { flexDirection: "row" },
  dense: { gap: SPACING.xxs },
});
