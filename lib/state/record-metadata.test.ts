import { createFakeStorage } from "@/dev/fake-storage";
import { launchStore, loadSavedData } from "@/tests/support/store-launch";

// Under Node, the secure nanoid entry point uses this module instead of the global.
jest.mock("node:crypto", () => ({}));

test("a profile is saved with an id when there is no global crypto, as on Hermes", async () => {
  // Each test file has its own global object, so no other test is affected.
  Object.defineProperty(globalThis, "crypto", { value: undefined });
  const { actions, storage } = await launchStore(createFakeStorage());

  actions.createProfile({ name: "Ana", avatar: "🦊" });

  expect((await loadSavedData(storage)).profiles).toMatchObject([
    { id: expect.stringMatching(/^[\w-]{21}$/), name: "Ana" },
  ]);
});
