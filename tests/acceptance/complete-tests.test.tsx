import { screen, within } from "@testing-library/react-native";

import { buildAnswers } from "@/dev/sample-answers";
import { SAMPLE_SCORES } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { loadAppData } from "@/lib/persistence/loading";
import { launchApp, pressElement, startTest } from "@/tests/support/app-driver";
import { ANA } from "@/tests/support/app-fixtures";
import { getButton, listScoreBars, listStackScreens } from "@/tests/support/screen-queries";

describe.each(["text", "emoji"])("in %s mode", (defaultAnswerMode) => {
  test.each([
    ["intro", "Social", "Social 91", "Your next test"],
    ["riasec", "Investigative–Artistic", "Investigative 89", "Jobs that match your mix"],
    ["traits", "Curiosity–Kindness", "Curiosity 83", "Work settings that may suit you"],
    ["interests", "Science–Arts", "Science 100", "How to read this"],
    ["jung", "Eager idea-sharer", "Outgoing versus Reflective, Evenly split 50", "ENFP at work"],
    ["anchors", "Independence–Service", "Independence 90", "When you choose a job"],
    ["eq", "High", "Reading others 89", "Exercises to try"],
  ])(
    "%s leads from Home to the result %s",
    async (testId, expectedTitle, expectedFirstBar, expectedSection) => {
      const definition = getTestDefinition(testId);
      const answers = buildAnswers(definition, SAMPLE_SCORES[testId]);
      const { storage } = await launchApp({ profiles: [ANA], settings: { defaultAnswerMode } });
      await startTest(testId);
      // Scoped queries skip Home, which stays mounted below and would dominate the run time.
      const questionScreen = within(listStackScreens().at(-1));
      const nextButton = getButton("Next");

      for (const item of definition.items) {
        const { label, emoji } = item.options.find(({ value }) => value === answers[item.id]);
        const option = questionScreen.getByRole("radio", { name: label });
        expect(questionScreen.getByRole("heading", { name: item.text })).toBeOnTheScreen();
        expect(hasEmoji(option, emoji)).toBe(defaultAnswerMode === "emoji");
        await pressElement(option);
        await pressElement(nextButton);
      }

      expect(screen.getAllByRole("heading")[1]).toHaveTextContent(expectedTitle);
      expect(listScoreBars()[0]).toBe(expectedFirstBar);
      expect(screen.getByText(expectedSection)).toBeVisible();
      expect((await loadAppData(storage)).results).toMatchObject([{ testId, answers }]);
    },
  );
});

function hasEmoji(option, emoji) {
  return within(option).queryByText(emoji, { includeHiddenElements: true }) !== null;
}
