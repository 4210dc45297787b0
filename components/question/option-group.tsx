import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import type { Item } from "@/lib/domain/item-schema";
import type { AnswerMode } from "@/lib/domain/records";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { AnswerOption } from "./answer-option";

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
      {item.options.map((option) => (
        <AnswerOption
          key={option.value}
          option={option}
          itemType={item.type}
          hue={hue}
          isEmojiMode={isEmojiMode}
          isHorizontal={isHorizontal}
          isSelected={option.value === selectedValue}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  horizontal: { flexDirection: "row" },
  dense: { gap: SPACING.xxs },
});
