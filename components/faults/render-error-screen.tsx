import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenContainer } from "@/components/ui/screen-container";

type RenderErrorScreenProps = { onRestart: () => void };

export function RenderErrorScreen({ onRestart }: RenderErrorScreenProps): ReactElement {
  return (
    <ScreenContainer>
      <EmptyState
        title="Something went wrong"
        message="This screen couldn't be shown. Your saved answers and results are still on this phone."
      >
        <Button label="Restart the app" onPress={onRestart} />
      </EmptyState>
    </ScreenContainer>
  );
}
