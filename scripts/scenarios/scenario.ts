import type { Page } from "@playwright/test";

import type { SampleData } from "@/dev/sample-records";
import { seedStorage, waitForAnimations } from "@/scripts/browser/app-driver";

/** One state of one screen, shared by the screenshots and the accessibility tests. */
export type Scenario = {
  name: string;
  data: SampleData;
  path: string;
  /** Runs in the page before the app loads. Playwright cannot serialize method shorthand. */
  initScript?: () => void;
  /** Runs after the first screen is visible. */
  interact?: (page: Page) => Promise<void>;
};

export async function openScenario(
  page: Page,
  { data, path, initScript, interact }: Scenario,
): Promise<void> {
  await seedStorage(page, data);
  if (initScript) {
    await page.addInitScript(initScript);
  }
  await page.goto(path);
  await page.getByRole("heading").first().waitFor();
  await interact?.(page);
  await waitForAnimations(page);
}

/** Toasts slide in with a script-driven animation, which `waitForAnimations` cannot observe. */
export async function waitForToast(page: Page): Promise<void> {
  await page.getByRole("alert").hover();
}
