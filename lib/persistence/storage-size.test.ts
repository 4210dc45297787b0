import { buildProfile, buildResult, buildSession, buildStorageValues } from "@/dev/sample-records";
import { TEST_DEFINITIONS } from "@/lib/catalog";
import { MAX_PROFILE_COUNT, MAX_RESULT_COUNT } from "@/lib/domain/limits";
import { MAX_NAME_LENGTH } from "@/lib/domain/profile-name";

const MAX_VALUE_BYTES = 1_800_000;

// JSON escapes a control character as 6 bytes, which is more than any other code point takes.
const profile = buildProfile("\u0001".repeat(MAX_NAME_LENGTH), { answerMode: "emoji" });

function measureBytes(key, sampleData) {
  return Buffer.byteLength(buildStorageValues(sampleData)[key], "utf8");
}

/** Larger than any real result: every score has three digits, and the label names every scale. */
function buildLargestResult({ id, scales }) {
  const result = buildResult(profile, id);
  const scores = Object.fromEntries(Object.keys(result.scores).map((key) => [key, 100]));
  return { ...result, scores, label: scales.map(({ label }) => label).join("–") };
}

test.each(["profiles", "settings"])("%s stays under 1.8 MB at the profile limit", (key) => {
  const profiles = Array(MAX_PROFILE_COUNT).fill(profile);

  expect(measureBytes(key, { profiles })).toBeLessThan(MAX_VALUE_BYTES);
});

test.each(TEST_DEFINITIONS)("results stays under 1.8 MB at the limit, all of $id", (definition) => {
  // Deleting a result, starting a test and undoing the deletion exceeds the limit by one.
  const results = Array(MAX_RESULT_COUNT + 1).fill(buildLargestResult(definition));

  expect(measureBytes("results", { results })).toBeLessThan(MAX_VALUE_BYTES);
});

test("sessions stays under 1.8 MB with a closed and a full session per profile and test", () => {
  const profileSessions = TEST_DEFINITIONS.flatMap(({ id, items }) => [
    buildSession(profile, id, 0, { status: "completed" }),
    buildSession(profile, id, items.length),
  ]);
  const sessions = Array(MAX_PROFILE_COUNT).fill(profileSessions).flat();

  expect(measureBytes("sessions", { sessions })).toBeLessThan(MAX_VALUE_BYTES);
});
