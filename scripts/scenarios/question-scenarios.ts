import { buildSession } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { TEST_IDS, type TestId } from "@/lib/domain/identifiers";
import type { AnswerMode, Profile } from "@/lib/domain/records";
import { pressButton } from "@/scripts/browser/app-driver";

import {
  ANA,
  LONG_NAME_PROFILE,
  NEW_PROFILE_DATA,
  OUTDATED_SESSION_DATA,
  SINGLE_PROFILE_DATA,
} from "./sample-data";
import { waitForToast, type Scenario } from "./scenario";

const ANSWER_MODES: AnswerMode[] = ["text", "emoji"];

type QuestionState = {
  name: string;
  testId: TestId;
  currentIndex: number;
  isUnanswered?: boolean;
  profile?: Profile;
};

const QUESTION_STATES: QuestionState[] = [
  { name: "unanswered", testId: "traits", currentIndex: 0, isUnanswered: true },
  { name: "likert", testId: "riasec", currentIndex: 15 },
  { name: "choice", testId: "interests", currentIndex: 4 },
  { name: "binary", testId: "intro", currentIndex: 13 },
  { name: "long-name", testId: "eq", currentIndex: 1, profile: LONG_NAME_PROFILE },
  { name: "longest-likert", testId: "anchors", currentIndex: findLongestItemIndex("anchors") },
  { name: "longest-choice", testId: "jung", currentIndex: findLongestItemIndex("jung") },
];

export const QUESTION_SCENARIOS: Scenario[] = [
  ...TEST_IDS.map((testId) => ({
    name: `intro-${testId}`,
    data: NEW_PROFILE_DATA,
    path: `/tests/${testId}`,
  })),
  { name: "intro-in-progress", data: SINGLE_PROFILE_DATA, path: "/tests/riasec" },
  { name: "intro-completed", data: SINGLE_PROFILE_DATA, path: "/tests/jung" },
  { name: "intro-outdated-session", data: OUTDATED_SESSION_DATA, path: "/tests/eq" },
  {
    name: "intro-restart-dialog",
    data: SINGLE_PROFILE_DATA,
    path: "/tests/riasec",
    interact: (page) => pressButton(page, "Restart"),
  },
  ...QUESTION_STATES.flatMap((state) =>
    ANSWER_MODES.map((answerMode) => buildQuestionScenario(state, answerMode)),
  ),
  {
    name: "question-save-error-toast",
    data: SINGLE_PROFILE_DATA,
    path: "/tests/riasec/question",
    async interact(page) {
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error("Simulated write failure");
        };
      });
      await page.getByRole("radio").first().click();
      await waitForToast(page);
    },
  },
];

function buildQuestionScenario(
  { name, testId, currentIndex, isUnanswered, profile = ANA }: QuestionState,
  answerMode: AnswerMode,
): Scenario {
  const answerCount = isUnanswered ? currentIndex : currentIndex + 1;
  return {
    name: `question-${name}-${answerMode}`,
    data: {
      profiles: [{ ...profile, answerMode }],
      sessions: [buildSession(profile, testId, answerCount, { currentIndex })],
    },
    path: `/tests/${testId}/question`,
  };
}

function findLongestItemIndex(testId: TestId): number {
  const lengths = getTestDefinition(testId).items.map(
    ({ text, options }) => [text, ...options.map(({ label }) => label)].join("").length,
  );
  return lengths.indexOf(Math.max(...lengths));
}
