import { createFakeStorage } from "@/dev/fake-storage";
import { buildProfile, buildResult, buildSession, buildStorageValues } from "@/dev/sample-records";
import { spyOnWarnings } from "@/tests/support/warning-spy";

import { loadAppData } from "./loading";

const DEFAULT_SETTINGS = {
  schemaVersion: 1,
  theme: "system",
  defaultAnswerMode: "text",
  autoAdvance: false,
  activeProfileId: null,
};

const ana = buildProfile("Ana");

function loadValues(values) {
  return loadAppData(createFakeStorage(values));
}

spyOnWarnings();

test("loads empty lists and the default settings on a fresh install, without a warning", async () => {
  const data = await loadValues({});

  expect(data).toMatchObject({
    profiles: [],
    results: [],
    sessions: [],
    settings: DEFAULT_SETTINGS,
  });
  expect(console.warn).not.toHaveBeenCalled();
});

test("logs the key and the number of invalid lines, but not their content", async () => {
  await loadValues({ profiles: '{"id":"a","name":"Ana\n{"id":"b","name":"Ben"}' });

  expect(console.warn.mock.calls).toEqual([
    ['Skipped 2 invalid record(s) in storage key "profiles"'],
  ]);
});

test.each([
  { currentIndex: 999 },
  { currentIndex: -1 },
  { answers: { r01: 9 } },
  { testId: "unknown" },
  { updatedAt: "yesterday" },
])("skips only the session with %j", async (overrides) => {
  const validSession = buildSession(ana, "jung", 3);
  const sessions = [buildSession(ana, "riasec", 3, overrides), validSession];

  const data = await loadValues(buildStorageValues({ sessions }));

  expect(data.sessions).toEqual([validSession]);
});

test("skips a result with a score above 100", async () => {
  const results = [buildResult(ana, "eq", { scores: { total: 101 } })];

  expect((await loadValues(buildStorageValues({ results }))).results).toEqual([]);
});

test("loads records of an older version whose items and scales are unknown", async () => {
  const oldFields = { testVersion: 0, answers: { x01: 3 } };
  const records = {
    sessions: [buildSession(ana, "riasec", 1, { ...oldFields, currentIndex: 59 })],
    results: [buildResult(ana, "eq", { testVersion: 0, scores: { X: 90 } })],
  };

  expect(await loadValues(buildStorageValues(records))).toMatchObject(records);
});

describe("settings", () => {
  test.each(['{"theme":"da', "null", "[]"])(
    "fall back to the defaults for %s",
    async (settings) => {
      expect((await loadValues({ settings })).settings).toEqual(DEFAULT_SETTINGS);
    },
  );

  test("keep their valid fields when another field is invalid", async () => {
    const data = await loadValues({ settings: '{"theme":"sepia","autoAdvance":true}' });

    expect(data.settings).toEqual({ ...DEFAULT_SETTINGS, autoAdvance: true });
  });
});
