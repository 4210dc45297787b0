import { expect } from "@playwright/test";

import { dragLeft, getButton, pressButton, seedStorage } from "@/scripts/browser/app-driver";
import { SINGLE_PROFILE_DATA } from "@/scripts/scenarios/sample-data";

import { test } from "./fixtures";

test.beforeEach(async ({ page }) => {
  await seedStorage(page, SINGLE_PROFILE_DATA);
  await page.goto("/history");
  await dragLeft(getButton(page, /ENFP/), 150);
  await page.mouse.up();
  await page.getByText("Result deleted").waitFor();
});

test("removes a swiped result from storage", async ({ page }) => {
  await page.reload();

  await expect(getButton(page, /Curiosity–Kindness/)).toBeVisible();
  await expect(getButton(page, /ENFP/)).toHaveCount(0);
});

test("stores a swiped result again after Undo", async ({ page }) => {
  await pressButton(page, "Undo");
  await page.reload();

  await expect(getButton(page, /ENFP/)).toBeVisible();
});
