import type { Page } from "@playwright/test";

import { buildResult } from "@/dev/sample-records";
import { TEST_IDS, type TestId } from "@/lib/domain/identifiers";
import type { Result, Scores } from "@/lib/domain/records";
import { selectTab } from "@/scripts/browser/app-driver";

import { ANA, LONG_NAME_PROFILE } from "./sample-data";
import type { Scenario } from "./scenario";

const RIASEC_PATTERNS: Record<string, Scores> = {
  tied: { R: 0, I: 0, A: 100, S: 100, E: 0, C: 0 },
  "single-peak": { R: 0, I: 0, A: 0, S: 0, E: 0, C: 100 },
  flat: { R: 57, I: 64, A: 54, S: 61, E: 50, C: 57 },
  low: { R: 32, I: 11, A: 25, S: 18, E: 7, C: 4 },
  uniform: { R: 0, I: 0, A: 0, S: 0, E: 0, C: 0 },
};

const READ_ONLY_RESULT = buildResult(ANA, "eq");

export const RESULT_SCENARIOS: Scenario[] = [
  ...TEST_IDS.map((testId) => buildResultScenario(testId, buildResult(ANA, testId))),
  ...Object.entries(RIASEC_PATTERNS).map(([name, targetScores]) =>
    buildResultScenario(name, buildResult(ANA, "riasec", { targetScores })),
  ),
  buildRetakeScenario("anchors", { autonomy: 70, service: 75, security: 60 }),
  buildRetakeScenario("jung", { E: 75, I: 25, S: 29, N: 71 }),
  buildRetakeScenario("eq", { empathy: 75, selfAwareness: 66, selfRegulation: 56 }),
  buildResultScenario(
    "older-version",
    buildResult(ANA, "traits", {
      testVersion: 0,
      label: "Modesty–Curiosity",
      scores: { modesty: 90, openness: 71, stability: 42 },
    }),
  ),
  { ...buildResultScenario("jobs", buildResult(ANA, "riasec")), interact: scrollToJobs },
  {
    ...buildResultScenario(
      "jobs-filtered",
      buildResult(ANA, "riasec", { targetScores: { R: 25, I: 100, A: 61, S: 43, E: 61, C: 25 } }),
    ),
    async interact(page) {
      await selectTab(page, "Under a year");
      await scrollToJobs(page);
    },
  },
  {
    name: "result-read-only",
    data: { profiles: [LONG_NAME_PROFILE], results: [READ_ONLY_RESULT] },
    path: `/results/${READ_ONLY_RESULT.id}`,
  },
];

function buildResultScenario(
  name: string,
  result: Result,
  earlierResults: Result[] = [],
): Scenario {
  return {
    name: `result-${name}`,
    data: { profiles: [ANA], results: [...earlierResults, result] },
    path: `/results/${result.id}?source=test`,
  };
}

function buildRetakeScenario(testId: TestId, previousScores: Scores): Scenario {
  const previousResult = buildResult(ANA, testId, {
    targetScores: previousScores,
    completedAt: "2026-09-03T12:00:00.000Z",
  });
  return buildResultScenario(`retake-${testId}`, buildResult(ANA, testId), [previousResult]);
}

async function scrollToJobs(page: Page): Promise<void> {
  await page
    .getByRole("heading", { name: "Jobs that match your mix" })
    .evaluate((heading) => heading.scrollIntoView());
}
