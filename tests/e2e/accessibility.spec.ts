import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { COLOR_SCHEMES, setColorScheme } from "@/scripts/browser/color-scheme";
import { ALL_SCENARIOS } from "@/scripts/scenarios/all-scenarios";
import { openScenario } from "@/scripts/scenarios/scenario";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const scenario of ALL_SCENARIOS) {
  test(`${scenario.name} has no WCAG A or AA violation in either theme`, async ({ page }) => {
    await openScenario(page, scenario);

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();

      const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
      expect(failures, colorScheme).toEqual([]);
    }
  });
}
