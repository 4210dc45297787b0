import { Redirect, useLocalSearchParams } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import { useState, type ReactElement } from "react";

import { NotFoundScreen } from "@/components/faults/not-found-screen";
import { TestByline } from "@/components/profiles/test-byline";
import { AnswerModeButton } from "@/components/question/answer-mode-button";
import { QuestionBody } from "@/components/question/question-body";
import { QuestionProgress } from "@/components/question/question-progress";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { HeaderButton } from "@/components/ui/header-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { Session } from "@/lib/domain/records";
import { isSessionOutdated } from "@/lib/domain/sessions";
import { useQuestionNavigation } from "@/lib/hooks/use-question-navigation";
import { goHome, replaceWithNewResult } from "@/lib/navigation";
import { useServices } from "@/lib/services/services-context";
import { useActiveProfile, useTestProgress } from "@/lib/state/profile-hooks";
import { selectAnswerMode } from "@/lib/state/selectors";
import { useAppActions, useAppState } from "@/lib/state/store-context";

export default function QuestionRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const actions = useAppActions();
  const { haptics } = useServices();
  const progress = useTestProgress(testId);
  // Keeps the last question on screen during the transition to the result.
  const [completedSession, setCompletedSession] = useState<Session>();

  function finishTest(session: Session): void {
    const resultId = actions.completeSession(session.testId);
    if (resultId) {
      setCompletedSession(session);
      haptics.playSuccess();
      replaceWithNewResult(resultId);
    }
  }

  if (!progress) {
    return <NotFoundScreen subject="test" onGoHome={goHome} />;
  }
  const session = completedSession ?? progress.session;
  if (!session || isSessionOutdated(session, progress.definition)) {
    return <Redirect href={`/tests/${testId}`} />;
  }
  return (
    <QuestionScreen
      definition={progress.definition}
      session={session}
      onFinish={() => finishTest(session)}
    />
  );
}

type QuestionScreenProps = { definition: TestDefinition; session: Session; onFinish: () => void };

function QuestionScreen({ definition, session, onFinish }: QuestionScreenProps): ReactElement {
  const actions = useAppActions();
  const profile = useActiveProfile();
  const answerMode = useAppState(selectAnswerMode);
  const shouldAutoAdvance = useAppState((state) => state.data.settings.autoAdvance);
  const { hue, title, items } = definition;
  const { currentIndex, answers } = session;
  const { item, direction, selectOption, goToNextItem, goToPreviousItem, pauseTest } =
    useQuestionNavigation({ definition, currentIndex, shouldAutoAdvance, onFinish });
  const selectedValue = answers[item.id];

  return (
    <ScreenContainer hue={hue}>
      <ScreenHeader>
        <TestByline title={title} profile={profile} />
        <AnswerModeButton answerMode={answerMode} onChange={actions.switchAnswerMode} />
        <HeaderButton icon={Pause} label="Pause" onPress={pauseTest} />
      </ScreenHeader>
      <QuestionProgress itemNumber={currentIndex + 1} itemCount={items.length} hue={hue} />
      <QuestionBody
        item={item}
        itemNumber={currentIndex + 1}
        direction={direction}
        hue={hue}
        answerMode={answerMode}
        selectedValue={selectedValue}
        onSelect={selectOption}
      />
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Back"
            variant="outlined"
            flexGrow={1}
            isDisabled={currentIndex === 0}
            onPress={goToPreviousItem}
          />
          <Button
            label="Next"
            tone={hue}
            flexGrow={8}
            isDisabled={selectedValue === undefined}
            onPress={goToNextItem}
          />
        </ButtonRow>
      </ScreenFooter>
    </ScreenContainer>
  );
}
