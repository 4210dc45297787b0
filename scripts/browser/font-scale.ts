import type { Page } from "@playwright/test";

import { getMaxFontScale, TEXT_STYLES } from "@/lib/theme/typography";

/**
 * Simulates a phone's text size setting, which react-native-web fixes at 1. The served bundle
 * reports `fontScale`, and the stylesheet's text sizes are multiplied as a phone multiplies them.
 * Text that opts out of scaling has inline sizes, which stay unchanged.
 */
export async function simulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route("**/*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale:1,", `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });

  const replacements = Object.values(TEXT_STYLES).flatMap(({ fontSize, lineHeight }) => {
    const multiplier = Math.min(fontScale, getMaxFontScale(fontSize));
    return [
      { property: "font-size", size: fontSize, multiplier },
      { property: "line-height", size: lineHeight, multiplier },
    ];
  });
  await page.addInitScript((replacements) => {
    addEventListener("DOMContentLoaded", () => {
      const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
      for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
        const match = replacements.find(
          ({ property, size }) => style.getPropertyValue(property) === `${size}px`,
        );
        if (match) {
          style.setProperty(match.property, `${match.size * match.multiplier}px`);
        }
      }
    });
  }, replacements);
}
