import { screen } from "@testing-library/react-native";

import { buildResult } from "@/dev/sample-records";
import { getTestDefinition } from "@/lib/catalog";
import { buildUniformAnswers } from "@/tests/support/answer-builders";
import { launchApp, pressButton, selectTab } from "@/tests/support/app-driver";
import { ANA } from "@/tests/support/app-fixtures";
import { getButton, getHeading, listScoreBars } from "@/tests/support/screen-queries";

const RIASEC = getTestDefinition("riasec");
const ZERO_SCORES = { R: 0, I: 0, A: 0, S: 0, E: 0, C: 0 };
const EARLIER_TIMESTAMP = "2026-06-01T12:00:00.000Z";
const FIT_LABEL = /^(Best|Great|Good) fit$/;

async function launchOnResult(testId, overrides, otherResults = []) {
  const result = buildResult(ANA, testId, overrides);
  await launchApp({ profiles: [ANA], results: [result, ...otherResults] }, `/results/${result.id}`);
}

function getScale(testId, scaleKey) {
  return getTestDefinition(testId).scales.find(({ key }) => key === scaleKey);
}

function expectVisibleTexts(texts) {
  for (const text of texts) {
    expect(screen.getByText(text)).toBeVisible();
  }
}

describe("every result", () => {
  beforeEach(() => launchOnResult("riasec"));

  test("shows the profile, the date, what the scores mean and the disclaimer", () => {
    expectVisibleTexts(["Ana", "10 Jan 2027", /not grades or comparisons/, /career specialist/]);
  });

  test("quotes the answers behind the top scale", () => {
    expect(screen.getAllByText("You answered “Love it”")[0]).toBeVisible();
    expectVisibleTexts([
      "Study how a lizard can grow a new tail",
      "Compare clues to learn why people left an ancient city",
      "Find out where a new virus came from",
    ]);
  });

  test("describes the top scale, with fields of work, subjects and a step to try", () => {
    const { levels, subjects, nextStep } = getScale("riasec", "I");

    expectVisibleTexts([levels.high.detail, "Scientific research", subjects.join(", "), nextStep]);
  });

  test("gives each remaining scale the sentence for its level", () => {
    expectVisibleTexts([
      getScale("riasec", "E").levels.middle.summary,
      getScale("riasec", "R").levels.low.summary,
      getScale("riasec", "C").levels.low.summary,
    ]);
  });
});

describe("sections particular to a test", () => {
  test("First look opens the test that its top area suggests", async () => {
    await launchOnResult("intro");

    await pressButton("Open Emotional intelligence");

    expectVisibleTexts(["Goleman's four areas"]);
  });

  test("First look offers the first open test if the suggested one is completed", async () => {
    await launchOnResult("intro", {}, [buildResult(ANA, "eq")]);

    expect(getButton("Open Career type")).toBeVisible();
  });

  test("Character traits names a work setting for a low trait and a high trait", async () => {
    await launchOnResult("traits");

    expectVisibleTexts([
      getScale("traits", "extraversion").levels.low.workSetting,
      getScale("traits", "openness").levels.high.workSetting,
    ]);
  });

  test.each(["interests", "anchors"])("%s explains how to read its scores", async (testId) => {
    await launchOnResult(testId);

    expectVisibleTexts([getTestDefinition(testId).resultNote]);
  });

  test("Jung type shows four pairs in order, each with its strength", async () => {
    await launchOnResult("jung");

    expect(listScoreBars()).toEqual([
      "Outgoing versus Reflective, Evenly split 50",
      "Imaginative versus Practical, Clear 86",
      "Feeling versus Thinking, Moderate 71",
      "Spontaneous versus Structured, Moderate 67",
    ]);
  });

  test("Jung type names the neighboring type of an even pair", async () => {
    await launchOnResult("jung");

    expectVisibleTexts([/ · INFP$/, "Reflective instead of Outgoing"]);
  });

  test("Career anchors lists what to look for, avoid and ask for both top anchors", async () => {
    await launchOnResult("anchors");

    for (const scaleKey of ["autonomy", "service"]) {
      const { lookFor, avoid, questions } = getScale("anchors", scaleKey).employerGuide;
      expectVisibleTexts([lookFor, avoid, ...questions]);
    }
  });

  test("Emotional intelligence gives an exercise for each subscale", async () => {
    await launchOnResult("eq");

    expectVisibleTexts(getTestDefinition("eq").scales.map(({ exercise }) => exercise.steps));
  });
});

describe("ties and extreme answers", () => {
  test("calls two top scores equal, and does not describe the third letter as a liking", async () => {
    await launchOnResult("riasec", { targetScores: { ...ZERO_SCORES, A: 100, S: 100 } });

    expectVisibleTexts([
      /Artistic and Social are level, with equal scores\.$/,
      getScale("riasec", "R").levels.low.detail,
    ]);
  });

  test("a single high scale is the first bar and the whole summary", async () => {
    await launchOnResult("riasec", { targetScores: { ...ZERO_SCORES, C: 100 } });

    expect(listScoreBars()[0]).toBe("Conventional 100");
    expectVisibleTexts(["Putting plans, numbers and records in exact order satisfies you."]);
  });

  test("the lowest answer on every item gives six zeros, RIA and a notice", async () => {
    await launchOnResult("riasec", { answers: buildUniformAnswers(RIASEC, 1) });

    expect(screen.getAllByRole("progressbar", { value: { now: 0 } })).toHaveLength(6);
    expect(screen.getByRole("img", { name: "Code RIA" })).toBeVisible();
    expectVisibleTexts([/^Your answers were all alike/]);
    expect(screen.queryByText(/NaN/)).toBeNull();
  });
});

describe("change since the last attempt", () => {
  const earlierAttempt = {
    answers: buildUniformAnswers(RIASEC, 3),
    completedAt: EARLIER_TIMESTAMP,
  };

  function getBarText(name) {
    return screen.getByRole("progressbar", { name }).props["aria-valuetext"];
  }

  test("each bar states its change", async () => {
    await launchOnResult("riasec", {}, [buildResult(ANA, "riasec", earlierAttempt)]);

    expect(getBarText("Investigative")).toBe("89 out of 100, up 39");
    expect(getBarText("Conventional")).toBe("29 out of 100, down 21");
    expectVisibleTexts(["up 39", /your scores from 1 Jun 2026/]);
  });

  test("an attempt at another version of the test is not compared", async () => {
    const otherVersionResult = buildResult(ANA, "riasec", { ...earlierAttempt, testVersion: 0 });

    await launchOnResult("riasec", {}, [otherVersionResult]);

    expect(getBarText("Investigative")).toBe("89 out of 100");
  });
});

test("an older result with an unknown scale and no session shows its label, date and known scores", async () => {
  await launchOnResult("riasec", { testVersion: 0, label: "XIA", scores: { X: 95, I: 80, A: 60 } });

  expect(getHeading("XIA")).toBeVisible();
  expectVisibleTexts(["10 Jan 2027"]);
  expect(listScoreBars()).toEqual(["Investigative 80", "Artistic 60"]);
});

describe("job matches", () => {
  test("lists ten jobs, each with its fit, two interests and training", async () => {
    await launchOnResult("riasec");

    expectVisibleTexts(["Science writer"]);
    expect(screen.getAllByText(FIT_LABEL)).toHaveLength(10);
    expect(screen.getAllByText(/.+ \+ .+ · (Under a year|1–3 years|Degree)$/)).toHaveLength(10);
  });

  test("the training filter keeps only the jobs with that training", async () => {
    await launchOnResult("riasec", { targetScores: { ...ZERO_SCORES, R: 100, C: 50 } });

    await selectTab("Under a year");

    expect(screen.getAllByText(FIT_LABEL)).toHaveLength(10);
    expect(screen.getAllByText(/ · Under a year$/)).toHaveLength(10);
  });

  test("a training filter without matches shows its empty state", async () => {
    await launchOnResult("riasec", { targetScores: { ...ZERO_SCORES, I: 100, A: 50, E: 50 } });

    await selectTab("Under a year");

    expectVisibleTexts(["No close matches with this training"]);
    expect(screen.queryByText(FIT_LABEL)).toBeNull();
  });

  test.each([
    ["uniform", ZERO_SCORES, /^You gave every question the same answer/],
    ["low", { ...ZERO_SCORES, A: 30 }, /^All your scores are low/],
    ["flat", { A: 60 }, /^Your scores are too close together to favor some jobs/],
  ])("a %s profile gets a reason instead of jobs", async (_, targetScores, expectedReason) => {
    await launchOnResult("riasec", { targetScores });

    expectVisibleTexts([expectedReason]);
    expect(screen.queryByText(FIT_LABEL)).toBeNull();
  });
});
