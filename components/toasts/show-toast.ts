import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export const TOAST_DURATION_MS = 6000;

export type ToastContent = {
  message: string;
  position?: "top" | "bottom";
  /** A button beside the message. */
  action?: { label: string; onPress: () => void };
  /** Makes the whole toast a button. */
  onPress?: () => void;
};

let latestContent: ToastContent | undefined;

/** Shows and announces a toast. The returned function hides it, unless another has replaced it. */
export function showToast(content: ToastContent): () => void {
  latestContent = content;
  Toast.show({
    position: content.position ?? "bottom",
    visibilityTime: TOAST_DURATION_MS,
    props: content,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
  return () => {
    if (latestContent === content) {
      Toast.hide();
    }
  };
}
