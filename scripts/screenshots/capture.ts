import { test } from "@playwright/test";

import { COLOR_SCHEMES, setColorScheme } from "@/scripts/browser/color-scheme";
import { simulateFontScale } from "@/scripts/browser/font-scale";
import { VIEWPORTS } from "@/scripts/browser/viewports";
import { ALL_SCENARIOS } from "@/scripts/scenarios/all-scenarios";
import { openScenario } from "@/scripts/scenarios/scenario";

const OUTPUT_DIRECTORY = "dist/screenshots";
const DOCS_DIRECTORY = "docs/images";

/** The screenshots that the README shows. They are written to `DOCS_DIRECTORY` as well. */
const DOCS_SCREENSHOTS = [
  "390x844/dark/home",
  "390x844/light/question-likert-emoji",
  "390x844/dark/result-riasec",
  "390x844/light/result-jobs",
];

const DISPLAYS = [
  ...Object.values(VIEWPORTS).map((viewport) => ({ viewport, fontScale: 1, suffix: "" })),
  { viewport: VIEWPORTS.phone, fontScale: 2, suffix: "-large-text" },
];

test.use({ deviceScaleFactor: 2 });

for (const { viewport, fontScale, suffix } of DISPLAYS) {
  const displayName = `${viewport.width}x${viewport.height}${suffix}`;

  for (const scenario of ALL_SCENARIOS) {
    test(`${displayName}/${scenario.name}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      if (fontScale !== 1) {
        await simulateFontScale(page, fontScale);
      }
      await openScenario(page, scenario);

      for (const colorScheme of COLOR_SCHEMES) {
        const screenshotName = `${displayName}/${colorScheme}/${scenario.name}`;
        await setColorScheme(page, colorScheme);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${screenshotName}.png` });
        if (DOCS_SCREENSHOTS.includes(screenshotName)) {
          await page.screenshot({ path: `${DOCS_DIRECTORY}/${scenario.name}.png` });
        }
      }
    });
  }
}
