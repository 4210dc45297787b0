import { buildProfile, buildResult, buildSession } from "@/dev/sample-records";
import { launchSampleStore, loadSavedData } from "@/tests/support/store-launch";
import { waitForWrites } from "@/tests/support/write-control";

const ana = buildProfile("Ana");
const ben = buildProfile("Ben");
const partialSession = buildSession(ana, "riasec", 1, { answers: { r01: 2 } });
const answeredSession = buildSession(ana, "riasec", 42);

function launchWithSessions(sessions, results = []) {
  return launchSampleStore({ profiles: [ana, ben], sessions, results });
}

/** Runs `performActions` on a store that holds `sessions`, and returns the saved sessions. */
async function saveSessionChanges(sessions, performActions) {
  const { actions, storage } = await launchWithSessions(sessions);
  performActions(actions);
  return (await loadSavedData(storage)).sessions;
}

describe("ensureSession", () => {
  const ensureRiasec = (actions) => actions.ensureSession("riasec");

  test("starts a session for the active profile beside that of another profile", async () => {
    const otherSession = buildSession(ben, "riasec", 3);

    expect(await saveSessionChanges([otherSession], ensureRiasec)).toMatchObject([
      otherSession,
      { profileId: ana.id, testId: "riasec", status: "in_progress" },
    ]);
  });

  test("keeps the session that is in progress", async () => {
    expect(await saveSessionChanges([partialSession], ensureRiasec)).toEqual([partialSession]);
  });
});

test("restartSession keeps one abandoned session, however often it is called", async () => {
  const sessions = await saveSessionChanges([partialSession], (actions) => {
    actions.restartSession("riasec");
    actions.restartSession("riasec");
  });

  expect(sessions.map(({ status }) => status)).toEqual(["abandoned", "in_progress"]);
});

test("restartSession replaces a session of an older version with a current one", async () => {
  const outdatedSession = { ...partialSession, testVersion: 0 };

  const [, session] = await saveSessionChanges([outdatedSession], (actions) =>
    actions.restartSession("riasec"),
  );

  expect(session).toMatchObject({ status: "in_progress", testVersion: partialSession.testVersion });
});

describe("recordAnswer", () => {
  test.each([
    ["adds an answer", "r02", { r01: 2, r02: 5 }],
    ["replaces the earlier answer to the item", "r01", { r01: 5 }],
  ])("%s", async (_title, itemId, expectedAnswers) => {
    const [session] = await saveSessionChanges([partialSession], (actions) =>
      actions.recordAnswer("riasec", itemId, 5),
    );

    expect(session.answers).toEqual(expectedAnswers);
  });

  test("writes only the sessions key", async () => {
    const { actions, storage } = await launchWithSessions([partialSession]);
    jest.spyOn(storage, "setItem");

    actions.recordAnswer("riasec", "r02", 5);
    await waitForWrites();

    expect(storage.setItem.mock.calls).toEqual([["sessions", expect.stringContaining('"r02":5')]]);
  });
});

test("setCurrentIndex saves the index at which a relaunch resumes", async () => {
  const [session] = await saveSessionChanges([answeredSession], (actions) =>
    actions.setCurrentIndex("riasec", 9),
  );

  expect(session.currentIndex).toBe(9);
});

test.each([
  ["an index before the first item", (actions) => actions.setCurrentIndex("riasec", -1)],
  ["an index after the last item", (actions) => actions.setCurrentIndex("riasec", 42)],
  ["an answer to an item of another test", (actions) => actions.recordAnswer("riasec", "e01", 3)],
])("ignores %s, which would make the stored session invalid", async (_title, performAction) => {
  expect(await saveSessionChanges([partialSession], performAction)).toEqual([partialSession]);
});

describe("completeSession", () => {
  test("returns the id of the new result", async () => {
    const { actions, getData } = await launchWithSessions([answeredSession]);

    const resultId = actions.completeSession("riasec");

    expect(getData().results).toMatchObject([{ id: resultId, label: "IAS" }]);
  });

  test("adds no result when called a second time", async () => {
    const { actions, getData } = await launchWithSessions([answeredSession]);
    actions.completeSession("riasec");

    expect(actions.completeSession("riasec")).toBeUndefined();
    expect(getData().results).toHaveLength(1);
  });

  test("moves an incomplete session to its first unanswered item", async () => {
    const sessions = [{ ...partialSession, currentIndex: 41 }];

    expect(
      await saveSessionChanges(sessions, (actions) => actions.completeSession("riasec")),
    ).toMatchObject([{ status: "in_progress", currentIndex: 1 }]);
  });
});

describe("at the result limit", () => {
  const results = Array(1499).fill(buildResult(ben, "intro"));
  let store;

  beforeEach(async () => {
    store = await launchWithSessions([answeredSession], results);
  });

  test("a new test is refused", () => {
    expect(store.actions.ensureSession("eq")).toBe(false);
    expect(store.getData().sessions).toHaveLength(1);
  });

  test("the test in progress can be continued", () => {
    expect(store.actions.ensureSession("riasec")).toBe(true);
  });

  test("the test in progress can be restarted", () => {
    store.actions.restartSession("riasec");

    expect(store.getData().sessions[1]).toMatchObject({ status: "in_progress", currentIndex: 0 });
  });

  test("the test in progress can be completed", () => {
    store.actions.completeSession("riasec");

    expect(store.getData().results).toHaveLength(1500);
  });
});
