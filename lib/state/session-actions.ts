import { getTestDefinition } from "@/lib/catalog";
import type { TestId } from "@/lib/domain/identifiers";
import { isResultLimitReached } from "@/lib/domain/limits";
import type { Session } from "@/lib/domain/records";
import {
  completeSession,
  findSessionInProgress,
  isSessionValid,
  replaceSession,
  startSession,
} from "@/lib/domain/sessions";

import type { ActionContext } from "./app-state";
import { createRecordMetadata, createTimestamp } from "./record-metadata";
import { requireActiveProfile } from "./selectors";

/** Each action applies to the active profile's session in progress for `testId`. */
export type SessionActions = {
  /** Starts a session unless one is in progress. Returns false if the result limit prevents it. */
  ensureSession: (testId: TestId) => boolean;
  restartSession: (testId: TestId) => void;
  recordAnswer: (testId: TestId, itemId: string, value: number) => void;
  setCurrentIndex: (testId: TestId, currentIndex: number) => void;
  /** Returns the new result's id. If an item has no answer, moves to it and returns `undefined`. */
  completeSession: (testId: TestId) => string | undefined;
};

export function createSessionActions({ getState, commitChanges }: ActionContext): SessionActions {
  function findSession(testId: TestId): Session | undefined {
    const state = getState();
    return findSessionInProgress(state.data.sessions, requireActiveProfile(state).id, testId);
  }

  function createSession(testId: TestId): void {
    const state = getState();
    const profileId = requireActiveProfile(state).id;
    const definition = getTestDefinition(testId);
    commitChanges({
      data: startSession(state.data, profileId, definition, createRecordMetadata()),
    });
  }

  function saveSession(session: Session): void {
    // The next launch would skip an invalid session, and all of its answers with it.
    if (!isSessionValid(session, getTestDefinition(session.testId))) {
      return;
    }
    commitChanges({
      data: replaceSession(getState().data, { ...session, updatedAt: createTimestamp() }),
    });
  }

  return {
    ensureSession(testId) {
      if (findSession(testId)) {
        return true;
      }
      if (isResultLimitReached(getState().data)) {
        return false;
      }
      createSession(testId);
      return true;
    },

    restartSession(testId) {
      if (findSession(testId)) {
        createSession(testId);
      }
    },

    recordAnswer(testId, itemId, value) {
      const session = findSession(testId);
      if (session) {
        saveSession({ ...session, answers: { ...session.answers, [itemId]: value } });
      }
    },

    setCurrentIndex(testId, currentIndex) {
      const session = findSession(testId);
      if (session) {
        saveSession({ ...session, currentIndex });
      }
    },

    completeSession(testId) {
      const session = findSession(testId);
      if (!session) {
        return undefined;
      }
      const definition = getTestDefinition(testId);
      const unansweredIndex = definition.items.findIndex((item) => !(item.id in session.answers));
      if (unansweredIndex !== -1) {
        saveSession({ ...session, currentIndex: unansweredIndex });
        return undefined;
      }
      const metadata = createRecordMetadata();
      commitChanges({ data: completeSession(getState().data, session, definition, metadata) });
      return metadata.id;
    },
  };
}
