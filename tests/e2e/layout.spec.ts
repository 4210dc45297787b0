import { expect, test } from "@playwright/test";

import { getButton } from "@/scripts/browser/app-driver";
import { simulateFontScale } from "@/scripts/browser/font-scale";
import { VIEWPORTS } from "@/scripts/browser/viewports";
import { ALL_SCENARIOS } from "@/scripts/scenarios/all-scenarios";
import { openScenario } from "@/scripts/scenarios/scenario";

import { findLayoutDefects } from "./layout-audit";

const findScenarios = (prefix) => ALL_SCENARIOS.filter(({ name }) => name.startsWith(prefix));

test.use({ viewport: VIEWPORTS.smallPhone });

for (const fontScale of [1, 2]) {
  test.describe(`at 320×568 with ${fontScale * 100}% text`, () => {
    test.beforeEach(({ page }) => simulateFontScale(page, fontScale));

    for (const scenario of ALL_SCENARIOS) {
      test(`${scenario.name} has no layout defect`, async ({ page }) => {
        await openScenario(page, scenario);

        expect(await page.evaluate(findLayoutDefects)).toEqual([]);
      });
    }

    for (const scenario of findScenarios("question-longest")) {
      test(`${scenario.name} keeps Next visible while each option is selected`, async ({
        page,
      }) => {
        await openScenario(page, scenario);

        for (const option of await page.getByRole("radio").all()) {
          await option.check();
          await expect(getButton(page, "Next")).toBeInViewport({ ratio: 1 });
        }
        await expect(page.getByRole("radio").last()).toBeChecked();
      });
    }
  });
}

test("the simulated 200% text size doubles a button label", async ({ page }) => {
  await simulateFontScale(page, 2);
  await page.goto("/");

  await expect(page.getByText("Create profile")).toHaveCSS("font-size", "34px");
});

test("all five options of the longest item are visible without scrolling", async ({ page }) => {
  await openScenario(page, findScenarios("question-longest-likert-text")[0]);

  await expect(page.getByRole("radio").nth(4)).toBeInViewport({ ratio: 1 });
});

test("the summary of a single high score is in the first viewport", async ({ page }) => {
  await openScenario(page, findScenarios("result-single-peak")[0]);

  const summary = page.getByRole("heading", { name: /^Conventional–/ }).locator("+ *");
  await expect(summary).toBeInViewport({ ratio: 1 });
});
