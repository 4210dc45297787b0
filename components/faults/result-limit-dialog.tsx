import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { MAX_RESULT_COUNT } from "@/lib/domain/limits";

type ResultLimitDialogProps = { onClose: () => void };

export function ResultLimitDialog({ onClose }: ResultLimitDialogProps): ReactElement {
  return (
    <Dialog title="No room for another result" onClose={onClose}>
      <AppText tone="secondary">
        This phone can hold {MAX_RESULT_COUNT.toLocaleString("en-US")} results, counting tests in
        progress. Delete an old result in History, then try again.
      </AppText>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
}
