import { buildProfile, buildResult, buildSession } from "@/dev/sample-records";
import { launchSampleStore, loadSavedData } from "@/tests/support/store-launch";
import { waitForWrites } from "@/tests/support/write-control";

import { selectActiveProfile } from "./selectors";

const ana = buildProfile("Ana");
const ben = buildProfile("Ben");

let store;

beforeEach(async () => {
  store = await launchSampleStore({
    profiles: [ana, ben],
    results: [buildResult(ana, "eq")],
    sessions: [buildSession(ana, "jung", 3)],
  });
});

async function listSavedNames() {
  const { profiles } = await loadSavedData(store.storage);
  return profiles.map(({ name }) => name);
}

describe("createProfile", () => {
  test("saves the normalized name and the avatar, with the default answer mode", async () => {
    store.actions.createProfile({ name: " Cy  Li ", avatar: "🐼" });

    const { profiles } = await loadSavedData(store.storage);

    expect(profiles[2]).toMatchObject({ name: "Cy Li", avatar: "🐼", answerMode: null });
  });

  test("saves a name of 30 emoji that loads again", async () => {
    store.actions.createProfile({ name: "🦊".repeat(30), avatar: "🐼" });

    expect(await listSavedNames()).toContain("🦊".repeat(30));
  });

  test("saves one profile when called twice with the same name", async () => {
    store.actions.createProfile({ name: "Cy", avatar: "🐼" });
    store.actions.createProfile({ name: "Cy", avatar: "🐼" });

    expect(await listSavedNames()).toEqual(["Ana", "Ben", "Cy"]);
  });

  test("stops at 50 profiles", async () => {
    for (let index = 0; index < 60; index += 1) {
      store.actions.createProfile({ name: `Student ${index}`, avatar: "🐼" });
    }

    expect(await listSavedNames()).toHaveLength(50);
  });
});

describe("editProfile", () => {
  test.each([
    ["saves the normalized name", " Ben  Li ", "Ben Li"],
    ["accepts the profile's own name in another case", "BEN", "BEN"],
    ["rejects the name of another profile", "ana", "Ben"],
    ["rejects an empty name", " ", "Ben"],
  ])("%s", async (_title, name, expectedName) => {
    store.actions.editProfile(ben.id, { name, avatar: "🐼" });

    expect(await listSavedNames()).toEqual(["Ana", expectedName]);
  });
});

describe("deleteProfile", () => {
  test("removes the profile id from every storage key", async () => {
    store.actions.deleteProfile(ana.id);
    await waitForWrites();

    expect([...store.storage.values.values()].join()).not.toContain(ana.id);
  });

  test("leaves no profile active when it deletes the active one", () => {
    store.actions.deleteProfile(ana.id);

    expect(selectActiveProfile(store.getState())).toBeUndefined();
  });
});

test("activateProfile switches the active profile", () => {
  store.actions.activateProfile(ben.id);

  expect(selectActiveProfile(store.getState()).name).toBe("Ben");
});
