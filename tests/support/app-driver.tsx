import "./device-mocks";

import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { createFakeServices } from "@/dev/fake-services";
import { buildStorageValues } from "@/dev/sample-records";
import { ServicesContext } from "@/lib/services/services-context";
import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/theme/motion";

import {
  getButton,
  getRadio,
  getTab,
  getTestCard,
  listAncestors,
  listHistoryRows,
  listStackScreens,
} from "./screen-queries";

const ROW_WIDTH = 358;

export async function renderApp(services, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return services;
}

/** Launches the app on a storage that holds `sampleData`, and returns its fake services. */
export function launchApp(sampleData, initialUrl) {
  return renderApp(createFakeServices(buildStorageValues(sampleData)), initialUrl);
}

/** Discards everything in memory, and launches the app on the current contents of `storage`. */
export function relaunchApp(storage) {
  const services = createFakeServices(Object.fromEntries(storage.values));
  screen.unmount();
  return renderApp(services);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Buttons inside a `DoubleTapGuard` ignore presses until this interval has passed. */
export function skipDoubleTapInterval() {
  return advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export function changeAppState(nextState) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(nextState);
    }
  });
}

export function openLink(path) {
  return act(async () => router.navigate(path));
}

export function pressElement(element) {
  return fireEventAsync.press(element);
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function longPressButton(name) {
  return fireEventAsync(getButton(name), "longPress");
}

export function performAccessibilityAction(element, actionName) {
  return fireEventAsync(element, "accessibilityAction", { nativeEvent: { actionName } });
}

/** Delivers both presses before React renders, as happens while the JavaScript thread is busy. */
export function doubleTapElement(element) {
  return act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export function selectRadio(name) {
  return pressElement(getRadio(name));
}

export function selectTab(name, tabListLabel) {
  return pressElement(getTab(name, tabListLabel));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole("switch", { name }));
}

export function enterText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Presses Android's Back button, or performs the iOS back gesture. */
export async function performSystemBack() {
  if (Platform.OS === "android") {
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    return;
  }
  const topScreen = listStackScreens().slice(1).at(-1);
  if (topScreen) {
    const eventName = topScreen.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
    await fireEventAsync(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  }
}

/** Drags `row` to the left by `distance` points and releases it. */
export async function swipeRowLeft(row, distance = 200) {
  const detector = listAncestors(row).find(
    ({ props }) => props.gesture?.handlerName === "PanGestureHandler",
  );
  await fireEventAsync(row, "layout", { nativeEvent: { layout: { width: ROW_WIDTH } } });
  await act(async () =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
  await advanceTime(0);
}

export function openProfilePicker() {
  return pressButton(/, switch profile$/);
}

export function selectProfile(name) {
  return pressButton(new RegExp(`^${name}, \\d of 7`));
}

export async function switchProfile(name) {
  await openProfilePicker();
  await selectProfile(name);
}

/** Starts on the Profile Picker. */
export async function createProfile(name) {
  await pressButton("Create profile");
  await enterText("Name", name);
  await pressButton("Save");
}

/** Starts on the Profile Picker. */
export async function openProfileEditor(name) {
  await pressButton(`Options for ${name}`);
  await pressButton("Edit profile");
}

/** Starts on the Profile Picker. */
export async function deleteProfile(name) {
  await pressButton(`Options for ${name}`);
  await confirmProfileDeletion();
}

/** Starts in a profile's menu or on Profile Edit. */
export async function confirmProfileDeletion() {
  await pressButton("Delete profile");
  await skipDoubleTapInterval();
  await pressButton("Delete");
}

/** Starts on Settings or on the storage error screen. */
export async function clearAllData() {
  await pressButton("Clear all data");
  await enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Clear all");
}

/** Starts on Home. */
export function openTestIntro(testId) {
  return pressElement(getTestCard(testId));
}

/** Starts on Home. */
export async function startTest(testId) {
  await openTestIntro(testId);
  await pressButton("Start");
}

/** Starts on Home. */
export async function continueTest(testId) {
  await openTestIntro(testId);
  await pressButton("Continue");
}

/** Starts on Home, with a session whose items are all answered, and ends on its Result. */
export async function finishTest(testId) {
  await continueTest(testId);
  await pressButton("Next");
  await skipDoubleTapInterval();
}

/** Selects each of `optionLabels` in turn, and presses Next after each. */
export async function answerQuestions(optionLabels) {
  for (const optionLabel of optionLabels) {
    await selectRadio(optionLabel);
    await pressButton("Next");
  }
}

/** Starts on any tab. */
export async function openNewestResult() {
  await selectTab("History");
  await pressButton(listHistoryRows()[0]);
}
