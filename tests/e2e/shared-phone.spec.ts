import { expect } from "@playwright/test";

import { getButton, pressButton, seedStorage, selectTab } from "@/scripts/browser/app-driver";
import { SINGLE_PROFILE_DATA } from "@/scripts/scenarios/sample-data";

import { test } from "./fixtures";
import { createProfile, openProfilePicker, selectProfile } from "./user-actions";

test.beforeEach(async ({ page }) => {
  await seedStorage(page, SINGLE_PROFILE_DATA);
  await page.goto("/");
  await selectTab(page, "History");
  await openProfilePicker(page);
  await createProfile(page, "Ben");
  await selectProfile(page, "Ben");
});

test("shows a second person none of the first person's results", async ({ page }) => {
  await selectTab(page, "History");

  await expect(page.getByText("No results yet — take your first test")).toBeVisible();
  await expect(page.getByText("ENFP")).toHaveCount(0);
});

test("keeps the first person's results after switching back", async ({ page }) => {
  await openProfilePicker(page);
  await selectProfile(page, "Ana");
  await selectTab(page, "History");

  await expect(getButton(page, /ENFP/)).toBeVisible();
});

test("reopens on the picker with the last profile marked", async ({ page }) => {
  await page.goto("/");

  await expect(getButton(page, "Ben, 0 of 7 tests completed, last used")).toBeVisible();
});

test("keeps the other profile when the active one is deleted", async ({ page }) => {
  await openProfilePicker(page);
  await pressButton(page, "Options for Ben");
  await pressButton(page, "Delete profile");
  await pressButton(page, "Delete");

  await expect(getButton(page, /tests completed/)).toHaveAccessibleName(
    "Ana, 4 of 7 tests completed",
  );
});

test("returns to the empty picker after all data is cleared", async ({ page }) => {
  await selectTab(page, "Settings");
  await pressButton(page, "Clear all data");
  await page.getByRole("textbox").fill(" delete ");
  await pressButton(page, "Clear all");

  await expect(page.getByText("No profiles yet")).toBeVisible();
});
