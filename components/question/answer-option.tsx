import type { ReactElement } from "react";

import type { HueName } from "@/lib/domain/identifiers";
import type { Item, ItemOption } from "@/lib/domain/item-schema";

import { OptionCard } from "./option-card";
import { OptionRow } from "./option-row";
import { OptionTile } from "./option-tile";

const LETTERS_BY_VALUE: Record<number, string> = { 1: "A", 2: "B" };

type AnswerOptionProps = {
  option: ItemOption;
  itemType: Item["type"];
  hue: HueName;
  isEmojiMode: boolean;
  /** The options of the item are side by side. */
  isHorizontal: boolean;
  isSelected: boolean;
  onSelect: (value: number) => void;
};

export function AnswerOption({
  option: { label, emoji, value },
  itemType,
  hue,
  isEmojiMode,
  isHorizontal,
  isSelected,
  onSelect,
}: AnswerOptionProps): ReactElement {
  const optionProps = { label, hue, isSelected, onPress: () => onSelect(value) };
  const letter = itemType === "forced2" ? LETTERS_BY_VALUE[value] : undefined;
  const isLikert = itemType === "likert5";
  if (!isHorizontal) {
    return (
      <OptionRow
        {...optionProps}
        letter={letter}
        emoji={isEmojiMode ? emoji : undefined}
        isTall={!isLikert}
      />
    );
  }
  return isLikert ? (
    <OptionTile {...optionProps} emoji={emoji} />
  ) : (
    <OptionCard {...optionProps} letter={letter} emoji={emoji} />
  );
}
