import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { SPACING } from "@/lib/theme/layout";

import type { ToastContent } from "./show-toast";
import { ToastView } from "./toast-view";

/** The height of the tab bar at 200% text size, plus a margin. */
const TAB_BAR_OFFSET = 92;
const SLIDE_DURATION_MS = 200;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still press its action.
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastView {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="app"
      swipeable={false}
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.xs}
      bottomOffset={insets.bottom + TAB_BAR_OFFSET}
      animationConfig={{ type: "timing", duration: isMotionReduced ? 0 : SLIDE_DURATION_MS }}
    />
  );
}
