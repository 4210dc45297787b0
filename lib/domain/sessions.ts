import type { AppData } from "./app-data";
import type { TestDefinition } from "./definition-schema";
import type { TestId } from "./identifiers";
import type { Result, Session } from "./records";
import { computeLabel } from "./result-rules";
import { computeScores } from "./scoring";

/** The id and creation time of a new record. */
export type RecordMetadata = { id: string; timestamp: string };

export function findSessionInProgress(
  sessions: Session[],
  profileId: string,
  testId: TestId,
): Session | undefined {
  return sessions.find(
    (session) =>
      session.profileId === profileId &&
      session.testId === testId &&
      session.status === "in_progress",
  );
}

export function isSessionOutdated(session: Session, definition: TestDefinition): boolean {
  return session.testVersion !== definition.version;
}

/** An outdated session is always valid: its items are unknown, and it can only be restarted. */
export function isSessionValid(session: Session, definition: TestDefinition): boolean {
  if (isSessionOutdated(session, definition)) {
    return true;
  }
  const hasValidAnswers = Object.entries(session.answers).every(([itemId, value]) =>
    definition.items
      .find((item) => item.id === itemId)
      ?.options.some((option) => option.value === value),
  );
  return hasValidAnswers && definition.items[session.currentIndex] !== undefined;
}

/** Adds an empty session, and abandons the profile's session in progress for the same test. */
export function startSession(
  data: AppData,
  profileId: string,
  definition: TestDefinition,
  { id, timestamp }: RecordMetadata,
): AppData {
  const previousSession = findSessionInProgress(data.sessions, profileId, definition.id);
  const otherSessions = previousSession
    ? closeSession(data.sessions, previousSession, "abandoned", timestamp)
    : data.sessions;
  const session: Session = {
    id,
    profileId,
    testId: definition.id,
    testVersion: definition.version,
    status: "in_progress",
    answers: {},
    currentIndex: 0,
    startedAt: timestamp,
    updatedAt: timestamp,
  };
  return { ...data, sessions: [...otherSessions, session] };
}

export function replaceSession(data: AppData, updatedSession: Session): AppData {
  const sessions = data.sessions.map((session) =>
    session.id === updatedSession.id ? updatedSession : session,
  );
  return { ...data, sessions };
}

/** Scores `session`, adds its result and closes it. Throws if an item has no answer. */
export function completeSession(
  data: AppData,
  session: Session,
  definition: TestDefinition,
  { id, timestamp }: RecordMetadata,
): AppData {
  const scores = computeScores(definition, session.answers);
  const result: Result = {
    id,
    profileId: session.profileId,
    testId: session.testId,
    testVersion: session.testVersion,
    sessionId: session.id,
    scores,
    label: computeLabel(definition, scores),
    answers: session.answers,
    completedAt: timestamp,
  };
  return {
    ...data,
    results: [...data.results, result],
    sessions: closeSession(data.sessions, session, "completed", timestamp),
  };
}

/**
 * A closed session drops its answers and replaces every earlier session of its profile and test.
 * The list is rewritten on every tap, so its size must not grow with the history.
 */
export function closeSession(
  sessions: Session[],
  session: Session,
  status: "completed" | "abandoned",
  timestamp: string,
): Session[] {
  const unrelatedSessions = sessions.filter(
    ({ profileId, testId }) => profileId !== session.profileId || testId !== session.testId,
  );
  return [...unrelatedSessions, { ...session, status, answers: {}, updatedAt: timestamp }];
}
