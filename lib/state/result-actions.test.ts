import { buildProfile, buildSession } from "@/dev/sample-records";
import { launchSampleStore, loadSavedData } from "@/tests/support/store-launch";
import { waitForWrites } from "@/tests/support/write-control";

const ana = buildProfile("Ana");
const ben = buildProfile("Ben");
const sessions = [buildSession(ana, "intro", 20), buildSession(ana, "eq", 30)];

let store;
let introResult;
let eqResult;

beforeEach(async () => {
  store = await launchSampleStore({ profiles: [ana, ben], sessions });
  store.actions.completeSession("intro");
  store.actions.completeSession("eq");
  [introResult, eqResult] = store.getData().results;
  await waitForWrites();
  store.actions.deleteResult(introResult.id);
  await waitForWrites();
});

async function listSavedResults() {
  return (await loadSavedData(store.storage)).results;
}

describe("deleteResult", () => {
  test("saves the deletion of only that result", async () => {
    expect(await listSavedResults()).toEqual([eqResult]);
  });

  test("leaves none of the result's answers in storage", () => {
    expect([...store.storage.values.values()].join()).not.toMatch(/"f\d\d"/);
  });
});

describe("restoreDeletedResult", () => {
  test("saves the result again, unchanged", async () => {
    store.actions.restoreDeletedResult();

    expect(await listSavedResults()).toEqual([eqResult, introResult]);
  });

  test("restores one result when called twice", async () => {
    store.actions.restoreDeletedResult();
    store.actions.restoreDeletedResult();

    expect(await listSavedResults()).toHaveLength(2);
  });

  test("restores a result that was deleted twice", async () => {
    store.actions.deleteResult(introResult.id);
    store.actions.restoreDeletedResult();

    expect(await listSavedResults()).toContainEqual(introResult);
  });

  test("restores only the result that was deleted last", async () => {
    store.actions.deleteResult(eqResult.id);
    store.actions.restoreDeletedResult();

    expect(await listSavedResults()).toEqual([eqResult]);
  });

  test.each([
    ["its profile is deleted", (actions) => actions.deleteProfile(ana.id)],
    ["another profile is activated", (actions) => actions.activateProfile(ben.id)],
    ["all data is cleared", (actions) => actions.clearAllData()],
  ])("does not restore a result after %s", (_description, performAction) => {
    performAction(store.actions);

    store.actions.restoreDeletedResult();

    expect(store.getData().results).not.toContainEqual(introResult);
  });
});
