import { useEffect, useLayoutEffect, useRef, useState } from "react";

import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { Item } from "@/lib/domain/item-schema";
import { requireValue } from "@/lib/domain/require-value";
import { goHome } from "@/lib/navigation";
import { useServices } from "@/lib/services/services-context";
import { useAppActions } from "@/lib/state/store-context";
import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/theme/motion";

const AUTO_ADVANCE_DELAY_MS = 250;

type QuestionNavigationOptions = {
  definition: TestDefinition;
  currentIndex: number;
  shouldAutoAdvance: boolean;
  onFinish: () => void;
};

type QuestionNavigation = {
  item: Item;
  direction: "forward" | "backward";
  selectOption: (value: number) => void;
  goToNextItem: () => void;
  goToPreviousItem: () => void;
  pauseTest: () => void;
};

export function useQuestionNavigation({
  definition,
  currentIndex,
  shouldAutoAdvance,
  onFinish,
}: QuestionNavigationOptions): QuestionNavigation {
  const actions = useAppActions();
  const { haptics } = useServices();
  const [direction, setDirection] = useState<QuestionNavigation["direction"]>("forward");
  const autoAdvanceTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastAdvanceTimeRef = useRef(-Infinity);
  const lastIndex = definition.items.length - 1;

  // `selectOption` reads the index from a ref, so that a new item does not re-render every option.
  const currentIndexRef = useRef(currentIndex);
  useLayoutEffect(() => {
    currentIndexRef.current = currentIndex;
  }, [currentIndex]);

  useEffect(() => () => clearTimeout(autoAdvanceTimeoutRef.current), []);

  function cancelAutoAdvance(): void {
    clearTimeout(autoAdvanceTimeoutRef.current);
  }

  function advanceIndex(): void {
    lastAdvanceTimeRef.current = performance.now();
    setDirection("forward");
    actions.setCurrentIndex(definition.id, currentIndexRef.current + 1);
  }

  function goToNextItem(): void {
    if (performance.now() - lastAdvanceTimeRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    cancelAutoAdvance();
    if (currentIndex === lastIndex) {
      onFinish();
    } else {
      advanceIndex();
    }
  }

  function goToPreviousItem(): void {
    cancelAutoAdvance();
    setDirection("backward");
    actions.setCurrentIndex(definition.id, currentIndex - 1);
  }

  function selectOption(value: number): void {
    cancelAutoAdvance();
    // An answer between two presses of Next shows that they are not a double tap.
    lastAdvanceTimeRef.current = -Infinity;
    actions.recordAnswer(definition.id, getItem(definition, currentIndexRef.current).id, value);
    haptics.playSelection();
    if (shouldAutoAdvance && currentIndexRef.current < lastIndex) {
      autoAdvanceTimeoutRef.current = setTimeout(advanceIndex, AUTO_ADVANCE_DELAY_MS);
    }
  }

  function pauseTest(): void {
    cancelAutoAdvance();
    goHome();
  }

  const item = getItem(definition, currentIndex);
  return { item, direction, selectOption, goToNextItem, goToPreviousItem, pauseTest };
}

function getItem(definition: TestDefinition, index: number): Item {
  return requireValue(definition.items[index], `the item at index ${index}`);
}
