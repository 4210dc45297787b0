import { router } from "expo-router";

import type { TestId } from "@/lib/domain/identifiers";

// `router.navigate` ignores a route that is already on top, so a double tap opens one screen.
// Test Intro, Question and a new Result replace each other, so Back leads from each of them to Home.

export function goHome(): void {
  router.dismissTo("/");
}

export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    goHome();
  }
}

export function openProfilePicker(): void {
  router.navigate("/profiles");
}

export function returnToProfilePicker(): void {
  router.dismissTo("/profiles");
}

export function openTestIntro(testId: TestId): void {
  router.navigate(`/tests/${testId}`);
}

/** Closes the screens of the current test first, so that Back leads to Home. */
export function switchToTestIntro(testId: TestId): void {
  goHome();
  openTestIntro(testId);
}

export function openQuestion(testId: TestId): void {
  router.navigate(`/tests/${testId}/question`);
}

export function replaceWithQuestion(testId: TestId): void {
  router.replace(`/tests/${testId}/question`);
}

export function openResult(resultId: string): void {
  router.navigate(`/results/${resultId}`);
}

export function replaceWithNewResult(resultId: string): void {
  router.replace(`/results/${resultId}?source=test`);
}
