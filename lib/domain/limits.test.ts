import { buildAppData, buildProfile, buildResult, buildSession } from "@/dev/sample-records";

import { isProfileLimitReached, isResultLimitReached } from "./limits";

const profile = buildProfile("Ana");

function buildDataWithResults(resultCount, sessions = []) {
  return buildAppData({ results: Array(resultCount).fill(buildResult(profile, "eq")), sessions });
}

test("reaches the profile limit at 50 profiles", () => {
  expect(isProfileLimitReached(buildAppData({ profiles: Array(49).fill(profile) }))).toBe(false);
  expect(isProfileLimitReached(buildAppData({ profiles: Array(50).fill(profile) }))).toBe(true);
});

test("reaches the result limit at 1,500 results", () => {
  expect(isResultLimitReached(buildDataWithResults(1499))).toBe(false);
  expect(isResultLimitReached(buildDataWithResults(1500))).toBe(true);
});

test("counts a session in progress as a result", () => {
  const data = buildDataWithResults(1499, [buildSession(profile, "eq", 0)]);

  expect(isResultLimitReached(data)).toBe(true);
});

test.each(["completed", "abandoned"])("does not count a session that is %s", (status) => {
  const data = buildDataWithResults(1499, [buildSession(profile, "eq", 0, { status })]);

  expect(isResultLimitReached(data)).toBe(false);
});
