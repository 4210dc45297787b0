import { useState } from "react";

import type { TestId } from "@/lib/domain/identifiers";
import { replaceWithQuestion } from "@/lib/navigation";
import { useAppActions } from "@/lib/state/store-context";

type TestStart = {
  /** Opens the questions of the session in progress or a new one, unless the result limit is reached. */
  startTest: () => void;
  isLimitDialogOpen: boolean;
  closeLimitDialog: () => void;
};

export function useTestStart(testId: TestId): TestStart {
  const actions = useAppActions();
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  function startTest(): void {
    if (actions.ensureSession(testId)) {
      replaceWithQuestion(testId);
    } else {
      setIsLimitDialogOpen(true);
    }
  }

  return { startTest, isLimitDialogOpen, closeLimitDialog: () => setIsLimitDialogOpen(false) };
}
