import { expect, type Page } from "@playwright/test";

import { THEME_COLORS, type ColorScheme } from "@/lib/theme/colors";

export const COLOR_SCHEMES: ColorScheme[] = ["light", "dark"];

/** Sets the system color scheme, and waits until the app has applied it. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const channels = Buffer.from(THEME_COLORS[colorScheme].background.slice(1), "hex");
  await expect(page.locator("body")).toHaveCSS("background-color", `rgb(${channels.join(", ")})`);
}
