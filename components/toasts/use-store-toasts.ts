import { useEffect } from "react";

import { showToast } from "./show-toast";

type StoreToastOptions = {
  writeFailureCount: number;
  deletedResultId: string | undefined;
  onRetryWrites: () => void;
  onUndoDelete: () => void;
};

/** Shows a toast for a failed write or a deleted result, and hides it once that state is over. */
export function useStoreToasts({
  writeFailureCount,
  deletedResultId,
  onRetryWrites,
  onUndoDelete,
}: StoreToastOptions): void {
  useEffect(() => {
    if (writeFailureCount > 0) {
      // At the bottom, this toast would cover the answer options.
      return showToast({
        message: "Couldn't save — try again",
        position: "top",
        onPress: onRetryWrites,
      });
    }
  }, [writeFailureCount, onRetryWrites]);

  useEffect(() => {
    if (deletedResultId) {
      return showToast({
        message: "Result deleted",
        action: { label: "Undo", onPress: onUndoDelete },
      });
    }
  }, [deletedResultId, onUndoDelete]);
}
