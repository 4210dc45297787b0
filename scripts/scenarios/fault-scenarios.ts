import { buildProfile, buildResult } from "@/dev/sample-records";
import { MAX_PROFILE_COUNT, MAX_RESULT_COUNT } from "@/lib/domain/limits";
import { pressButton } from "@/scripts/browser/app-driver";

import { ANA, MULTI_PROFILE_DATA, NEW_PROFILE_DATA } from "./sample-data";
import type { Scenario } from "./scenario";

const SAMPLE_RESULT = buildResult(ANA, "intro");

export const FAULT_SCENARIOS: Scenario[] = [
  { name: "fault-unknown-route", data: NEW_PROFILE_DATA, path: "/unknown" },
  { name: "fault-unknown-test", data: NEW_PROFILE_DATA, path: "/tests/unknown" },
  { name: "fault-unknown-result", data: NEW_PROFILE_DATA, path: "/results/unknown" },
  {
    name: "fault-unreadable-storage",
    data: NEW_PROFILE_DATA,
    path: "/",
    initScript() {
      localStorage.getItem = () => {
        throw new Error("Simulated read failure");
      };
    },
  },
  {
    name: "fault-render-error",
    data: MULTI_PROFILE_DATA,
    path: "/",
    initScript() {
      // The Profile Picker sorts the names while it renders.
      String.prototype.localeCompare = () => {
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
