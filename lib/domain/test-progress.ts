import type { TestDefinition } from "./definition-schema";
import type { TestId } from "./identifiers";
import type { Result, Session } from "./records";
import { findSessionInProgress, isSessionOutdated } from "./sessions";

/** The state of one test for one profile. */
export type TestProgress = {
  definition: TestDefinition;
  session: Session | undefined;
  latestResult: Result | undefined;
};

/** `profileResults` must be the results of `profileId`, newest first. */
export function getTestProgress(
  definition: TestDefinition,
  profileId: string,
  sessions: Session[],
  profileResults: Result[],
): TestProgress {
  return {
    definition,
    session: findSessionInProgress(sessions, profileId, definition.id),
    latestResult: profileResults.find((result) => result.testId === definition.id),
  };
}

export function getCompletedTestIds(results: Result[], profileId: string): Set<TestId> {
  const profileResults = results.filter((result) => result.profileId === profileId);
  return new Set(profileResults.map((result) => result.testId));
}

/** The answers of an outdated session cannot be continued, so they count as 0. */
export function countAnswers(session: Session | undefined, definition: TestDefinition): number {
  return session && !isSessionOutdated(session, definition)
    ? Object.keys(session.answers).length
    : 0;
}

export function getAnsweredRatio(session: Session | undefined, definition: TestDefinition): number {
  return countAnswers(session, definition) / definition.items.length;
}

/** From 0 to 1. A test that has a result stays at 1 during a retake. */
export function getCompletionRatio({ definition, session, latestResult }: TestProgress): number {
  return latestResult ? 1 : getAnsweredRatio(session, definition);
}
