import { screen } from "@testing-library/react-native";

import { buildResult } from "@/dev/sample-records";
import { loadAppData } from "@/lib/persistence/loading";
import {
  advanceTime,
  clearAllData,
  deleteProfile,
  launchApp,
  longPressButton,
  openProfilePicker,
  performAccessibilityAction,
  pressButton,
  selectTab,
  swipeRowLeft,
} from "@/tests/support/app-driver";
import { ANA } from "@/tests/support/app-fixtures";
import { listAnnouncements } from "@/tests/support/device-mocks";
import {
  getButton,
  getHeading,
  getTab,
  listAlerts,
  listHistoryRows,
  queryButton,
} from "@/tests/support/screen-queries";

const INTRO_ROW = "Social, First look · 10 Jan";
const JUNG_ROW = "Eager idea-sharer · ENFP, Jung type · 15 Jan";
const INTERESTS_ROW = "Science–Arts, Interests · 5 Dec";
const ALL_ROWS = [JUNG_ROW, INTRO_ROW, INTERESTS_ROW];

let storage;

async function launchOnHistory(results) {
  ({ storage } = await launchApp({ profiles: [ANA], results }));
  await selectTab("History");
}

async function listStoredTestIds() {
  const { results } = await loadAppData(storage);
  return results.map(({ testId }) => testId).sort();
}

test("the empty state leads to the first test", async () => {
  await launchOnHistory([]);
  expect(getHeading("No results yet — take your first test")).toBeVisible();

  await pressButton("Start First look");

  expect(getHeading("First look")).toBeVisible();
});

test("deleting the only result under a filter shows the unfiltered empty state", async () => {
  await launchOnHistory([buildResult(ANA, "intro")]);
  await selectTab("First look");

  await longPressButton(INTRO_ROW);

  expect(getHeading("No results yet — take your first test")).toBeVisible();
});

test("deleting the only result resets the filter", async () => {
  await launchOnHistory([buildResult(ANA, "intro")]);
  await selectTab("First look");

  await longPressButton(INTRO_ROW);
  await pressButton("Undo");

  expect(getTab("All")).toBeSelected();
});

describe("with three results", () => {
  beforeEach(() =>
    launchOnHistory([
      buildResult(ANA, "intro"),
      buildResult(ANA, "jung", { completedAt: "2027-01-15T12:00:00.000Z" }),
      buildResult(ANA, "interests", { completedAt: "2026-12-05T12:00:00.000Z" }),
    ]),
  );

  test("lists them newest first, grouped by month", () => {
    expect(listHistoryRows()).toEqual(ALL_ROWS);
    expect(getHeading("January 2027")).toBeVisible();
    expect(getHeading("December 2026")).toBeVisible();
  });

  test("a filter narrows the list to one test until All is selected", async () => {
    await selectTab("Jung type");
    expect(listHistoryRows()).toEqual([JUNG_ROW]);

    await selectTab("All");
    expect(listHistoryRows()).toEqual(ALL_ROWS);
  });

  test("a filter without results offers to start that test", async () => {
    await selectTab("Career anchors");

    expect(getHeading("No Career anchors results yet")).toBeVisible();
    expect(getButton("Start Career anchors")).toBeVisible();
  });

  test.each([
    ["a swipe", () => swipeRowLeft(getButton(INTRO_ROW))],
    ["a long press", () => longPressButton(INTRO_ROW)],
    ["the accessibility action", () => performAccessibilityAction(getButton(INTRO_ROW), "delete")],
  ])("%s deletes the result from storage at once and announces it", async (_, deleteRow) => {
    await deleteRow();

    expect(listHistoryRows()).toEqual([JUNG_ROW, INTERESTS_ROW]);
    expect(await listStoredTestIds()).toEqual(["interests", "jung"]);
    expect(listAnnouncements()).toEqual(["Result deleted"]);
  });

  test("Undo stays available when the write of the deletion fails", async () => {
    storage.shouldFailWrites = true;
    await longPressButton(INTRO_ROW);
    expect(listAlerts()).toEqual(["Couldn't save — try again"]);

    await pressButton("Undo");

    expect(listHistoryRows()).toEqual(ALL_ROWS);
  });

  test("a short swipe deletes nothing", async () => {
    await swipeRowLeft(getButton(INTRO_ROW), 40);

    expect(listHistoryRows()).toEqual(ALL_ROWS);
  });

  test("a row opens again once it has closed after a short swipe", async () => {
    await swipeRowLeft(getButton(INTRO_ROW), 40);
    await advanceTime(2000);

    await pressButton(INTRO_ROW);

    expect(getButton("Share as text")).toBeVisible();
  });

  describe("after a deletion", () => {
    beforeEach(() => longPressButton(INTRO_ROW));

    test("Undo restores the row to its position and removes the toast", async () => {
      await pressButton("Undo");

      expect(listHistoryRows()).toEqual(ALL_ROWS);
      expect(listAlerts()).toEqual([]);
    });

    test("Undo expires after 6 seconds", async () => {
      await advanceTime(5999);
      expect(getButton("Undo")).toBeEnabled();

      await advanceTime(1);
      expect(screen.queryByText("Undo", { includeHiddenElements: true })).toBeNull();
    });

    test("a second deletion gets its own 6 seconds, and Undo restores only that result", async () => {
      await advanceTime(5000);
      await longPressButton(JUNG_ROW);
      await advanceTime(5000);

      await pressButton("Undo");

      expect(await listStoredTestIds()).toEqual(["interests", "jung"]);
    });

    test("deleting the profile removes Undo", async () => {
      await openProfilePicker();

      await deleteProfile("Ana");

      expect(queryButton("Undo")).toBeNull();
      expect(await listStoredTestIds()).toEqual([]);
    });

    test("clearing all data removes Undo", async () => {
      await selectTab("Settings");

      await clearAllData();

      expect(queryButton("Undo")).toBeNull();
      expect(storage.values.size).toBe(0);
    });
  });
});
