import { useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, type ScrollView } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { EntranceView } from "@/components/ui/entrance-view";
import { ScreenBody } from "@/components/ui/screen-body";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { AnswerPreview } from "./answer-preview";
import { OptionGroup, type OptionGroupProps } from "./option-group";

type QuestionBodyProps = OptionGroupProps & {
  itemNumber: number;
  /** The direction of the last navigation, which the slide animation follows. */
  direction: "forward" | "backward";
};

export function QuestionBody({
  itemNumber,
  direction,
  ...optionGroupProps
}: QuestionBodyProps): ReactElement {
  const { item, hue, answerMode, selectedValue } = optionGroupProps;
  const { isCompact, isSingleColumn } = useWindowLayout();
  const bodyRef = useRef<ScrollView>(null);
  const hasPreview =
    answerMode === "emoji" && item.type === "likert5" && !isCompact && !isSingleColumn;

  useEffect(() => {
    bodyRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(`Question ${itemNumber}. ${item.text}`);
  }, [item.text, itemNumber]);

  return (
    <ScreenBody ref={bodyRef} gap={0}>
      <EntranceView
        key={item.id}
        entrance={direction === "forward" ? "nextItem" : "previousItem"}
        style={styles.question}
      >
        <AppText variant={isCompact ? "captionStrong" : "smallStrong"} tone={hue}>
          {item.prompt}
        </AppText>
        <AppText role="heading" variant={isCompact ? "heading" : "title"}>
          {item.text}
        </AppText>
      </EntranceView>
      {hasPreview && (
        <AnswerPreview
          option={item.options.find(({ value }) => value === selectedValue)}
          hue={hue}
        />
      )}
      <OptionGroup {...optionGroupProps} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  question: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
  },
});
