import { buildProfile, buildResult, buildSession } from "@/dev/sample-records";
import { launchSampleStore, loadSnapshot } from "@/tests/support/store-launch";
import { waitForWrites } from "@/tests/support/write-control";

const ana = buildProfile("Ana", { id: "ana" });
const ben = buildProfile("Ben", { id: "ben" });
const sampleData = {
  profiles: [ana, ben],
  results: [buildResult(ana, "jung", { id: "jung-result" }), buildResult(ben, "traits")],
  sessions: [
    buildSession(ana, "intro", 20),
    buildSession(ana, "eq", 30),
    buildSession(ben, "eq", 3),
  ],
};

/** The results and the sessions in progress of `data`, each as a sorted list of "profile/test". */
function formatRecords({ results, sessions }) {
  const [resultList, sessionList] = [
    results,
    sessions.filter(({ status }) => status === "in_progress"),
  ].map((records) => records.map(({ profileId, testId }) => `${profileId}/${testId}`).sort());
  return { results: resultList.join(" "), inProgress: sessionList.join(" ") };
}

/** Runs `performActions`, and returns what a relaunch shows after each of the resulting writes. */
async function relaunchAfterEachWrite(performActions) {
  const { actions, storage } = await launchSampleStore(sampleData);
  performActions(actions);
  await waitForWrites();
  const relaunchedData = await Promise.all(storage.snapshots.map(loadSnapshot));
  return relaunchedData.map(formatRecords);
}

test("a completed test has one result and no session in progress after each write", async () => {
  const states = await relaunchAfterEachWrite((actions) => actions.completeSession("intro"));

  expect(states).toEqual(
    Array(2).fill({ results: "ana/intro ana/jung ben/traits", inProgress: "ana/eq ben/eq" }),
  );
});

test("a test completed during another result's write has its result or its answers", async () => {
  const states = await relaunchAfterEachWrite((actions) => {
    actions.completeSession("intro");
    actions.completeSession("eq");
  });

  expect(states).toEqual([
    { results: "ana/intro ana/jung ben/traits", inProgress: "ana/eq ben/eq" },
    { results: "ana/intro ana/jung ben/traits", inProgress: "ana/eq ben/eq" },
    { results: "ana/eq ana/intro ana/jung ben/traits", inProgress: "ben/eq" },
    { results: "ana/eq ana/intro ana/jung ben/traits", inProgress: "ben/eq" },
  ]);
});

test("only the other profile's records remain after each write of a profile deletion", async () => {
  const states = await relaunchAfterEachWrite((actions) => actions.deleteProfile("ana"));

  expect(states).toEqual(Array(4).fill({ results: "ben/traits", inProgress: "ben/eq" }));
});

test("a result is absent, then present once, after the writes of a deletion and Undo", async () => {
  const states = await relaunchAfterEachWrite((actions) => {
    actions.deleteResult("jung-result");
    actions.restoreDeletedResult();
  });

  expect(states).toEqual([
    { results: "ben/traits", inProgress: "ana/eq ana/intro ben/eq" },
    { results: "ana/jung ben/traits", inProgress: "ana/eq ana/intro ben/eq" },
  ]);
});
