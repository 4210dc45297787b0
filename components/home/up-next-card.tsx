import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PolarChart } from "@/components/charts/polar-chart";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { estimateMinutes } from "@/lib/domain/duration";
import type { TestId } from "@/lib/domain/identifiers";
import { findUpNext } from "@/lib/domain/next-test";
import { isSessionOutdated } from "@/lib/domain/sessions";
import { countAnswers, getCompletionRatio, type TestProgress } from "@/lib/domain/test-progress";
import { formatCount } from "@/lib/domain/text-format";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

const STAR_INNER_RADIUS = 26;

type UpNextCardProps = {
  progressList: TestProgress[];
  onOpenTest: (testId: TestId) => void;
  onContinueTest: (testId: TestId) => void;
  onOpenHistory: () => void;
};

type UpNextContent = {
  overline: string;
  title: string;
  caption: string;
  buttonLabel: string;
  onPress: () => void;
};

export function UpNextCard(props: UpNextCardProps): ReactElement {
  const { isNarrow, isSingleColumn } = useWindowLayout();
  const { progressList } = props;
  const { overline, title, caption, buttonLabel, onPress } = getContent(props);
  const completedCount = progressList.filter(({ latestResult }) => latestResult).length;
  const rays = progressList.map((progress) => ({
    hue: progress.definition.hue,
    // The square root makes the area of a ray, not its length, proportional to the progress.
    ratio: Math.sqrt(getCompletionRatio(progress)),
  }));
  return (
    <Card highlightHue="violet" style={!isSingleColumn && styles.row}>
      <View
        accessible
        role="img"
        aria-label={`${completedCount} of ${progressList.length} tests completed`}
      >
        <PolarChart
          rays={rays}
          size={isNarrow ? 116 : 144}
          innerRadius={STAR_INNER_RADIUS}
          isTinted
        >
          <AppText
            variant="counter"
            allowFontScaling={false}
            style={{ fontSize: isNarrow ? 11 : 13 }}
          >
            {completedCount}/{progressList.length}
          </AppText>
        </PolarChart>
      </View>
      <View style={[styles.content, !isSingleColumn && styles.rowContent]}>
        <View>
          <AppText variant="captionStrong" tone="violet">
            {overline}
          </AppText>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
        <Button label={buttonLabel} onPress={onPress} />
      </View>
    </Card>
  );
}

function getContent({
  progressList,
  onOpenTest,
  onContinueTest,
  onOpenHistory,
}: UpNextCardProps): UpNextContent {
  const upNext = findUpNext(progressList);
  if (!upNext) {
    return {
      overline: "Your star is full",
      title: "All seven done",
      caption: "Look for what your results have in common.",
      buttonLabel: "See results",
      onPress: onOpenHistory,
    };
  }
  const { definition, session } = upNext;
  const remainingCount = definition.items.length - countAnswers(session, definition);
  const duration = `About ${formatCount(Math.max(1, estimateMinutes(remainingCount)), "minute")}`;
  const content = {
    overline: "Up next",
    title: definition.title,
    onPress: () => onOpenTest(definition.id),
  };
  if (!session) {
    return { ...content, caption: duration, buttonLabel: "Start" };
  }
  if (isSessionOutdated(session, definition)) {
    return { ...content, caption: "Updated since you started", buttonLabel: "Open" };
  }
  return {
    ...content,
    caption: `${duration} left`,
    buttonLabel: "Continue",
    onPress: () => onContinueTest(definition.id),
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.sm },
  content: { gap: SPACING.sm },
  rowContent: { flex: 1 },
});
