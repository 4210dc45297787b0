import { buildResult } from "@/dev/sample-records";
import { TEST_IDS } from "@/lib/domain/identifiers";
import { dragLeft, getButton, pressButton, selectTab } from "@/scripts/browser/app-driver";

import {
  ANA,
  LONG_NAME_DATA,
  NEW_PROFILE_DATA,
  OUTDATED_SESSION_DATA,
  SINGLE_PROFILE_DATA,
} from "./sample-data";
import { waitForToast, type Scenario } from "./scenario";

const ALL_COMPLETED_DATA = {
  profiles: [ANA],
  results: TEST_IDS.map((testId) => buildResult(ANA, testId)),
};

export const TAB_SCENARIOS: Scenario[] = [
  { name: "home-new", data: NEW_PROFILE_DATA, path: "/" },
  { name: "home", data: SINGLE_PROFILE_DATA, path: "/" },
  { name: "home-all-completed", data: ALL_COMPLETED_DATA, path: "/" },
  { name: "home-outdated-session", data: OUTDATED_SESSION_DATA, path: "/" },
  { name: "home-long-name", data: LONG_NAME_DATA, path: "/" },
  { name: "history", data: SINGLE_PROFILE_DATA, path: "/history" },
  { name: "history-empty", data: NEW_PROFILE_DATA, path: "/history" },
  {
    name: "history-filter-empty",
    data: SINGLE_PROFILE_DATA,
    path: "/history",
    interact: (page) => selectTab(page, "Career type"),
  },
  {
    name: "history-swipe",
    data: ALL_COMPLETED_DATA,
    path: "/history",
    interact: (page) => dragLeft(getButton(page, /Career anchors/), 110),
  },
  {
    name: "history-undo-toast",
    data: SINGLE_PROFILE_DATA,
    path: "/history",
    async interact(page) {
      await dragLeft(getButton(page, /Jung type/), 150);
      await page.mouse.up();
      await waitForToast(page);
    },
  },
  { name: "settings", data: SINGLE_PROFILE_DATA, path: "/settings" },
  {
    name: "settings-long-name",
    data: { ...LONG_NAME_DATA, settings: { autoAdvance: true } },
    path: "/settings",
  },
  {
    name: "settings-clear-dialog",
    data: SINGLE_PROFILE_DATA,
    path: "/settings",
    async interact(page) {
      await pressButton(page, "Clear all data");
      await page.getByRole("textbox").fill("DELETE");
    },
  },
  { name: "about", data: NEW_PROFILE_DATA, path: "/about" },
  {
    name: "about-offline-toast",
    data: NEW_PROFILE_DATA,
    path: "/about",
    initScript: () => Object.defineProperty(navigator, "onLine", { value: false }),
    async interact(page) {
      await pressButton(page, "Donate");
      await waitForToast(page);
    },
  },
];
