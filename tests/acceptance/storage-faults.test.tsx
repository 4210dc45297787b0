import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fake-services";
import { buildSession, buildStorageValues } from "@/dev/sample-records";
import { loadAppData } from "@/lib/persistence/loading";
import {
  advanceTime,
  changeAppState,
  clearAllData,
  continueTest,
  finishTest,
  launchApp,
  pressButton,
  relaunchApp,
  renderApp,
  selectRadio,
  selectTab,
} from "@/tests/support/app-driver";
import { ANA, buildAnsweredSession, buildResults } from "@/tests/support/app-fixtures";
import { consumeConsoleCalls } from "@/tests/support/console-guard";
import { listAnnouncements } from "@/tests/support/device-mocks";
import {
  getButton,
  getHeading,
  getRadio,
  getTestCard,
  listAlerts,
  listHistoryRows,
  listProfileCards,
  listScoreBars,
} from "@/tests/support/screen-queries";

const SAVE_ERROR = "Couldn't save — try again";

describe("while writes fail", () => {
  let storage;

  beforeEach(async () => {
    const sessions = [buildSession(ANA, "riasec", 0), buildAnsweredSession("intro")];
    ({ storage } = await launchApp({ profiles: [ANA], sessions }));
    storage.shouldFailWrites = true;
  });

  test("the last Next shows the Result and the toast, and a retry stores one result", async () => {
    await finishTest("intro");
    expect(listScoreBars()[0]).toBe("Social 91");
    storage.shouldFailWrites = false;

    await pressButton(SAVE_ERROR);

    expect((await loadAppData(storage)).results).toMatchObject([{ label: "Social" }]);
  });

  describe("after an answer", () => {
    beforeEach(async () => {
      await continueTest("riasec");
      await selectRadio("Like it");
    });

    test("the toast is shown and announced once, and the answer stays selected", () => {
      expect(listAlerts()).toEqual([SAVE_ERROR]);
      expect(listAnnouncements()).toEqual([expect.stringMatching(/^Question 1\./), SAVE_ERROR]);
      expect(getRadio("Like it")).toBeChecked();
    });

    test.each([
      ["a tap on the toast", () => pressButton(SAVE_ERROR)],
      ["the next change", () => pressButton("Next")],
      ["an app state change", () => changeAppState("background")],
    ])("%s stores the answer once writes succeed, and removes the toast", async (_, retryWrite) => {
      storage.shouldFailWrites = false;

      await retryWrite();

      expect((await loadAppData(storage)).sessions[0].answers).toEqual({ r01: 4 });
      expect(listAlerts()).toEqual([]);
    });

    test("a failed retry shows the expired toast again", async () => {
      await advanceTime(6000);
      expect(listAlerts()).toEqual([]);

      await changeAppState("active");

      expect(listAlerts()).toEqual([SAVE_ERROR]);
    });
  });
});

describe("corrupt records", () => {
  test("a truncated result is skipped with a warning, and stays stored after a new result", async () => {
    const results = buildResults(ANA, ["riasec", "traits", "interests", "jung", "eq"]);
    const values = buildStorageValues({
      profiles: [ANA],
      results,
      sessions: [buildAnsweredSession("intro")],
    });
    const line = JSON.stringify(results[2]);
    const truncatedLine = line.slice(0, line.length / 2);
    values.results = values.results.replace(line, truncatedLine);
    const { storage } = await renderApp(createFakeServices(values));

    await finishTest("intro");
    await pressButton("Home");
    await selectTab("History");

    expect(listHistoryRows()).toHaveLength(5);
    expect(storage.values.get("results").split("\n")).toContain(truncatedLine);
    expect(consumeConsoleCalls("warn")).toEqual([
      ['Skipped 1 invalid record(s) in storage key "results"'],
    ]);
  });

  test.each([{ currentIndex: 999 }, { answers: { r01: 9 } }])(
    "a session with %j is skipped, and the others load",
    async (overrides) => {
      const sessions = [buildSession(ANA, "riasec", 3, overrides), buildSession(ANA, "eq", 3)];

      await launchApp({ profiles: [ANA], sessions });

      expect(getTestCard("riasec")).toHaveTextContent(/Not started/);
      expect(getTestCard("eq")).toHaveTextContent(/In progress 3\/30/);
      expect(consumeConsoleCalls("warn")).toHaveLength(1);
    },
  );

  test("corrupt settings open the picker with the profiles intact", async () => {
    const values = { ...buildStorageValues({ profiles: [ANA] }), settings: '{"theme":' };

    await renderApp(createFakeServices(values));

    expect(listProfileCards()).toEqual(["Ana, 0 of 7 tests completed"]);
    expect(consumeConsoleCalls("warn")).toHaveLength(1);
  });
});

describe("unreadable storage", () => {
  let storage;

  beforeEach(async () => {
    const services = createFakeServices(buildStorageValues({ profiles: [ANA] }));
    jest.spyOn(services.storage, "getItem").mockRejectedValueOnce(new Error("Read failed"));
    ({ storage } = await renderApp(services));
  });

  test("shows the fault screen, without a retry button", () => {
    expect(getHeading("Your saved data didn't open")).toBeVisible();
    expect(screen.getByRole("button")).toHaveTextContent("Clear all data");
  });

  test("writes nothing, so the next launch opens the data", async () => {
    await changeAppState("background");

    await relaunchApp(storage);

    expect(storage.snapshots).toEqual([]);
    expect(getButton("Ana, switch profile")).toBeVisible();
  });

  test("Clear all data starts over", async () => {
    await clearAllData();

    expect(screen.getByText("No profiles yet")).toBeVisible();
    expect(storage.values.size).toBe(0);
  });
});
