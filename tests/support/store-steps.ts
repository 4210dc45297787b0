import * as fc from "fast-check";

import { getTestDefinition } from "@/lib/catalog";
import { findSessionInProgress } from "@/lib/domain/sessions";
import { selectActiveProfile } from "@/lib/state/selectors";

import { rejectNextWrite, resumeAllWrites, resumeNextWrite } from "./write-control";

/**
 * A step is `{ type, testId, selector }`. `selector` picks the profile, result or option value.
 * Each handler returns its scope:
 * - `profileId`: the only profile whose records it may change, or "*" for all
 * - `discardedPath`: the prefix of the data paths that it may remove (see `listDataPaths`)
 */
const DEVICE_HANDLERS = {
  createProfile({ actions, getData }, { selector }) {
    const profileCount = getData().profiles.length;
    actions.createProfile({ name: `Person ${selector}`, avatar: "🦊" });
    return { profileId: getData().profiles[profileCount]?.id };
  },
  activateProfile({ actions, getData }, { selector }) {
    const profile = selectElement(getData().profiles, selector);
    if (profile) {
      actions.activateProfile(profile.id);
    }
  },
  deleteProfile({ actions, getData }, { selector }) {
    const profile = selectElement(getData().profiles, selector);
    if (profile) {
      actions.deleteProfile(profile.id);
      return { profileId: profile.id, discardedPath: `/${profile.id}` };
    }
  },
  undoDeletion({ actions, getState }) {
    actions.restoreDeletedResult();
    return { profileId: selectActiveProfile(getState())?.id };
  },
  clearAllData({ actions }) {
    actions.clearAllData();
    return { profileId: "*", discardedPath: "/" };
  },
  retryWrites: ({ actions }) => actions.retryWrites(),
  resumeNextWrite: ({ storage }) => resumeNextWrite(storage),
  rejectNextWrite: ({ storage }) => rejectNextWrite(storage),
  resumeAllWrites: ({ storage }) => resumeAllWrites(storage),
};

/** These run only while a profile is active, and `profileId` is that profile's id. */
const PROFILE_HANDLERS = {
  answerItem(store, { testId, selector }, profileId) {
    answerItems(store, profileId, testId, selector, 1);
  },
  finishTest(store, { testId, selector }, profileId) {
    answerItems(store, profileId, testId, selector, Infinity);
    store.actions.completeSession(testId);
  },
  restartTest({ actions, getData }, { testId }, profileId) {
    const session = findSessionInProgress(getData().sessions, profileId, testId);
    actions.restartSession(testId);
    return session && { discardedPath: `/${profileId}/${session.id}` };
  },
  deleteResult({ actions, getData }, { selector }, profileId) {
    const ownResults = getData().results.filter((result) => result.profileId === profileId);
    const result = selectElement(ownResults, selector);
    if (result) {
      actions.deleteResult(result.id);
      return { discardedPath: `/${profileId}/${result.sessionId}` };
    }
  },
  renameProfile: ({ actions }, { selector }, profileId) =>
    actions.editProfile(profileId, { name: `Person ${selector}`, avatar: "🐼" }),
  switchAnswerMode: ({ actions }, { selector }) =>
    actions.switchAnswerMode(selectElement(["text", "emoji"], selector)),
  switchTheme: ({ actions }, { selector }) =>
    actions.updateSettings({ theme: selectElement(["light", "dark", "system"], selector) }),
};

/** The relative frequency of each step type. The caller handles "relaunch". */
const STEP_WEIGHTS = {
  createProfile: 5,
  activateProfile: 8,
  renameProfile: 1,
  deleteProfile: 2,
  answerItem: 10,
  finishTest: 12,
  restartTest: 4,
  deleteResult: 6,
  undoDeletion: 6,
  switchAnswerMode: 1,
  switchTheme: 1,
  clearAllData: 1,
  retryWrites: 4,
  resumeNextWrite: 25,
  rejectNextWrite: 8,
  resumeAllWrites: 8,
  relaunch: 5,
};

export const stepArbitrary = fc.record(
  {
    type: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
        arbitrary: fc.constant(type),
        weight,
      })),
    ),
    testId: fc.constantFrom("intro", "jung"),
    selector: fc.nat(5),
  },
  { noNullPrototype: true },
);

/** Runs `step` on a store from `launchStore`, and returns the scope of the step. */
export async function runStep(store, step) {
  if (step.type in DEVICE_HANDLERS) {
    return (await DEVICE_HANDLERS[step.type](store, step)) ?? {};
  }
  const profileId = selectActiveProfile(store.getState())?.id;
  return profileId ? { profileId, ...PROFILE_HANDLERS[step.type](store, step, profileId) } : {};
}

function answerItems({ actions, getData }, profileId, testId, selector, maxItemCount) {
  actions.ensureSession(testId);
  const { answers } = findSessionInProgress(getData().sessions, profileId, testId);
  const { items } = getTestDefinition(testId);
  for (const item of items.filter(({ id }) => !(id in answers)).slice(0, maxItemCount)) {
    actions.setCurrentIndex(testId, items.indexOf(item));
    actions.recordAnswer(testId, item.id, selectElement(item.options, selector).value);
  }
}

function selectElement(elements, selector) {
  return elements[selector % elements.length];
}
