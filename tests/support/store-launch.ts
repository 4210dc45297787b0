import { createFakeStorage } from "@/dev/fake-storage";
import { buildStorageValues } from "@/dev/sample-records";
import { createAppStore } from "@/lib/state/app-store";

import { waitForWrites } from "./write-control";

/** Creates a store on `storage`, loads it, and waits for the repair writes. */
export async function launchStore(storage) {
  const { actions, getState } = createAppStore(storage);
  await actions.loadData();
  await waitForWrites();
  return { storage, actions, getState, getData: () => getState().data };
}

/** Launches a store on `sampleData` and activates its first profile. No write is recorded yet. */
export async function launchSampleStore(sampleData) {
  const store = await launchStore(createFakeStorage(buildStorageValues(sampleData)));
  store.actions.activateProfile(sampleData.profiles[0].id);
  await waitForWrites();
  store.storage.snapshots = [];
  return store;
}

/** The data that a launch on the storage contents `values` would show. */
export async function loadSnapshot(values) {
  const { getData } = await launchStore(createFakeStorage(values));
  return getData();
}

/** The data that a relaunch would show once the writes that are not suspended have finished. */
export async function loadSavedData(storage) {
  await waitForWrites();
  return loadSnapshot(Object.fromEntries(storage.values));
}
