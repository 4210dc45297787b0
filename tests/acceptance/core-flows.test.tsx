import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fake-services";
import { buildAppData, buildResult, buildSession } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { loadAppData } from "@/lib/persistence/loading";
import { buildRawSumAnswers, buildVoteAnswers } from "@/tests/support/answer-builders";
import {
  answerQuestions,
  continueTest,
  createProfile,
  deleteProfile,
  finishTest,
  launchApp,
  openProfilePicker,
  pressButton,
  relaunchApp,
  renderApp,
  selectProfile,
  selectRadio,
  selectTab,
  startTest,
  swipeRowLeft,
  switchProfile,
} from "@/tests/support/app-driver";
import { ANA, BEN, buildAnsweredSession, buildResults } from "@/tests/support/app-fixtures";
import { setSystemColorScheme } from "@/tests/support/device-mocks";
import {
  getBackgroundColor,
  getButton,
  getHeading,
  getQuestionProgress,
  getRadio,
  getTestCard,
  listAlerts,
  listHistoryRows,
  listProfileCards,
  listScoreBars,
} from "@/tests/support/screen-queries";

test("a fresh install opens the Profile Picker's empty state", async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText("No profiles yet")).toBeVisible();
  expect(getButton("Create profile")).toBeEnabled();
});

test("refuses a profile name that differs from another only in case", async () => {
  const { storage } = await launchApp({ profiles: [ANA] });
  await openProfilePicker();

  await createProfile("ana");

  expect(listAlerts()).toEqual(["That name is already taken. Try adding an initial."]);
  expect((await loadAppData(storage)).profiles).toEqual([ANA]);
});

test("resumes at question 10 with the earlier answers after the app is killed", async () => {
  const { storage } = await launchApp({ profiles: [ANA, BEN] });
  await selectProfile("Ana");
  await startTest("riasec");
  await answerQuestions([...Array(8).fill("Like it"), "Love it"]);

  await relaunchApp(storage);
  await selectProfile("Ana");

  expect(getTestCard("riasec")).toHaveTextContent(/In progress 9\/42/);
  await continueTest("riasec");
  expect(getQuestionProgress()).toBe("Question 10 of 42");
  await pressButton("Back");
  expect(getRadio("Love it")).toBeChecked();
  await pressButton("Back");
  expect(getRadio("Like it")).toBeChecked();
});

test("the last Next of Career type shows six bars and a code, and adds a History row", async () => {
  await launchApp({ profiles: [ANA], sessions: [buildAnsweredSession("riasec")] });

  await finishTest("riasec");

  expect(listScoreBars()).toEqual([
    "Investigative 89",
    "Artistic 86",
    "Social 64",
    "Enterprising 46",
    "Realistic 39",
    "Conventional 29",
  ]);
  expect(screen.getByRole("img", { name: "Code IAS" })).toBeVisible();
  await pressButton("Home");
  await selectTab("History");
  expect(listHistoryRows()).toEqual(["Investigative–Artistic · IAS, Career type · 20 Jan"]);
});

test("tied E/I votes give a type that starts with E and a score of 50", async () => {
  const answers = buildVoteAnswers(getTestDefinition("jung"), { E: 4, S: 7, T: 7, J: 6 });
  await launchApp({ profiles: [ANA], sessions: [buildAnsweredSession("jung", { answers })] });

  await finishTest("jung");

  expect(screen.getByRole("img", { name: "Code ESTJ" })).toBeVisible();
  expect(listScoreBars()[0]).toBe("Outgoing versus Reflective, Evenly split 50");
});

test("an EQ total of 72 shows the High band", async () => {
  const rawSums = { selfAwareness: 32, selfRegulation: 28, empathy: 28, socialSkills: 28 };
  const answers = buildRawSumAnswers(getTestDefinition("eq"), rawSums);
  await launchApp({ profiles: [ANA], sessions: [buildAnsweredSession("eq", { answers })] });

  await finishTest("eq");

  expect(screen.getByRole("img", { name: /: 72 out of 100$/ })).toBeVisible();
  expect(getHeading("High")).toBeVisible();
});

test("switching to emoji mode in mid-test shows emoji and keeps the answers", async () => {
  await launchApp({ profiles: [ANA] });
  await startTest("riasec");
  await answerQuestions(["Like it"]);
  await selectRadio("Hate it");
  await pressButton("Pause");

  await selectTab("Settings");
  await selectTab("Emoji", "Default answer mode");
  await selectTab("Tests");
  await continueTest("riasec");

  expect(getRadio("Hate it")).toHaveTextContent(/😖/);
  expect(getRadio("Hate it")).toBeChecked();
  await pressButton("Back");
  expect(getRadio("Like it")).toBeChecked();
});

test("each profile's History lists only its own results", async () => {
  await launchApp({
    profiles: [ANA, BEN],
    results: [buildResult(ANA, "intro"), buildResult(BEN, "interests")],
  });

  await selectProfile("Ana");
  await selectTab("History");
  expect(listHistoryRows()).toEqual(["Social, First look · 10 Jan"]);

  await switchProfile("Ben");
  await selectTab("History");
  expect(listHistoryRows()).toEqual(["Science–Arts, Interests · 10 Jan"]);
});

test("deleting a profile removes its sessions and results, and nothing else", async () => {
  const anaData = {
    profiles: [ANA],
    sessions: [buildSession(ANA, "eq", 2)],
    results: [buildResult(ANA, "intro")],
  };
  const benResults = buildResults(BEN, ["intro", "riasec", "jung"]);
  const { storage } = await launchApp({
    profiles: [ANA, BEN],
    sessions: [...anaData.sessions, buildSession(BEN, "eq", 5)],
    results: [...anaData.results, ...benResults],
  });

  await deleteProfile("Ben");

  expect(listProfileCards()).toEqual(["Ana, 1 of 7 tests completed, last used"]);
  expect(await loadAppData(storage)).toEqual(buildAppData(anaData));
});

test("the System theme follows a dark device, and Light applies immediately", async () => {
  setSystemColorScheme("dark");
  await launchApp({ profiles: [ANA], settings: { theme: "system" } });
  expect(getBackgroundColor(getHeading("Tests"))).toBe("#0B0B14");

  await selectTab("Settings");
  await selectTab("Light");

  expect(getBackgroundColor(getHeading("Settings"))).toBe("#F6F5FB");
  await selectTab("Tests");
  expect(getBackgroundColor(getHeading("Tests"))).toBe("#F6F5FB");
});

test("Donate without a connection shows a toast, and the app stays usable", async () => {
  const { network, browser } = await launchApp({ profiles: [ANA] });
  network.isConnected = false;
  await selectTab("Settings");
  await pressButton("About");

  await pressButton("Donate");

  expect(listAlerts()).toEqual(["No connection"]);
  expect(browser.openedUrls).toEqual([]);
  await pressButton("Back");
  expect(getHeading("Settings")).toBeVisible();
});

test("Undo restores a History row that a swipe deleted", async () => {
  const result = buildResult(ANA, "intro");
  const { storage } = await launchApp({ profiles: [ANA], results: [result] });
  await selectTab("History");
  await swipeRowLeft(getButton(/^Social, First look/));
  expect(listHistoryRows()).toEqual([]);

  await pressButton("Undo");

  expect(listHistoryRows()).toEqual(["Social, First look · 10 Jan"]);
  expect((await loadAppData(storage)).results).toEqual([result]);
});
