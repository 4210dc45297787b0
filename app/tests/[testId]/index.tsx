import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/faults/not-found-screen";
import { ResultLimitDialog } from "@/components/faults/result-limit-dialog";
import { IntroActions } from "@/components/intro/intro-actions";
import { IntroDisclaimer } from "@/components/intro/intro-disclaimer";
import { SessionStatus } from "@/components/intro/session-status";
import { TestOverview } from "@/components/intro/test-overview";
import { ProfileChip } from "@/components/profiles/profile-chip";
import { ANSWER_MODE_OPTIONS } from "@/components/settings/answer-mode-options";
import { ScreenBody } from "@/components/ui/screen-body";
import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { TestProgress } from "@/lib/domain/test-progress";
import { useTestStart } from "@/lib/hooks/use-test-start";
import { goBack, goHome, openProfilePicker, openResult } from "@/lib/navigation";
import { useActiveProfile, useTestProgress } from "@/lib/state/profile-hooks";
import { selectAnswerMode } from "@/lib/state/selectors";
import { useAppActions, useAppState } from "@/lib/state/store-context";

export default function TestIntroRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const progress = useTestProgress(testId);
  return progress ? (
    <TestIntroScreen progress={progress} />
  ) : (
    <NotFoundScreen subject="test" onGoHome={goHome} />
  );
}

function TestIntroScreen({ progress }: { progress: TestProgress }): ReactElement {
  const { definition, session } = progress;
  const actions = useAppActions();
  const profile = useActiveProfile();
  const answerMode = useAppState(selectAnswerMode);
  const { startTest, isLimitDialogOpen, closeLimitDialog } = useTestStart(definition.id);

  function restartTest(): void {
    actions.restartSession(definition.id);
    startTest();
  }

  return (
    <ScreenContainer hue={definition.hue}>
      <ScreenHeader onBack={goBack}>
        <ProfileChip profile={profile} onPress={openProfilePicker} />
      </ScreenHeader>
      <ScreenBody>
        <TestOverview definition={definition}>
          {session && <SessionStatus definition={definition} session={session} />}
        </TestOverview>
        <SegmentedControl
          label="Answer with"
          options={ANSWER_MODE_OPTIONS}
          value={answerMode}
          hue={definition.hue}
          onChange={actions.switchAnswerMode}
        />
        <IntroDisclaimer />
      </ScreenBody>
      <ScreenFooter>
        <IntroActions
          {...progress}
          onStart={startTest}
          onRestart={restartTest}
          onViewResult={openResult}
        />
      </ScreenFooter>
      {isLimitDialogOpen && <ResultLimitDialog onClose={closeLimitDialog} />}
    </ScreenContainer>
  );
}
