import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenContainer } from "@/components/ui/screen-container";

const MESSAGES = {
  page: "The link may be old or mistyped. Your results are safe.",
  test: "The link may be old or mistyped. Pick a test from the list.",
  result: "It may have been deleted, or it belongs to another profile.",
  profile: "It may have been deleted from this phone.",
};

type NotFoundScreenProps = { subject: keyof typeof MESSAGES; onGoHome: () => void };

export function NotFoundScreen({ subject, onGoHome }: NotFoundScreenProps): ReactElement {
  return (
    <ScreenContainer>
      <EmptyState title={`We can't find this ${subject}`} message={MESSAGES[subject]}>
        <Button label="Go to Home" onPress={onGoHome} />
      </EmptyState>
    </ScreenContainer>
  );
}
