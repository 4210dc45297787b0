import { buildAppData, buildProfile, buildSession } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";

import { completeSession, findSessionInProgress, isSessionValid, startSession } from "./sessions";

const definition = getTestDefinition("riasec");
const ana = buildProfile("Ana", { id: "ana" });
const metadata = { id: "new", timestamp: "2027-02-01T09:00:00.000Z" };

const answeredSession = buildSession(ana, "riasec", 42, { id: "answered" });
const closedSession = buildSession(ana, "riasec", 0, { id: "closed", status: "completed" });
const unrelatedSessions = [
  buildSession(ana, "jung", 3),
  buildSession(buildProfile("Ben"), "riasec", 3),
];

test("findSessionInProgress skips closed sessions, other tests and other profiles", () => {
  const sessions = [closedSession, ...unrelatedSessions, answeredSession];

  expect(findSessionInProgress(sessions, "ana", "riasec").id).toBe("answered");
});

describe("startSession", () => {
  function startRiasec(sessions) {
    return startSession(buildAppData({ sessions }), "ana", definition, metadata).sessions;
  }

  test("adds a session without answers at the first item", () => {
    expect(startRiasec([])).toEqual([
      {
        id: "new",
        profileId: "ana",
        testId: "riasec",
        testVersion: definition.version,
        status: "in_progress",
        answers: {},
        currentIndex: 0,
        startedAt: "2027-02-01T09:00:00.000Z",
        updatedAt: "2027-02-01T09:00:00.000Z",
      },
    ]);
  });

  test("abandons the session in progress for the same test and drops its answers", () => {
    const [{ id, status, answers }] = startRiasec([answeredSession]);

    expect({ id, status, answers }).toEqual({ id: "answered", status: "abandoned", answers: {} });
  });

  test("leaves the sessions of other tests and profiles unchanged", () => {
    const sessions = startRiasec([answeredSession, ...unrelatedSessions]);

    expect(sessions).toEqual(expect.arrayContaining(unrelatedSessions));
  });
});

describe("completeSession", () => {
  function completeRiasec(session, otherSessions = []) {
    const data = buildAppData({ sessions: [...otherSessions, session] });
    return completeSession(data, session, definition, metadata);
  }

  test("adds a result with the scores, label and answers of the session", () => {
    expect(completeRiasec(answeredSession).results).toEqual([
      {
        id: "new",
        sessionId: "answered",
        profileId: "ana",
        testId: "riasec",
        testVersion: definition.version,
        scores: { R: 39, I: 89, A: 86, S: 64, E: 46, C: 29 },
        label: "IAS",
        answers: answeredSession.answers,
        completedAt: "2027-02-01T09:00:00.000Z",
      },
    ]);
  });

  test("marks the session completed and drops its answers", () => {
    const [{ status, answers }] = completeRiasec(answeredSession).sessions;

    expect({ status, answers }).toEqual({ status: "completed", answers: {} });
  });

  test("keeps only the latest closed session of the profile and test", () => {
    const { sessions } = completeRiasec(answeredSession, [closedSession]);

    expect(sessions.map(({ id }) => id)).toEqual(["answered"]);
  });

  test("leaves the sessions of other tests and profiles unchanged", () => {
    const { sessions } = completeRiasec(answeredSession, unrelatedSessions);

    expect(sessions).toEqual(expect.arrayContaining(unrelatedSessions));
  });

  test("throws when an item has no answer", () => {
    expect(() => completeRiasec(buildSession(ana, "riasec", 41))).toThrow('item "r42"');
  });
});

describe("isSessionValid", () => {
  function isIntroSessionValid(overrides) {
    return isSessionValid(buildSession(ana, "intro", 20, overrides), getTestDefinition("intro"));
  }

  test("accepts a fully answered session at the last item", () => {
    expect(isIntroSessionValid({ currentIndex: 19 })).toBe(true);
  });

  test.each([
    ["a negative index", { currentIndex: -1 }],
    ["an index after the last item", { currentIndex: 20 }],
    ["an unknown item id", { answers: { x01: 3 } }],
    ["a value that the binary item lacks", { answers: { f13: 3 } }],
  ])("rejects %s", (_description, overrides) => {
    expect(isIntroSessionValid(overrides)).toBe(false);
  });

  test("accepts unknown items in a session of an older version", () => {
    expect(isIntroSessionValid({ testVersion: 0, answers: { x01: 3 } })).toBe(true);
  });
});
