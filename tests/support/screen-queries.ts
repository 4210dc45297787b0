import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { getTestDefinition } from "@/lib/catalog";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}

export function getHeading(name) {
  return screen.getByRole("heading", { name });
}

export function getRadio(name) {
  return screen.getByRole("radio", { name });
}

/** `tabListLabel` is required only if several tab lists have a tab called `name`. */
export function getTab(name, tabListLabel) {
  const scope = tabListLabel ? within(screen.getByLabelText(tabListLabel)) : screen;
  return scope.getByRole("tab", { name });
}

export function getTestCard(testId) {
  return getButton(new RegExp(`^${getTestDefinition(testId).title}, `));
}

/** The text of every toast and inline error. */
export function listAlerts() {
  return screen.queryAllByRole("alert").map(({ props }) => props.children);
}

/** Returns "Question 10 of 42". */
export function getQuestionProgress() {
  return screen.getByRole("progressbar").props["aria-label"];
}

/** Returns "Social 64" for each score bar, in display order. */
export function listScoreBars() {
  return screen
    .getAllByRole("progressbar")
    .map(({ props }) => `${props["aria-label"]} ${props["aria-valuenow"]}`);
}

export function listProfileCards() {
  return listLabels("button", /of 7 tests completed/);
}

export function listHistoryRows() {
  return listLabels("button", / · \d+ [A-Z][a-z]{2}$/);
}

export function listLabels(role, name) {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

/** Nearest first. */
export function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

/** The color of the nearest opaque view behind `element`. */
export function getBackgroundColor(element) {
  return listAncestors(element)
    .map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor)
    .find(Boolean);
}

/** The native screens of the back stack, bottom first. */
export function listStackScreens() {
  const [stack] = screen.UNSAFE_getAllByType("RNSScreenStack");
  return stack.findAllByType("RNSScreen", { deep: false });
}

/** The style properties that the mounted Reanimated transitions and keyframes change, sorted. */
export function listAnimatedProperties() {
  const properties = screen.UNSAFE_root.findAll(({ props }) => props.style).flatMap(({ props }) => {
    const { transitionProperty = [], animationName } = StyleSheet.flatten([props.style]);
    const keyframes = Object.values(animationName?.cssRules ?? {});
    return keyframes.flatMap(Object.keys).concat(transitionProperty);
  });
  return [...new Set(properties)].sort();
}
