import { useEffect, useRef } from "react";

import { showToast, TOAST_DURATION_MS, type ToastContent } from "./show-toast";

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
  const undoActionRef = useRef<ToastContent["action"]>(undefined);

  useEffect(() => {
    if (!deletedResultId) {
      return;
    }
    const clearUndoAction = (): void => (undoActionRef.current = undefined);
    undoActionRef.current = { label: "Undo", onPress: onUndoDelete };
    const hideToast = showToast({ message: "Result deleted", action: undoActionRef.current });
    const timeout = setTimeout(clearUndoAction, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      clearUndoAction();
      hideToast();
    };
  }, [deletedResultId, onUndoDelete]);

  useEffect(() => {
    if (writeFailureCount === 0) {
      return;
    }
    return showToast({
      message: "Couldn't save — try again",
      // At the bottom, this toast would cover the answer options.
      position: "top",
      onPress: onRetryWrites,
      // Only one toast shows at a time, so this one takes over an Undo that has not expired.
      action: undoActionRef.current,
    });
  }, [writeFailureCount, onRetryWrites]);
}
