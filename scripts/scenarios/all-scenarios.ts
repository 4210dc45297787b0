import { FAULT_SCENARIOS } from "./fault-scenarios";
import { PROFILE_SCENARIOS } from "./profile-scenarios";
import { QUESTION_SCENARIOS } from "./question-scenarios";
import { RESULT_SCENARIOS } from "./result-scenarios";
import type { Scenario } from "./scenario";
import { TAB_SCENARIOS } from "./tab-scenarios";

export const ALL_SCENARIOS: Scenario[] = [
  ...PROFILE_SCENARIOS,
  ...TAB_SCENARIOS,
  ...QUESTION_SCENARIOS,
  ...RESULT_SCENARIOS,
  ...FAULT_SCENARIOS,
];
