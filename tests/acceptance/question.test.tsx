import { screen } from "@testing-library/react-native";

import { buildSession } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { loadAppData } from "@/lib/persistence/loading";
import {
  advanceTime,
  answerQuestions,
  doubleTapElement,
  launchApp,
  performSystemBack,
  pressButton,
  selectRadio,
  startTest,
} from "@/tests/support/app-driver";
import { ANA } from "@/tests/support/app-fixtures";
import { listAnnouncements } from "@/tests/support/device-mocks";
import {
  getButton,
  getHeading,
  getQuestionProgress,
  getTestCard,
  listLabels,
  listStackScreens,
} from "@/tests/support/screen-queries";

const { items: ITEMS } = getTestDefinition("riasec");
const AUTO_ADVANCE_DELAY_MS = 250;

/** Opens Career type at its first unanswered item. */
async function launchOnQuestion(answerCount, settings) {
  const sessions = [buildSession(ANA, "riasec", answerCount)];
  const services = await launchApp({ profiles: [ANA], sessions, settings });
  await pressButton("Continue");
  return services;
}

describe("answering", () => {
  test("the first item shows five options, with Back and Next disabled", async () => {
    const expectedLabels = ["Hate it", "Dislike it", "Not sure", "Like it", "Love it"];
    await launchOnQuestion(0);

    expect(getHeading(ITEMS[0].text)).toBeVisible();
    expect(screen.getByRole("progressbar")).toHaveTextContent("1 / 42");
    expect(listLabels("radio")).toEqual(expectedLabels);
    expect(getButton("Back")).toBeDisabled();
    expect(getButton("Next")).toBeDisabled();
  });

  test("stores an answer without waiting for Next or a timer", async () => {
    const { storage } = await launchOnQuestion(0);

    await selectRadio("Like it");

    expect((await loadAppData(storage)).sessions[0].answers).toEqual({ r01: 4 });
  });

  test("two quick answers and a double tap on Next keep the second and advance once", async () => {
    const { storage } = await launchOnQuestion(0);
    await selectRadio("Hate it");
    await selectRadio("Love it");

    await doubleTapElement(getButton("Next"));

    expect(getQuestionProgress()).toBe("Question 2 of 42");
    expect((await loadAppData(storage)).sessions[0].answers).toEqual({ r01: 5 });
  });

  test.each([
    [249, "Question 2 of 42"],
    [250, "Question 3 of 42"],
  ])(
    "on answered items, a second Next after %i ms ends at %s",
    async (delayMs, expectedProgress) => {
      await launchOnQuestion(2);
      await pressButton("Back");
      await pressButton("Back");

      await pressButton("Next");
      await advanceTime(delayMs);
      await pressButton("Next");

      expect(getQuestionProgress()).toBe(expectedProgress);
    },
  );

  test("a double tap on the last Next stores one result and opens one screen", async () => {
    const { storage } = await launchOnQuestion(42);

    await doubleTapElement(getButton("Next"));

    expect(getHeading("Investigative–Artistic")).toBeVisible();
    expect(listStackScreens()).toHaveLength(2);
    expect((await loadAppData(storage)).results).toHaveLength(1);
  });

  test("plays a selection haptic for an answer and a success haptic at the end", async () => {
    const { haptics } = await launchOnQuestion(40);

    await answerQuestions(["Like it", "Love it"]);

    expect(haptics.effects).toEqual(["selection", "selection", "success"]);
  });

  test("announces each new question once", async () => {
    await launchOnQuestion(0);

    await answerQuestions(["Like it"]);

    expect(listAnnouncements()).toEqual([
      `Question 1. ${ITEMS[0].text}`,
      `Question 2. ${ITEMS[1].text}`,
    ]);
  });
});

describe.each([
  ["Pause", () => pressButton("Pause")],
  ["the system's Back", performSystemBack],
])("%s", (_, pauseTest) => {
  test("returns to Home and keeps the answers", async () => {
    await launchOnQuestion(3);
    await selectRadio("Like it");

    await pauseTest();

    expect(getTestCard("riasec")).toHaveTextContent(/In progress 4\/42/);
  });

  test("skips Test Intro", async () => {
    await launchApp({ profiles: [ANA] });
    await startTest("riasec");

    await pauseTest();

    expect(getHeading("Tests")).toBeVisible();
  });

  test("cancels a pending auto-advance", async () => {
    const { storage } = await launchOnQuestion(3, { autoAdvance: true });
    await selectRadio("Like it");

    await pauseTest();
    await advanceTime(AUTO_ADVANCE_DELAY_MS);

    expect((await loadAppData(storage)).sessions[0].currentIndex).toBe(3);
  });
});

describe("auto-advance", () => {
  test("is off by default", async () => {
    await launchOnQuestion(0);

    await selectRadio("Like it");
    await advanceTime(AUTO_ADVANCE_DELAY_MS);

    expect(getQuestionProgress()).toBe("Question 1 of 42");
  });

  test("opens the next item 250 ms after an answer", async () => {
    await launchOnQuestion(0, { autoAdvance: true });
    await selectRadio("Like it");

    await advanceTime(249);
    expect(getQuestionProgress()).toBe("Question 1 of 42");

    await advanceTime(1);
    expect(getQuestionProgress()).toBe("Question 2 of 42");
  });

  test("two answers within the delay advance once, with the second", async () => {
    const { storage } = await launchOnQuestion(0, { autoAdvance: true });
    await selectRadio("Hate it");
    await advanceTime(200);

    await selectRadio("Love it");
    await advanceTime(4 * AUTO_ADVANCE_DELAY_MS);

    expect((await loadAppData(storage)).sessions).toMatchObject([
      { currentIndex: 1, answers: { r01: 5 } },
    ]);
  });

  test.each([
    ["Back", "Question 3 of 42"],
    ["Next", "Question 5 of 42"],
  ])("%s replaces the pending advance", async (buttonName, expectedProgress) => {
    await launchOnQuestion(3, { autoAdvance: true });
    await selectRadio("Like it");

    await pressButton(buttonName);
    await advanceTime(4 * AUTO_ADVANCE_DELAY_MS);

    expect(getQuestionProgress()).toBe(expectedProgress);
  });

  test("waits for Next on the last item", async () => {
    await launchOnQuestion(41, { autoAdvance: true });

    await selectRadio("Like it");
    await advanceTime(AUTO_ADVANCE_DELAY_MS);

    expect(getQuestionProgress()).toBe("Question 42 of 42");
  });
});

describe("answer mode", () => {
  test("a screen reader gets an emoji option's label and state, but not its emoji", async () => {
    await launchOnQuestion(0, { defaultAnswerMode: "emoji" });

    await selectRadio("Like it");

    const option = screen.getByRole("radio", { selected: true });
    expect(option).toHaveAccessibleName("Like it");
    expect(option).toHaveTextContent(/🙂/);
    expect(screen.queryByText("🙂")).toBeNull();
  });

  test("switching keeps the selected option", async () => {
    await launchOnQuestion(0);
    await selectRadio("Love it");

    await pressButton("Answer with emoji");

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("😍Love it");
  });

  test("switching sets the profile's override and leaves the default", async () => {
    const { storage } = await launchOnQuestion(0);

    await pressButton("Answer with emoji");

    expect(await loadAppData(storage)).toMatchObject({
      profiles: [{ answerMode: "emoji" }],
      settings: { defaultAnswerMode: "text" },
    });
  });

  test("switching back to the default clears the override", async () => {
    const { storage } = await launchOnQuestion(0, { defaultAnswerMode: "emoji" });
    await pressButton("Answer with text");

    await pressButton("Answer with emoji");

    expect((await loadAppData(storage)).profiles[0].answerMode).toBeNull();
  });
});
