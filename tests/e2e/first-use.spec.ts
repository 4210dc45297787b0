import { expect } from "@playwright/test";

import { buildAnswers } from "@/dev/sample-answers";
import { SAMPLE_SCORES } from "@/dev/sample-records";
import { getTestDefinition, TEST_DEFINITIONS } from "@/lib/catalog";
import { pressButton, startTest } from "@/scripts/browser/app-driver";

import { test } from "./fixtures";
import { answerItems, createProfile, selectProfile } from "./user-actions";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await createProfile(page, "Ana");
  await selectProfile(page, "Ana");
});

test("resumes Career type after a reload and shows the six scores and the code", async ({
  page,
}) => {
  const definition = getTestDefinition("riasec");
  const answers = buildAnswers(definition, SAMPLE_SCORES.riasec);
  await startTest(page, "riasec");
  await answerItems(page, definition.items.slice(0, 9), answers);

  await page.goto("/");
  await expect(page.getByText("In progress 9/42")).toBeVisible();
  await pressButton(page, "Continue");
  await expect(page.getByText("10 / 42")).toBeVisible();
  await answerItems(page, definition.items.slice(9), answers);

  await expect(page.getByRole("img", { name: "Code IAS" })).toBeVisible();
  const scores = await page
    .getByRole("progressbar")
    .evaluateAll((bars) => bars.map((bar) => `${bar.ariaLabel} ${bar.ariaValueNow}`));
  expect(scores).toEqual([
    "Investigative 89",
    "Artistic 86",
    "Social 64",
    "Enterprising 46",
    "Realistic 39",
    "Conventional 29",
  ]);
});

test("fills the star after all seven tests", async ({ page }) => {
  test.slow();

  for (const definition of TEST_DEFINITIONS) {
    await startTest(page, definition.id);
    await answerItems(
      page,
      definition.items,
      buildAnswers(definition, SAMPLE_SCORES[definition.id]),
    );
    await pressButton(page, "Home");
  }

  await expect(page.getByRole("heading", { name: "All seven done" })).toBeVisible();
});
