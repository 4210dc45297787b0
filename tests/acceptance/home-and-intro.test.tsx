import { screen } from "@testing-library/react-native";

import { buildResult, buildSession } from "@/dev/sample-records";
import { TEST_IDS } from "@/lib/domain/identifiers";
import { loadAppData } from "@/lib/persistence/loading";
import {
  doubleTapElement,
  launchApp,
  openTestIntro,
  pressButton,
  selectTab,
} from "@/tests/support/app-driver";
import { ANA, buildResults } from "@/tests/support/app-fixtures";
import {
  getButton,
  getHeading,
  getQuestionProgress,
  getTestCard,
  listHistoryRows,
  listLabels,
  listStackScreens,
  queryButton,
} from "@/tests/support/screen-queries";

const OUTDATED_SESSION = buildSession(ANA, "riasec", 9, { testVersion: 0 });

describe("Home", () => {
  test("lists seven tests with their status, description and length", async () => {
    await launchApp({
      profiles: [ANA],
      sessions: [buildSession(ANA, "riasec", 9)],
      results: [buildResult(ANA, "intro")],
    });

    expect(listLabels("button", /questions/)).toEqual([
      "First look, Completed 10 Jan. Where should I start? 20 questions · 4 min",
      "Career type, In progress 9/42. What kind of work suits me? 42 questions · 7 min",
      "Character traits, Not started. What am I like day to day? 30 questions · 5 min",
      "Interests, Not started. What would I rather do? 36 questions · 6 min",
      "Jung type, Not started. How do I think and decide? 28 questions · 5 min",
      "Career anchors, Not started. What matters to me in a job? 40 questions · 7 min",
      "Emotional intelligence, Not started. How do I handle feelings? 30 questions · 5 min",
    ]);
  });

  test("a retake shows In progress with the number of answered items", async () => {
    const sessions = [buildSession(ANA, "intro", 5, { currentIndex: 1 })];

    await launchApp({ profiles: [ANA], sessions, results: [buildResult(ANA, "intro")] });

    expect(getTestCard("intro")).toHaveTextContent(/In progress 5\/20/);
  });

  test("the star counts distinct completed tests", async () => {
    await launchApp({ profiles: [ANA], results: buildResults(ANA, ["intro", "intro", "eq"]) });

    expect(screen.getByRole("img", { name: "2 of 7 tests completed" })).toBeVisible();
  });

  test("a double tap on a test card opens one screen", async () => {
    await launchApp({ profiles: [ANA] });

    await doubleTapElement(getTestCard("riasec"));

    expect(listStackScreens()).toHaveLength(2);
  });
});

describe("Up next", () => {
  test.each([
    ["First look", []],
    ["First look", ["riasec"]],
    ["Emotional intelligence", ["intro"]],
    ["Character traits", ["intro", "eq", "riasec"]],
  ])("opens %s if the completed tests are %j", async (expectedTitle, testIds) => {
    await launchApp({ profiles: [ANA], results: buildResults(ANA, testIds) });
    expect(getHeading(expectedTitle)).toBeVisible();

    await pressButton("Start");

    expect(getHeading(expectedTitle)).toBeVisible();
    expect(screen.getByLabelText("Answer with")).toBeVisible();
  });

  test("continues the test that was answered last", async () => {
    const latestSession = buildSession(ANA, "jung", 4, { updatedAt: "2027-01-15T12:00:00.000Z" });
    const sessions = [buildSession(ANA, "intro", 1), latestSession, buildSession(ANA, "eq", 2)];
    await launchApp({ profiles: [ANA], sessions });

    await pressButton("Continue");

    expect(getQuestionProgress()).toBe("Question 5 of 28");
  });

  test("opens Test Intro for a session of an older version", async () => {
    await launchApp({ profiles: [ANA], sessions: [OUTDATED_SESSION] });

    await pressButton("Open");

    expect(screen.getByText("This test was updated")).toBeVisible();
  });

  test("opens History once all seven tests are completed", async () => {
    await launchApp({ profiles: [ANA], results: buildResults(ANA, TEST_IDS) });
    expect(getHeading("All seven done")).toBeVisible();

    await pressButton("See results");

    expect(listHistoryRows()).toHaveLength(7);
  });
});

describe("Test Intro", () => {
  let storage;

  async function launchOnIntro(sampleData) {
    ({ storage } = await launchApp({ profiles: [ANA], ...sampleData }));
    await openTestIntro("riasec");
  }

  function listActions() {
    return ["Start", "Continue", "Restart", "View last result"].filter(queryButton);
  }

  test("names the method, what it measures, its length, the profile and the disclaimer", async () => {
    await launchOnIntro();

    expect(screen.getByText("Holland's RIASEC model")).toBeVisible();
    expect(screen.getByText(/^Shows how much six kinds of work appeal to you/)).toBeVisible();
    expect(screen.getByText("42 questions · 7 min")).toBeVisible();
    expect(getButton("Ana, switch profile")).toBeVisible();
    expect(screen.getByText(/adapted introductory version.*career specialist/)).toBeVisible();
  });

  test.each([
    ["not started", ["Start"], {}],
    ["in progress", ["Continue", "Restart"], { sessions: [buildSession(ANA, "riasec", 9)] }],
    ["completed", ["Start", "View last result"], { results: [buildResult(ANA, "riasec")] }],
    ["outdated", ["Restart"], { sessions: [OUTDATED_SESSION] }],
  ])("a test that is %s offers %j", async (_, expectedActions, sampleData) => {
    await launchOnIntro(sampleData);

    expect(listActions()).toEqual(expectedActions);
  });

  test("a double tap on Start opens one screen and creates one session", async () => {
    await launchOnIntro();

    await doubleTapElement(getButton("Start"));

    expect(getQuestionProgress()).toBe("Question 1 of 42");
    expect(listStackScreens()).toHaveLength(2);
    expect((await loadAppData(storage)).sessions).toHaveLength(1);
  });

  test("View last result opens the newest result, read-only", async () => {
    const olderResult = buildResult(ANA, "riasec", { completedAt: "2026-06-01T12:00:00.000Z" });
    await launchOnIntro({ results: [buildResult(ANA, "riasec"), olderResult] });

    await pressButton("View last result");

    expect(screen.getByText("10 Jan 2027")).toBeVisible();
    expect(queryButton("Retake")).toBeNull();
  });

  test.each([
    ["current", buildSession(ANA, "riasec", 9)],
    ["outdated", OUTDATED_SESSION],
  ])("a confirmed Restart abandons the %s session and opens question 1", async (_, session) => {
    await launchOnIntro({ sessions: [session] });
    await pressButton("Restart");

    await pressButton("Restart test");

    expect(getQuestionProgress()).toBe("Question 1 of 42");
    const { sessions } = await loadAppData(storage);
    expect(sessions.map(({ status, answers }) => [status, answers])).toEqual([
      ["abandoned", {}],
      ["in_progress", {}],
    ]);
  });

  test("a cancelled Restart keeps the answers", async () => {
    await launchOnIntro({ sessions: [buildSession(ANA, "riasec", 9)] });
    await pressButton("Restart");

    await pressButton("Cancel");

    expect(screen.getByText("9 of 42 answered")).toBeVisible();
  });

  test.each([
    ["no session", [], ["Start"]],
    ["an outdated session", [OUTDATED_SESSION], ["Restart"]],
  ])("replaces a link to the questions of a test with %s", async (_, sessions, expectedActions) => {
    await launchApp({ profiles: [ANA], sessions }, "/tests/riasec/question");

    expect(listActions()).toEqual(expectedActions);
  });

  test("Back opens Home if a link opened the screen", async () => {
    await launchApp({ profiles: [ANA] }, "/tests/riasec");

    await pressButton("Back");

    expect(getHeading("Tests")).toBeVisible();
  });

  test("the mode control sets the profile's override, and clears it at the default", async () => {
    await launchOnIntro();

    await selectTab("Emoji");
    expect((await loadAppData(storage)).profiles[0].answerMode).toBe("emoji");

    await selectTab("Text");
    expect((await loadAppData(storage)).profiles[0].answerMode).toBeNull();
  });
});
