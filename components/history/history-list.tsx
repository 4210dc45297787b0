import type { ReactElement } from "react";
import { SectionList, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import { groupResultsByMonth } from "@/lib/domain/history";
import type { TestId } from "@/lib/domain/identifiers";
import type { Result } from "@/lib/domain/records";
import { CONTENT_COLUMN, SPACING } from "@/lib/theme/layout";

import { HistoryRow, type ResultCallbacks } from "./history-row";

/** In viewport heights. Each mounted row holds gesture handlers, so the default of 21 is costly. */
const RENDER_WINDOW_SIZE = 3;

type HistoryListProps = ResultCallbacks & {
  results: Result[];
  getDefinition: (testId: TestId) => TestDefinition;
};

export function HistoryList({
  results,
  getDefinition,
  onOpen,
  onDelete,
}: HistoryListProps): ReactElement {
  return (
    <SectionList
      sections={groupResultsByMonth(results)}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => (
        <HistoryRow
          definition={getDefinition(item.testId)}
          result={item}
          onOpen={onOpen}
          onDelete={onDelete}
        />
      )}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="captionStrong" tone="secondary" style={styles.caption}>
          {section.month}
        </AppText>
      )}
      ListFooterComponent={
        <AppText variant="caption" tone="secondary" isCentered style={styles.caption}>
          Swipe a result left to delete it.
        </AppText>
      }
      stickySectionHeadersEnabled={false}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingBottom: SPACING.md },
  caption: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
