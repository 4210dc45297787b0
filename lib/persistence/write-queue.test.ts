import { createFakeStorage } from "@/dev/fake-storage";
import { EMPTY_APP_DATA } from "@/lib/domain/app-data";
import { rejectNextWrite, resumeAllWrites, resumeNextWrite } from "@/tests/support/write-control";

import { createWriteQueue } from "./write-queue";

let storage;
let queue;
let data;
let flushOutcomes;

beforeEach(() => {
  storage = createFakeStorage({
    profiles: "old",
    results: "old",
    sessions: "old",
    settings: "old",
  });
  storage.shouldSuspendWrites = true;
  jest.spyOn(storage, "setItem");
  data = EMPTY_APP_DATA;
  flushOutcomes = [];
  queue = createWriteQueue({
    storage,
    onFlushSuccess: () => flushOutcomes.push("success"),
    onFlushFailure: () => flushOutcomes.push("failure"),
  });
});

/** Saves one change that sets each of `keys` to `[revision]`. */
function saveRevision(revision, keys) {
  const previousData = data;
  data = { ...data, ...Object.fromEntries(keys.map((key) => [key, [revision]])) };
  queue.saveChanges(previousData, data);
}

/** Each started `setItem` call as its key and revision, such as "results 1". */
function listWrites() {
  return storage.setItem.mock.calls.map(([key, value]) => `${key} ${JSON.parse(value)}`);
}

describe("a flush", () => {
  test("starts synchronously with the change", () => {
    saveRevision(1, ["sessions"]);

    expect(listWrites()).toEqual(["sessions 1"]);
  });

  test("writes only the changed keys", async () => {
    saveRevision(1, ["results"]);
    await resumeAllWrites(storage);

    expect(listWrites()).toEqual(["results 1"]);
  });

  test("writes in the order profiles, results, sessions, settings", async () => {
    saveRevision(1, ["settings", "sessions", "results", "profiles"]);
    await resumeAllWrites(storage);

    expect(listWrites()).toEqual(["profiles 1", "results 1", "sessions 1", "settings 1"]);
  });

  test("has one write in flight at a time", async () => {
    saveRevision(1, ["profiles", "results", "sessions"]);
    saveRevision(2, ["settings"]);
    queue.retryWrites();
    await resumeNextWrite(storage);

    expect(listWrites()).toEqual(["profiles 1", "results 1"]);
  });

  test("is followed by one flush for all changes made while it ran", async () => {
    [1, 2, 3, 4].forEach((revision) => saveRevision(revision, ["sessions"]));
    await resumeAllWrites(storage);

    expect(listWrites()).toEqual(["sessions 1", "sessions 4"]);
  });

  test("writes every key from the snapshot taken at its start", async () => {
    saveRevision(1, ["results", "sessions"]);
    saveRevision(2, ["results", "sessions"]);
    await resumeAllWrites(storage);

    expect(listWrites()).toEqual(["results 1", "sessions 1", "results 2", "sessions 2"]);
  });
});

describe("after the second of three writes fails", () => {
  beforeEach(async () => {
    saveRevision(1, ["profiles", "results", "sessions"]);
    await resumeNextWrite(storage);
    await rejectNextWrite(storage);
  });

  test("the flush stops", () => {
    expect(listWrites()).toEqual(["profiles 1", "results 1"]);
  });

  test("the failure is reported once", () => {
    expect(flushOutcomes).toEqual(["failure"]);
  });

  test("retryWrites resumes at the failed key", async () => {
    queue.retryWrites();
    await resumeAllWrites(storage);

    expect(listWrites().slice(2)).toEqual(["results 1", "sessions 1"]);
  });

  test("each retry reports its own outcome", async () => {
    queue.retryWrites();
    await rejectNextWrite(storage);
    queue.retryWrites();
    await resumeAllWrites(storage);

    expect(flushOutcomes).toEqual(["failure", "failure", "success"]);
  });

  test("the next change finishes the failed snapshot before it takes a new one", async () => {
    saveRevision(2, ["profiles", "sessions"]);
    await resumeAllWrites(storage);

    expect(listWrites().slice(2)).toEqual(["results 1", "sessions 1", "profiles 2", "sessions 2"]);
  });

  test("clearStorage discards the failed snapshot", async () => {
    queue.clearStorage();
    await resumeAllWrites(storage);

    expect(storage.snapshots.slice(1)).toEqual([{}]);
  });
});

describe("clearStorage during a write", () => {
  beforeEach(() => {
    saveRevision(1, ["results", "sessions"]);
    saveRevision(2, ["settings"]);
    queue.clearStorage();
  });

  async function listFinalKeys() {
    await resumeAllWrites(storage);
    return [...storage.values.keys()];
  }

  test("leaves storage empty", async () => {
    expect(await listFinalKeys()).toEqual([]);
  });

  test("discards the writes that have not started", async () => {
    await resumeAllWrites(storage);

    expect(listWrites()).toEqual(["results 1"]);
  });

  test("leaves storage empty when the write in flight fails", async () => {
    await rejectNextWrite(storage);

    expect(await listFinalKeys()).toEqual([]);
  });

  test("saves a later change after the removal", async () => {
    saveRevision(3, ["profiles"]);

    expect(await listFinalKeys()).toEqual(["profiles"]);
  });

  test("repeats a failed removal before it saves a later change", async () => {
    await resumeNextWrite(storage);
    await rejectNextWrite(storage);
    saveRevision(3, ["profiles"]);

    expect(await listFinalKeys()).toEqual(["profiles"]);
  });
});
