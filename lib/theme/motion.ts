import {
  css,
  cubicBezier,
  useReducedMotion,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from "react-native-reanimated";

/** Two taps within this interval count as one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 250;

const DURATIONS_MS = { press: 100, change: 200, chart: 500 } as const;
const EASE_OUT = cubicBezier(0.2, 0.8, 0.2, 1);

const FADE_KEYFRAMES = css.keyframes({ from: { opacity: 0 } });

const ENTRANCES = {
  nextItem: {
    keyframes: css.keyframes({ from: { opacity: 0.2, transform: [{ translateX: "12%" }] } }),
    duration: DURATIONS_MS.change,
  },
  previousItem: {
    keyframes: css.keyframes({ from: { opacity: 0.2, transform: [{ translateX: "-12%" }] } }),
    duration: DURATIONS_MS.change,
  },
  selection: {
    keyframes: css.keyframes({ from: { transform: [{ scale: 0.6 }] } }),
    duration: DURATIONS_MS.change,
  },
  chart: {
    keyframes: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.7 }] } }),
    duration: DURATIONS_MS.chart,
  },
  bar: {
    keyframes: css.keyframes({ from: { transform: [{ scaleX: 0 }] } }),
    duration: DURATIONS_MS.chart,
  },
};

export type EntranceName = keyof typeof ENTRANCES;

/** An animation that runs once when the view mounts. Reduced motion replaces it with a fade. */
export function useEntranceAnimation(name: EntranceName): CSSAnimationProperties {
  const isMotionReduced = useReducedMotion();
  const { keyframes, duration } = ENTRANCES[name];
  return {
    animationName: isMotionReduced ? FADE_KEYFRAMES : keyframes,
    animationDuration: duration,
    animationTimingFunction: EASE_OUT,
  };
}

/** Animates changes of opacity and, unless motion is reduced, of transform. */
export function useTransitionStyle(name: keyof typeof DURATIONS_MS): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: isMotionReduced ? ["opacity"] : ["opacity", "transform"],
    transitionDuration: DURATIONS_MS[name],
  };
}
