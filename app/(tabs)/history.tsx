import { useDeferredValue, useState, type ReactElement } from "react";

import { HistoryFilter } from "@/components/history/history-filter";
import { HistoryList } from "@/components/history/history-list";
import { TabScreen } from "@/components/profiles/tab-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { getTestDefinition, TEST_DEFINITIONS } from "@/lib/catalog";
import { TEST_IDS, type TestId } from "@/lib/domain/identifiers";
import { openProfilePicker, openResult, openTestIntro } from "@/lib/navigation";
import { useActiveProfile, useProfileResults } from "@/lib/state/profile-hooks";
import { useAppActions } from "@/lib/state/store-context";

export default function HistoryRoute(): ReactElement {
  const actions = useAppActions();
  const profile = useActiveProfile();
  // History stays mounted below a test, where its update must not delay the new result.
  const results = useDeferredValue(useProfileResults());
  const [filterTestId, setFilterTestId] = useState<TestId | null>(null);

  const hasResults = results.length > 0;
  const visibleResults = filterTestId
    ? results.filter(({ testId }) => testId === filterTestId)
    : results;
  const suggestedTest = getTestDefinition(filterTestId ?? TEST_IDS[0]);

  function deleteResult(resultId: string): void {
    // The filter disappears with the last result, so it must not stay applied.
    if (results.length === 1) {
      setFilterTestId(null);
    }
    actions.deleteResult(resultId);
  }

  return (
    <TabScreen title="History" profile={profile} onSwitchProfile={openProfilePicker}>
      {hasResults && (
        <HistoryFilter
          definitions={TEST_DEFINITIONS}
          testId={filterTestId}
          onChange={setFilterTestId}
        />
      )}
      {visibleResults.length > 0 ? (
        <HistoryList
          key={filterTestId}
          results={visibleResults}
          getDefinition={getTestDefinition}
          onOpen={openResult}
          onDelete={deleteResult}
        />
      ) : (
        <EmptyState
          title={
            filterTestId
              ? `No ${suggestedTest.title} results yet`
              : "No results yet — take your first test"
          }
          message={`${suggestedTest.title} takes about ${suggestedTest.estMinutes} minutes.`}
        >
          <Button
            label={`Start ${suggestedTest.title}`}
            onPress={() => openTestIntro(suggestedTest.id)}
          />
        </EmptyState>
      )}
    </TabScreen>
  );
}
