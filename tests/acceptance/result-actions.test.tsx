import { screen } from "@testing-library/react-native";

import { buildResult } from "@/dev/sample-records";
import { loadAppData } from "@/lib/persistence/loading";
import {
  continueTest,
  finishTest,
  launchApp,
  openNewestResult,
  performSystemBack,
  pressButton,
  selectTab,
  startTest,
} from "@/tests/support/app-driver";
import { ANA, buildAnsweredSession } from "@/tests/support/app-fixtures";
import {
  getButton,
  getHeading,
  getQuestionProgress,
  getTestCard,
  listAlerts,
  listHistoryRows,
  listLabels,
  listStackScreens,
} from "@/tests/support/screen-queries";

describe("a new result", () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchApp({ profiles: [ANA], sessions: [buildAnsweredSession("intro")] }));
  });

  test.each([
    ["Home", () => pressButton("Home")],
    ["the system's Back", performSystemBack],
  ])("%s opens Home, not the questions", async (_, leaveResult) => {
    await finishTest("intro");

    await leaveResult();

    expect(getTestCard("intro")).toHaveTextContent(/Completed 20 Jan/);
    expect(listStackScreens()).toHaveLength(1);
  });

  test("Retake opens an unanswered question 1 and keeps the result", async () => {
    await finishTest("intro");

    await pressButton("Retake");

    expect(getQuestionProgress()).toBe("Question 1 of 20");
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
    expect((await loadAppData(storage)).results).toHaveLength(1);
  });

  test("the second tap on the last Next does not press Home, which appears under it", async () => {
    await continueTest("intro");
    await pressButton("Next");

    await pressButton("Home");

    expect(getButton("Share as text")).toBeVisible();
  });
});

describe("a result opened from History", () => {
  let sharing;

  beforeEach(async () => {
    ({ sharing } = await launchApp({ profiles: [ANA], results: [buildResult(ANA, "riasec")] }));
    await openNewestResult();
  });

  test("offers only Back and Share", () => {
    expect(listLabels("button")).toEqual(["Back", "Share as text"]);
  });

  test("Back returns to History", async () => {
    await pressButton("Back");

    expect(getHeading("History")).toBeVisible();
  });

  test("Share sends the test, name, date, title, scores, fields, jobs and disclaimer", async () => {
    await pressButton("Share as text");

    expect(sharing.messages).toHaveLength(1);
    expect(sharing.messages[0].split("\n")).toEqual(
      expect.arrayContaining([
        "Sevenways: Career type",
        "Ana · 10 Jan 2027",
        "Investigative–Artistic · IAS",
        "• Investigative: 89",
        "• Artistic: 86",
        "• Social: 64",
        "• Enterprising: 46",
        "• Realistic: 39",
        "• Conventional: 29",
        expect.stringMatching(/^• Investigative: Scientific research, /),
        "• Science writer (Best fit)",
        "A starting point, not a diagnosis. It doesn't replace a talk with a career specialist.",
      ]),
    );
    expect(listAlerts()).toEqual([]);
  });

  test("a rejected share shows a toast", async () => {
    sharing.shouldFail = true;

    await pressButton("Share as text");

    expect(listAlerts()).toEqual(["Couldn't share — try again"]);
  });
});

describe("with 1,499 results and one session in progress", () => {
  const LIMIT_TITLE = "No room for another result";
  const result = buildResult(ANA, "intro");
  const results = Array.from({ length: 1499 }, (_, index) => ({ ...result, id: `result${index}` }));

  beforeEach(() => launchApp({ profiles: [ANA], results, sessions: [buildAnsweredSession("eq")] }));

  test("Start is refused with a message that names the limit", async () => {
    await startTest("jung");
    expect(screen.getByText(/^This phone can hold 1,500 results/)).toBeVisible();

    await pressButton("OK");

    expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
    expect(getButton("Start")).toBeVisible();
  });

  test("the session can be finished, but not retaken", async () => {
    await finishTest("eq");

    await pressButton("Retake");

    expect(getHeading(LIMIT_TITLE)).toBeVisible();
  });

  test("History mounts only its first rows", async () => {
    await selectTab("History");

    expect(listHistoryRows().length).toBeGreaterThan(0);
    expect(listHistoryRows().length).toBeLessThan(30);
  });
});
