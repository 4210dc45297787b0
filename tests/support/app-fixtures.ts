import { buildProfile, buildResult, buildSession } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";

export const ANA = buildProfile("Ana");
export const BEN = buildProfile("Ben", { avatar: "🐼" });

/** A session of Ana's that is open at its last item, with every item answered. */
export function buildAnsweredSession(testId, overrides) {
  return buildSession(ANA, testId, getTestDefinition(testId).items.length, overrides);
}

export function buildResults(profile, testIds) {
  return testIds.map((testId) => buildResult(profile, testId));
}
