import type { Locator, Page } from "@playwright/test";

import { buildStorageValues, type SampleData } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import type { TestId } from "@/lib/domain/identifiers";

/** Fills the storage of the web build before the first load. Later reloads keep the app's writes. */
export async function seedStorage(page: Page, sampleData: SampleData): Promise<void> {
  await page.addInitScript((values) => {
    if (sessionStorage.getItem("isSeeded") === null) {
      sessionStorage.setItem("isSeeded", "true");
      Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, buildStorageValues(sampleData));
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole("tab", { name, exact: true });
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await getTab(page, name).click();
}

/** Opens the first question of a test from Home. */
export async function startTest(page: Page, testId: TestId): Promise<void> {
  await pressButton(page, new RegExp(`^${getTestDefinition(testId).title}, `));
  await page.getByRole("tablist", { name: "Answer with" }).waitFor();
  await pressButton(page, "Start");
}

/** Drags `locator` to the left by `distance` pixels, and leaves the pointer down. */
export async function dragLeft(locator: Locator, distance: number): Promise<void> {
  await locator.hover();
  const { x, y, width, height } = await locator.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2 - distance, y + height / 2, { steps: 8 });
}

export async function waitForAnimations(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== "running"),
  );
}
