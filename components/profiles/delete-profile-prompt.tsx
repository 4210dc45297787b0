import type { ReactElement } from "react";

import { Confirmation, type ConfirmationCallbacks } from "@/components/ui/confirmation";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { formatCount } from "@/lib/domain/text-format";

type DeleteProfilePromptProps = ConfirmationCallbacks & { resultCount: number };

export function DeleteProfilePrompt({
  resultCount,
  ...callbacks
}: DeleteProfilePromptProps): ReactElement {
  return (
    <DoubleTapGuard>
      <Confirmation
        message={`This removes the profile, its ${formatCount(resultCount, "result")} and any test in progress. It can't be undone.`}
        confirmLabel="Delete"
        {...callbacks}
      />
    </DoubleTapGuard>
  );
}
