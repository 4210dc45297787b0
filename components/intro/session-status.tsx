import type { ReactElement } from "react";

import { CalloutCard } from "@/components/ui/callout-card";
import { FieldGroup } from "@/components/ui/field-group";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { Session } from "@/lib/domain/records";
import { isSessionOutdated } from "@/lib/domain/sessions";
import { countAnswers, getAnsweredRatio } from "@/lib/domain/test-progress";

type SessionStatusProps = { definition: TestDefinition; session: Session };

export function SessionStatus({ definition, session }: SessionStatusProps): ReactElement {
  const { hue, items } = definition;
  if (isSessionOutdated(session, definition)) {
    return (
      <CalloutCard
        hue={hue}
        title="This test was updated"
        message="Its questions changed after you started. Restart to take the new version."
      />
    );
  }
  const answerCount = countAnswers(session, definition);
  return (
    <FieldGroup isDense label={`${answerCount} of ${items.length} answered`}>
      <ProgressBar ratio={getAnsweredRatio(session, definition)} hue={hue} />
    </FieldGroup>
  );
}
