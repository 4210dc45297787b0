import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { createFakeServices } from "@/dev/fake-services";
import { buildProfile, buildResult } from "@/dev/sample-records";
import { loadAppData } from "@/lib/persistence/loading";
import {
  advanceTime,
  confirmProfileDeletion,
  deleteProfile,
  finishTest,
  launchApp,
  longPressButton,
  openLink,
  openProfileEditor,
  openProfilePicker,
  performSystemBack,
  pressButton,
  renderApp,
  selectProfile,
  selectTab,
  skipDoubleTapInterval,
  switchProfile,
} from "@/tests/support/app-driver";
import { ANA, BEN, buildAnsweredSession, buildResults } from "@/tests/support/app-fixtures";
import {
  getButton,
  getHeading,
  getTab,
  getTestCard,
  listProfileCards,
  listStackScreens,
  queryButton,
} from "@/tests/support/screen-queries";

jest.mock("expo-splash-screen");

const PICKER_HEADING = "Who's taking a test?";

describe("launch", () => {
  test("keeps the splash screen until the stored data is read", async () => {
    const services = createFakeServices();
    let finishRead;
    const pendingRead = new Promise((resolve) => (finishRead = resolve));
    services.storage.getItem = () => pendingRead;
    await renderApp(services);
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    finishRead(null);
    await advanceTime(0);

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test("opens Home if the only profile is active", async () => {
    await launchApp({ profiles: [ANA] });

    expect(getHeading("Tests")).toBeVisible();
    expect(getButton("Ana, switch profile")).toBeVisible();
  });

  test("opens the picker with the last profile marked if there are several", async () => {
    await launchApp({ profiles: [ANA, BEN], settings: { activeProfileId: BEN.id } });

    expect(listProfileCards()).toEqual([
      "Ana, 0 of 7 tests completed",
      "Ben, 0 of 7 tests completed, last used",
    ]);
  });

  test.each([null, "unknown-id"])(
    "opens the picker if activeProfileId is %s",
    async (activeProfileId) => {
      await launchApp({ profiles: [ANA], settings: { activeProfileId } });

      expect(listProfileCards()).toEqual(["Ana, 0 of 7 tests completed"]);
    },
  );

  test("opens the picker instead of a linked result if there are several profiles", async () => {
    const result = buildResult(ANA, "intro");

    await launchApp({ profiles: [ANA, BEN], results: [result] }, `/results/${result.id}`);

    expect(getHeading(PICKER_HEADING)).toBeVisible();
  });
});

describe("profile list", () => {
  test("is sorted by name, ignoring case", async () => {
    await launchApp({ profiles: [buildProfile("Zoe"), buildProfile("bo"), ANA] });

    expect(listProfileCards().map((label) => label.split(",")[0])).toEqual(["Ana", "bo", "Zoe"]);
  });

  test("counts a retaken test once", async () => {
    const results = buildResults(BEN, ["intro", "intro", "jung", "eq"]);

    await launchApp({ profiles: [ANA, BEN], results });

    expect(getButton("Ben, 3 of 7 tests completed")).toBeVisible();
  });

  test("a long press offers to edit or delete the profile", async () => {
    await launchApp({ profiles: [ANA, BEN] });

    await longPressButton(/^Ben, /);

    expect(getHeading("Ben")).toBeVisible();
    expect(getButton("Edit profile")).toBeVisible();
    expect(getButton("Delete profile")).toBeVisible();
  });
});

describe("deleting a profile", () => {
  async function openDeletePrompt() {
    const results = [buildResult(ANA, "eq"), buildResult(BEN, "intro"), buildResult(BEN, "intro")];
    await launchApp({ profiles: [ANA, BEN], results });
    await pressButton("Options for Ben");
    await pressButton("Delete profile");
  }

  test("the prompt names the profile and its result count", async () => {
    await openDeletePrompt();

    expect(getHeading("Delete Ben?")).toBeVisible();
    expect(screen.getByText(/its 2 results/)).toBeVisible();
  });

  test("Cancel keeps the profile", async () => {
    await openDeletePrompt();
    await skipDoubleTapInterval();

    await pressButton("Cancel");

    expect(queryButton("Delete")).toBeNull();
    expect(listProfileCards()).toHaveLength(2);
  });

  test("the second tap of a double tap does not confirm the prompt", async () => {
    await openDeletePrompt();

    await pressButton("Delete");

    expect(listProfileCards()).toHaveLength(2);
  });

  test.each([
    ["its menu", () => pressButton("Options for Ana")],
    ["Profile Edit", () => openProfileEditor("Ana")],
  ])("deleting the active profile in %s leaves only the picker", async (_, openProfileActions) => {
    const { storage } = await launchApp({ profiles: [ANA, BEN] });
    await selectProfile("Ana");
    await openProfilePicker();
    await openProfileActions();

    await confirmProfileDeletion();

    expect(listProfileCards()).toEqual(["Ben, 0 of 7 tests completed"]);
    expect(listStackScreens()).toHaveLength(1);
    expect((await loadAppData(storage)).settings.activeProfileId).toBeNull();
  });

  test("deleting the last profile shows the empty state", async () => {
    await launchApp({ profiles: [ANA] });
    await openProfilePicker();

    await deleteProfile("Ana");

    expect(screen.getByText("No profiles yet")).toBeVisible();
  });
});

describe("switching profile", () => {
  const anaResult = buildResult(ANA, "jung");

  beforeEach(async () => {
    await launchApp({
      profiles: [ANA, BEN],
      sessions: [buildAnsweredSession("intro")],
      results: [anaResult, buildResult(BEN, "interests")],
    });
    await selectProfile("Ana");
  });

  test("shows the new profile's progress on Home", async () => {
    await switchProfile("Ben");

    expect(getTestCard("intro")).toHaveTextContent(/Not started/);
    expect(getTestCard("jung")).toHaveTextContent(/Not started/);
    expect(getTestCard("interests")).toHaveTextContent(/Completed/);
  });

  test("leaves no screen of the previous profile in the back stack", async () => {
    await finishTest("intro");
    await pressButton("Open Emotional intelligence");
    await switchProfile("Ben");
    expect(listStackScreens()).toHaveLength(1);

    await performSystemBack();

    expect(getButton("Ben, switch profile")).toBeVisible();
    expect(screen.queryByText("Ana", { includeHiddenElements: true })).toBeNull();
  });

  test("refuses a link to the previous profile's result", async () => {
    await switchProfile("Ben");

    await openLink(`/results/${anaResult.id}`);

    expect(getHeading("We can't find this result")).toBeVisible();
  });

  test("resets the History filter", async () => {
    await selectTab("History");
    await selectTab("Jung type");

    await switchProfile("Ben");
    await selectTab("History");

    expect(getTab("All")).toBeSelected();
  });

  test("removes a pending Undo", async () => {
    await selectTab("History");
    await longPressButton(/ENFP/);
    expect(getButton("Undo")).toBeEnabled();

    await switchProfile("Ben");

    expect(queryButton("Undo")).toBeNull();
  });

  test("Back on the picker keeps the active profile", async () => {
    await openProfilePicker();

    await performSystemBack();

    expect(getButton("Ana, switch profile")).toBeVisible();
  });
});
