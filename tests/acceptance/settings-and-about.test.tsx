import { screen } from "@testing-library/react-native";
import { setBackgroundColorAsync } from "expo-system-ui";

import { buildResult } from "@/dev/sample-records";
import { TEST_DEFINITIONS } from "@/lib/catalog";
import { loadAppData } from "@/lib/persistence/loading";
import {
  clearAllData,
  createProfile,
  enterText,
  launchApp,
  openTestIntro,
  pressButton,
  relaunchApp,
  selectProfile,
  selectTab,
  switchProfile,
  toggleSwitch,
} from "@/tests/support/app-driver";
import { ANA, BEN, buildResults } from "@/tests/support/app-fixtures";
import { listAnnouncements } from "@/tests/support/device-mocks";
import {
  getBackgroundColor,
  getButton,
  getHeading,
  getTab,
  getTestCard,
  listAlerts,
  listStackScreens,
} from "@/tests/support/screen-queries";

jest.mock("expo-system-ui");

describe("Settings", () => {
  let storage;

  beforeEach(async () => {
    const results = [buildResult(ANA, "intro"), ...buildResults(BEN, ["intro", "eq"])];
    ({ storage } = await launchApp({ profiles: [ANA, BEN], results }));
    await selectProfile("Ana");
    await selectTab("Settings");
  });

  test("Dark overrides a light device, on the screen and on the root view", async () => {
    await selectTab("Dark");

    expect(getBackgroundColor(getHeading("Settings"))).toBe("#0B0B14");
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith("#0B0B14");
  });

  test("every setting survives a relaunch", async () => {
    await selectTab("Dark");
    await selectTab("Emoji", "Default answer mode");
    await selectTab("Text", "Just for Ana");
    await toggleSwitch("Move on after each answer");

    await relaunchApp(storage);
    await selectProfile("Ana");
    await selectTab("Settings");

    expect(getTab("Dark")).toBeSelected();
    expect(getTab("Emoji", "Default answer mode")).toBeSelected();
    expect(getTab("Text", "Just for Ana")).toBeSelected();
    expect(screen.getByRole("switch")).toBeChecked();
  });

  test.each([
    ["Ana", "Emoji"],
    ["Ben", "Text"],
  ])("with Ana's override set to Emoji, %s answers with %s", async (name, expectedMode) => {
    await selectTab("Emoji", "Just for Ana");

    await switchProfile(name);
    await openTestIntro("riasec");

    expect(getTab(expectedMode)).toBeSelected();
  });

  test("Default clears the profile's override", async () => {
    await selectTab("Emoji", "Just for Ana");

    await selectTab("Default");

    expect((await loadAppData(storage)).profiles[0].answerMode).toBeNull();
  });

  describe("Clear all data", () => {
    test("counts the profiles and results of the whole phone", async () => {
      await pressButton("Clear all data");

      expect(screen.getByText(/removes 2 profiles and 3 results/)).toBeVisible();
    });

    test("is enabled only by the word DELETE, ignoring case and surrounding spaces", async () => {
      await pressButton("Clear all data");
      expect(getButton("Clear all")).toBeDisabled();

      await enterText("Type DELETE to confirm", "DELET");
      expect(getButton("Clear all")).toBeDisabled();

      await enterText("Type DELETE to confirm", " delete ");
      expect(getButton("Clear all")).toBeEnabled();
    });

    test("Cancel keeps the data and discards the typed word", async () => {
      await pressButton("Clear all data");
      await enterText("Type DELETE to confirm", "DELETE");

      await pressButton("Cancel");
      await pressButton("Clear all data");

      expect(getButton("Clear all")).toBeDisabled();
      expect((await loadAppData(storage)).results).toHaveLength(3);
    });

    test("empties the storage and leaves only the first screen of a new install", async () => {
      await clearAllData();

      expect(screen.getByText("No profiles yet")).toBeVisible();
      expect(listStackScreens()).toHaveLength(1);
      expect(storage.values.size).toBe(0);
    });

    test("a profile created afterwards opens on Home", async () => {
      await clearAllData();

      await createProfile("Ana");
      await selectProfile("Ana");

      expect(getTestCard("intro")).toHaveTextContent(/Not started/);
    });
  });
});

describe("About", () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ profiles: [ANA] }, "/about");
  });

  test("shows the version, the disclaimer and the privacy and donation notes", () => {
    expect(screen.getByText("Version 1.2.3")).toBeVisible();
    expect(screen.getByText(/doesn't replace a talk with a career specialist/)).toBeVisible();
    expect(
      screen.getByText(/nothing leaves the device.*Uninstalling the app erases/),
    ).toBeVisible();
    expect(getButton("Donate")).toHaveTextContent(/voluntary, unlocks nothing/);
  });

  test("explains the approach behind each test", () => {
    for (const { method } of TEST_DEFINITIONS) {
      expect(screen.getByText(method.approach)).toBeVisible();
    }
  });

  test.each([
    ["opens the review form", true, ["requestReview"]],
    ["falls back to the store page", false, ["requestReview", "openStorePage"]],
  ])("Rate the app %s", async (_, isAvailable, expectedCalls) => {
    services.review.isAvailable = isAvailable;

    await pressButton("Rate the app");

    expect(services.review.calls).toEqual(expectedCalls);
    expect(listAlerts()).toEqual([]);
  });

  test("Rate the app without a connection announces a toast and opens nothing", async () => {
    services.network.isConnected = false;

    await pressButton("Rate the app");

    expect(listAlerts()).toEqual(["No connection"]);
    expect(listAnnouncements()).toEqual(["No connection"]);
    expect(services.review.calls).toEqual([]);
  });

  test("Donate opens the donation page", async () => {
    await pressButton("Donate");

    expect(services.browser.openedUrls).toEqual(["https://example.org/donate"]);
    expect(listAlerts()).toEqual([]);
  });

  test("Donate shows a toast if the page fails to open", async () => {
    services.browser.shouldFail = true;

    await pressButton("Donate");

    expect(listAlerts()).toEqual(["No connection"]);
  });
});
