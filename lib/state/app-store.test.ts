import { createFakeStorage } from "@/dev/fake-storage";
import { buildProfile, buildResult, buildSession, buildStorageValues } from "@/dev/sample-records";
import { launchSampleStore, launchStore, loadSavedData } from "@/tests/support/store-launch";
import { spyOnWarnings } from "@/tests/support/warning-spy";
import { resumeAllWrites, waitForWrites } from "@/tests/support/write-control";

import { selectActiveProfile } from "./selectors";

const ana = buildProfile("Ana");
const ben = buildProfile("Ben");
const answeredSession = buildSession(ana, "intro", 20);
const sampleData = { profiles: [ana], sessions: [answeredSession] };

function createSampleStorage(overrides = {}) {
  return createFakeStorage(buildStorageValues({ ...sampleData, ...overrides }));
}

describe("launch", () => {
  test("activates the only profile", async () => {
    const { getState } = await launchStore(createSampleStorage());

    expect(selectActiveProfile(getState()).name).toBe("Ana");
  });

  test.each([
    ["there are several profiles", { profiles: [ana, ben] }],
    ["activeProfileId names no profile", { settings: { activeProfileId: "deleted" } }],
  ])("activates no profile when %s", async (_description, overrides) => {
    const { getState } = await launchStore(createSampleStorage(overrides));

    expect(selectActiveProfile(getState())).toBeUndefined();
  });

  test("writes nothing when the data needs no repair", async () => {
    const { storage } = await launchStore(createSampleStorage());

    expect(storage.snapshots).toEqual([]);
  });

  test("saves the repairs without a user action", async () => {
    const scoredResult = buildResult(ana, "intro", { sessionId: answeredSession.id });
    const results = [scoredResult, buildResult(ben, "eq")];

    const { storage } = await launchStore(createSampleStorage({ results }));

    expect(storage.values.get("results")).not.toContain(ben.id);
    expect(storage.values.get("sessions")).toContain('"status":"completed"');
  });
});

describe("after one read rejects at launch", () => {
  let store;

  beforeEach(async () => {
    const storage = createSampleStorage();
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Read failed"));
    store = await launchStore(storage);
  });

  test("loadStatus is failed", () => {
    expect(store.getState().loadStatus).toBe("failed");
  });

  test("nothing is written, even by retryWrites", async () => {
    store.actions.retryWrites();
    await waitForWrites();

    expect(store.storage.snapshots).toEqual([]);
  });

  test("clearAllData empties storage and makes the store ready", async () => {
    store.actions.clearAllData();
    await waitForWrites();

    expect(store.storage.values.size).toBe(0);
    expect(store.getState().loadStatus).toBe("ready");
  });
});

describe("when writes fail while a test is completed", () => {
  let store;

  beforeEach(async () => {
    store = await launchSampleStore(sampleData);
    store.storage.shouldFailWrites = true;
    store.actions.completeSession("intro");
    await waitForWrites();
    store.storage.shouldFailWrites = false;
  });

  test("one failure is counted", () => {
    expect(store.getState().writeFailureCount).toBe(1);
  });

  test("the result stays in memory", () => {
    expect(store.getData().results).toMatchObject([{ label: "Social" }]);
  });

  test("the answers stay in storage", async () => {
    expect((await loadSavedData(store.storage)).sessions).toEqual([answeredSession]);
  });

  test("a retry stores exactly one result", async () => {
    store.actions.retryWrites();

    expect((await loadSavedData(store.storage)).results).toMatchObject([{ label: "Social" }]);
  });

  test("a successful retry resets the failure count", async () => {
    store.actions.retryWrites();
    await waitForWrites();

    expect(store.getState().writeFailureCount).toBe(0);
  });
});

describe("completing a test when one of five result lines is truncated", () => {
  const lines = Array.from({ length: 5 }, () => JSON.stringify(buildResult(ana, "eq")));
  const truncatedLine = lines[2].slice(0, lines[2].length / 2);
  let storage;

  spyOnWarnings();

  beforeEach(async () => {
    storage = createSampleStorage();
    storage.values.set("results", lines.with(2, truncatedLine).join("\n"));
    const { actions } = await launchStore(storage);
    actions.completeSession("intro");
    await waitForWrites();
  });

  test("gives five readable results", async () => {
    expect((await loadSavedData(storage)).results).toHaveLength(5);
  });

  test("keeps the truncated line in storage", () => {
    expect(storage.values.get("results").split("\n")).toContain(truncatedLine);
  });
});

describe("clearAllData", () => {
  test("resets the records and settings in memory", async () => {
    const { actions, getData } = await launchSampleStore(sampleData);
    actions.updateSettings({ theme: "dark" });

    actions.clearAllData();

    expect(getData()).toMatchObject({
      profiles: [],
      sessions: [],
      settings: { theme: "system", activeProfileId: null },
    });
  });

  test("leaves storage empty when a write is in flight", async () => {
    const { actions, storage } = await launchSampleStore(sampleData);
    storage.shouldSuspendWrites = true;
    actions.completeSession("intro");

    actions.clearAllData();
    await resumeAllWrites(storage);

    expect(storage.values.size).toBe(0);
  });
});
