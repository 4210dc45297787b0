import { useState, type ReactElement, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { useTransitionStyle } from "@/lib/theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type AppPressableProps = Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A button that dims and shrinks slightly while it is pressed. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const transition = useTransitionStyle("press");
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        transition,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
