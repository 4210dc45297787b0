import { useLocalSearchParams } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useDeferredValue, type ReactElement } from "react";

import { NotFoundScreen } from "@/components/faults/not-found-screen";
import { ResultLimitDialog } from "@/components/faults/result-limit-dialog";
import { TestByline } from "@/components/profiles/test-byline";
import { NextTestSection } from "@/components/result/next-test-section";
import { OccupationSection } from "@/components/result/occupation-section";
import { ResultActions } from "@/components/result/result-actions";
import { ResultDetails } from "@/components/result/result-details";
import { ResultHero } from "@/components/result/result-hero";
import { ResultLayout } from "@/components/result/result-layout";
import { ScoreCard } from "@/components/result/score-card";
import { showToast } from "@/components/toasts/show-toast";
import { HeaderButton } from "@/components/ui/header-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenHeader } from "@/components/ui/screen-header";
import { getOccupations, getTestDefinition } from "@/lib/catalog";
import { formatDate } from "@/lib/domain/date-format";
import { findPreviousResult } from "@/lib/domain/history";
import { suggestNextTest } from "@/lib/domain/next-test";
import { supportsOccupationMatches } from "@/lib/domain/occupations";
import type { Result } from "@/lib/domain/records";
import { buildResultReport } from "@/lib/domain/result-report";
import { buildShareText } from "@/lib/domain/share-text";
import { useTestStart } from "@/lib/hooks/use-test-start";
import { goBack, goHome, switchToTestIntro } from "@/lib/navigation";
import { useServices } from "@/lib/services/services-context";
import { useActiveProfile, useProfileResults, useProgressList } from "@/lib/state/profile-hooks";
import { useWindowLayout } from "@/lib/theme/layout";

export default function ResultRoute(): ReactElement {
  const { resultId, source } = useLocalSearchParams<{ resultId: string; source?: string }>();
  const result = useProfileResults().find(({ id }) => id === resultId);
  return result ? (
    <ResultScreen result={result} isReadOnly={source !== "test"} />
  ) : (
    <NotFoundScreen subject="result" onGoHome={goHome} />
  );
}

function ResultScreen({
  result,
  isReadOnly,
}: {
  result: Result;
  isReadOnly: boolean;
}): ReactElement {
  const { sharing } = useServices();
  const { isCompact } = useWindowLayout();
  const profile = useActiveProfile();
  const previousResult = findPreviousResult(useProfileResults(), result);
  const progressList = useProgressList();
  const { startTest, isLimitDialogOpen, closeLimitDialog } = useTestStart(result.testId);
  // False in the first render, so that the first viewport does not wait for the content below it.
  const shouldRenderDetails = useDeferredValue(true, false);

  const definition = getTestDefinition(result.testId);
  const report = buildResultReport(definition, result);
  const nextTest = suggestNextTest(report, progressList);
  // In a compact window, the Home button is at the end of the scrolling content.
  const hasBackArrow = isReadOnly || isCompact;

  function shareResult(): void {
    sharing
      .shareText(buildShareText(report, profile.name, getOccupations()))
      .catch(() => showToast({ message: "Couldn't share — try again" }));
  }

  return (
    <ScreenContainer hue={definition.hue}>
      <ScreenHeader onBack={hasBackArrow ? goBack : undefined}>
        <TestByline
          title={definition.title}
          profile={profile}
          date={formatDate(result.completedAt)}
        />
        <HeaderButton icon={Share} label="Share as text" onPress={shareResult} />
      </ScreenHeader>
      <ResultLayout
        actions={
          !isReadOnly && (
            <ResultActions hue={definition.hue} onRetake={startTest} onGoHome={goHome} />
          )
        }
      >
        <ResultHero report={report} />
        <ScoreCard
          report={report}
          previousReport={previousResult && buildResultReport(definition, previousResult)}
        />
        {shouldRenderDetails && report.kind !== "incompatible" && (
          <ResultDetails report={report}>
            {supportsOccupationMatches(report) && (
              <OccupationSection report={report} occupations={getOccupations()} />
            )}
            {nextTest && <NextTestSection {...nextTest} onOpenTest={switchToTestIntro} />}
          </ResultDetails>
        )}
      </ResultLayout>
      {isLimitDialogOpen && <ResultLimitDialog onClose={closeLimitDialog} />}
    </ScreenContainer>
  );
}
