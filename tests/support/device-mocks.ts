import { AccessibilityInfo, Dimensions, useColorScheme } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

// The real Reanimated, except for two functions that need a device. This file must load before
// expo-router/testing-library, whose own Reanimated mock lacks `css`.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ pageX: 0 }),
  useReducedMotion: jest.fn(),
}));

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setSystemColorScheme(colorScheme) {
  useColorScheme.mockReturnValue(colorScheme);
}

export function setReducedMotion(isMotionReduced) {
  useReducedMotion.mockReturnValue(isMotionReduced);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

beforeEach(() => {
  // Local noon, so that the displayed date is 20 Jan in every time zone.
  jest.useFakeTimers({ now: new Date(2027, 0, 20, 12) });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  setSystemColorScheme("light");
  setReducedMotion(false);
});
