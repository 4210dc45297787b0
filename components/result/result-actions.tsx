import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import type { HueName } from "@/lib/domain/identifiers";

type ResultActionsProps = { hue: HueName; onRetake: () => void; onGoHome: () => void };

export function ResultActions({ hue, onRetake, onGoHome }: ResultActionsProps): ReactElement {
  return (
    <DoubleTapGuard>
      <ButtonRow>
        <Button label="Retake" variant="outlined" flexGrow={1} onPress={onRetake} />
        <Button label="Home" tone={hue} flexGrow={1} onPress={onGoHome} />
      </ButtonRow>
    </DoubleTapGuard>
  );
}
