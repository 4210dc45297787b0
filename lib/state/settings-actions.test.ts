import { buildProfile } from "@/dev/sample-records";
import { launchSampleStore, loadSavedData } from "@/tests/support/store-launch";

import { selectAnswerMode } from "./selectors";

let store;

beforeEach(async () => {
  store = await launchSampleStore({ profiles: [buildProfile("Ana"), buildProfile("Ben")] });
  store.actions.updateSettings({ defaultAnswerMode: "emoji" });
});

async function listSavedOverrides() {
  return (await loadSavedData(store.storage)).profiles.map(({ answerMode }) => answerMode);
}

test("updateSettings saves the given fields and keeps the others", async () => {
  store.actions.updateSettings({ theme: "dark" });

  const { settings } = await loadSavedData(store.storage);

  expect(settings).toMatchObject({ theme: "dark", defaultAnswerMode: "emoji", autoAdvance: false });
});

test("the default answer mode applies to a profile without an override", () => {
  expect(selectAnswerMode(store.getState())).toBe("emoji");
});

test("a profile's override takes precedence over the default answer mode", () => {
  store.actions.setAnswerModeOverride("text");

  expect(selectAnswerMode(store.getState())).toBe("text");
});

describe("switchAnswerMode", () => {
  test("saves an override for the active profile only", async () => {
    store.actions.switchAnswerMode("text");

    expect(await listSavedOverrides()).toEqual(["text", null]);
  });

  test("clears the override when the mode equals the default", async () => {
    store.actions.switchAnswerMode("text");
    store.actions.switchAnswerMode("emoji");

    expect(await listSavedOverrides()).toEqual([null, null]);
  });
});
