import { buildProfile, buildResult, buildSession, type SampleData } from "@/dev/sample-records";
import { TEST_IDS } from "@/lib/domain/identifiers";
import { MAX_NAME_LENGTH } from "@/lib/domain/profile-name";

export const ANA = buildProfile("Ana");
export const LONG_NAME_PROFILE = { ...ANA, name: "W".repeat(MAX_NAME_LENGTH) };
const BEN = buildProfile("Ben", { avatar: "🐼" });

const ANA_RESULTS = [
  buildResult(ANA, "eq", { completedAt: "2026-09-03T12:00:00.000Z" }),
  buildResult(ANA, "intro", { completedAt: "2027-01-04T12:00:00.000Z" }),
  buildResult(ANA, "traits", { completedAt: "2027-01-08T12:00:00.000Z" }),
  buildResult(ANA, "jung", { completedAt: "2027-01-09T12:00:00.000Z" }),
];

export const NEW_PROFILE_DATA: SampleData = { profiles: [ANA] };

export const SINGLE_PROFILE_DATA: SampleData = {
  profiles: [ANA],
  results: ANA_RESULTS,
  sessions: [buildSession(ANA, "riasec", 9)],
};

export const LONG_NAME_DATA: SampleData = { ...SINGLE_PROFILE_DATA, profiles: [LONG_NAME_PROFILE] };

export const OUTDATED_SESSION_DATA: SampleData = {
  profiles: [ANA],
  sessions: [buildSession(ANA, "eq", 9, { testVersion: 0 })],
};

export const MULTI_PROFILE_DATA: SampleData = {
  profiles: [ANA, BEN, buildProfile("Mom", { avatar: "🦉" })],
  results: [...ANA_RESULTS, ...TEST_IDS.map((testId) => buildResult(BEN, testId))],
};
