import { buildProfile, buildResult } from "@/dev/sample-records";
import { MAX_PROFILE_COUNT, MAX_RESULT_COUNT } from "@/lib/domain/limits";
import { pressButton } from "@/scripts/browser/app-driver";

import { ANA, NEW_PROFILE_DATA } from "./sample-data";
import type { Scenario } from "./scenario";

const SAMPLE_RESULT = buildResult(ANA, "intro");

export const FAULT_SCENARIOS: Scenario[] = [
  { name: "fault-unknown-route", data: NEW_PROFILE_DATA, path: "/unknown" },
  { name: "fault-unknown-test", data: NEW_PROFILE_DATA, path: "/tests/unknown" },
  { name: "fault-unknown-result", data: NEW_PROFILE_DATA, path: "/results/unknown" },
  {
    name: "fault-unreadable-storage",
    data: {},
    path: "/",
    interact: (page) => page.getByText("Your saved data didn't open").waitFor(),
    initScript: () => {
      Storage.prototype.getItem = () => {
        throw new Error("Simulated read failure");
      };
    },
  },
  {
    name: "fault-render-error",
    data: NEW_PROFILE_DATA,
    path: "/",
    interact: (page) => page.getByText("Something went wrong").waitFor(),
    initScript: () => {
      // Home calls this function while it renders the star.
      Math.sqrt = () => {
        throw new Error("Simulated render failure");
      };
    },
  },
  {
    name: "fault-profile-limit",
    data: {
      profiles: Array.from({ length: MAX_PROFILE_COUNT }, (_, index) =>
        buildProfile(`Pupil ${index}`),
      ),
    },
    path: "/profiles/new",
  },
  {
    name: "fault-result-limit",
    data: {
      profiles: [ANA],
      results: Array.from({ length: MAX_RESULT_COUNT }, (_, index) => ({
        ...SAMPLE_RESULT,
        id: `result-${index}`,
      })),
    },
    path: "/tests/riasec",
    interact: (page) => pressButton(page, "Start"),
  },
];
