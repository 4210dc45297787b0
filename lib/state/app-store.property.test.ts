import * as fc from "fast-check";

import { createFakeStorage } from "@/dev/fake-storage";
import { buildProfile } from "@/dev/sample-records";
import { launchSampleStore, launchStore, loadSnapshot } from "@/tests/support/store-launch";
import { runStep, stepArbitrary } from "@/tests/support/store-steps";

/**
 * One path per profile, result and answer, such as "/<profileId>/<sessionId>/r01=4". An answer has
 * the same path in its session and in that session's result.
 */
function listDataPaths({ profiles, results, sessions }) {
  const listAnswerPaths = ({ profileId, answers }, sessionId) =>
    Object.entries(answers).map(
      ([itemId, value]) => `/${profileId}/${sessionId}/${itemId}=${value}`,
    );
  return [
    ...profiles.map(({ id }) => `/${id}`),
    ...results.map(({ profileId, sessionId, id }) => `/${profileId}/${sessionId}/${id}`),
    ...results.flatMap((result) => listAnswerPaths(result, result.sessionId)),
    ...sessions.flatMap((session) => listAnswerPaths(session, session.id)),
  ];
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function expectConsistentRecords({ profiles, results, sessions }) {
  const openSessions = sessions.filter(({ status }) => status === "in_progress");
  const scoredSessionIds = results.map(({ sessionId }) => sessionId);
  const isOrphan = ({ profileId }) => !profiles.some(({ id }) => id === profileId);

  expect({
    duplicateSessions: findDuplicates(
      openSessions.map(({ profileId, testId }) => profileId + testId),
    ),
    duplicateResults: findDuplicates(scoredSessionIds),
    scoredOpenSessions: openSessions.filter(({ id }) => scoredSessionIds.includes(id)),
    orphanRecords: [...results, ...sessions].filter(isOrphan),
  }).toEqual({
    duplicateSessions: [],
    duplicateResults: [],
    scoredOpenSessions: [],
    orphanRecords: [],
  });
}

function expectNoDataLoss(previousData, data, discardedPaths) {
  const paths = new Set(listDataPaths(data));
  const lostPaths = listDataPaths(previousData).filter(
    (path) => !paths.has(path) && !discardedPaths.some((prefix) => path.startsWith(prefix)),
  );

  expect({ lostPaths }).toEqual({ lostPaths: [] });
}

function expectOtherProfilesUnchanged(previousData, data, actingProfileId) {
  const listOtherRecords = ({ profiles, results, sessions }) => [
    ...profiles.filter(({ id }) => id !== actingProfileId),
    ...[...results, ...sessions].filter(({ profileId }) => profileId !== actingProfileId),
  ];

  if (actingProfileId !== "*") {
    expect(listOtherRecords(data)).toEqual(listOtherRecords(previousData));
  }
}

/** Simulates a process kill: the new store gets what was written, and writes in flight are lost. */
function relaunchStore({ storage }) {
  const relaunchedStorage = createFakeStorage(Object.fromEntries(storage.values));
  relaunchedStorage.shouldSuspendWrites = true;
  return launchStore(relaunchedStorage);
}

/** Checks memory after each step, and what a relaunch would load after each single write. */
async function checkSteps(steps) {
  let store = await launchSampleStore({ profiles: [buildProfile("Ana"), buildProfile("Ben")] });
  store.storage.shouldSuspendWrites = true;
  let savedData = store.getData();
  // What the user has deleted since storage last matched memory.
  let pendingDiscardedPaths = [];

  for (const step of steps) {
    if (step.type === "relaunch") {
      store = await relaunchStore(store);
      await runStep(store, { ...step, type: "activateProfile" });
      pendingDiscardedPaths = [];
      continue;
    }

    const previousData = store.getData();
    const { profileId, discardedPath } = await runStep(store, step);
    const discardedPaths = discardedPath ? [discardedPath] : [];
    expectConsistentRecords(store.getData());
    expectNoDataLoss(previousData, store.getData(), discardedPaths);
    expectOtherProfilesUnchanged(previousData, store.getData(), profileId);

    pendingDiscardedPaths.push(...discardedPaths);
    for (const snapshot of store.storage.snapshots.splice(0)) {
      const relaunchedData = await loadSnapshot(snapshot);
      expectConsistentRecords(relaunchedData);
      expectNoDataLoss(savedData, relaunchedData, pendingDiscardedPaths);
      savedData = relaunchedData;
    }

    if (store.storage.suspendedWrites.length === 0 && store.getState().writeFailureCount === 0) {
      expect(savedData).toEqual(store.getData());
      pendingDiscardedPaths = [];
    }
  }
}

test("random actions, failed writes and relaunches never lose, duplicate or mix records", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 1, numRuns: 150 });
});
