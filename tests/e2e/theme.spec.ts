import { expect } from "@playwright/test";

import { seedStorage, selectTab } from "@/scripts/browser/app-driver";
import { NEW_PROFILE_DATA } from "@/scripts/scenarios/sample-data";

import { test } from "./fixtures";

const DARK_THEME_TEXT_COLOR = "rgb(245, 244, 250)";
const LIGHT_THEME_TEXT_COLOR = "rgb(23, 21, 43)";

test.use({ colorScheme: "dark" });

test.beforeEach(async ({ page }) => {
  await seedStorage(page, NEW_PROFILE_DATA);
  await page.goto("/settings");
});

test("follows a dark system theme by default", async ({ page }) => {
  await expect(page.getByRole("heading")).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
});

test("applies the light theme as soon as it is selected", async ({ page }) => {
  await selectTab(page, "Light");

  await expect(page.getByRole("heading")).toHaveCSS("color", LIGHT_THEME_TEXT_COLOR);
});

test("keeps the selected theme after a reload", async ({ page }) => {
  await selectTab(page, "Light");
  await page.reload();

  await expect(page.getByRole("heading")).toHaveCSS("color", LIGHT_THEME_TEXT_COLOR);
});
