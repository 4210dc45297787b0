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
      { original: `{font-size:${fontSize}px`, scaled: `{font-size:${fontSize * multiplier}px` },
      {
        original: `{line-height:${lineHeight}px`,
        scaled: `{line-height:${lineHeight * multiplier}px`,
      },
    ];
  });
  await page.addInitScript((replacements) => {
    const insertRule = Reflect.get(CSSStyleSheet.prototype, "insertRule");
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const match = replacements.find(({ original }) => rule.includes(original));
      return insertRule.call(
        this,
        match ? rule.replace(match.original, match.scaled) : rule,
        index,
      );
    };
  }, replacements);
}
