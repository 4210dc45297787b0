import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Confirmation } from "@/components/ui/confirmation";
import { Dialog } from "@/components/ui/dialog";
import { isSessionOutdated } from "@/lib/domain/sessions";
import type { TestProgress } from "@/lib/domain/test-progress";

type IntroActionsProps = TestProgress & {
  /** Starts the test, or continues the session in progress. */
  onStart: () => void;
  onRestart: () => void;
  onViewResult: (resultId: string) => void;
};

export function IntroActions({
  definition,
  session,
  latestResult,
  onStart,
  onRestart,
  onViewResult,
}: IntroActionsProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { hue } = definition;
  const openDialog = (): void => setIsDialogOpen(true);
  const closeDialog = (): void => setIsDialogOpen(false);

  function confirmRestart(): void {
    closeDialog();
    onRestart();
  }

  if (!session) {
    return (
      <ButtonRow>
        {latestResult && (
          <Button
            label="View last result"
            variant="outlined"
            flexGrow={1}
            onPress={() => onViewResult(latestResult.id)}
          />
        )}
        <Button label="Start" tone={hue} flexGrow={8} onPress={onStart} />
      </ButtonRow>
    );
  }
  return (
    <>
      {isSessionOutdated(session, definition) ? (
        <Button label="Restart" tone={hue} onPress={openDialog} />
      ) : (
        <ButtonRow>
          <Button label="Restart" variant="outlined" flexGrow={1} onPress={openDialog} />
          <Button label="Continue" tone={hue} flexGrow={8} onPress={onStart} />
        </ButtonRow>
      )}
      {isDialogOpen && (
        <Dialog title="Restart this test?" onClose={closeDialog}>
          <Confirmation
            message="This removes your answers so far, and you begin again at question 1. Earlier results stay."
            confirmLabel="Restart test"
            onConfirm={confirmRestart}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
