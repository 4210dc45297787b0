import { buildScoreReport, buildUniformReport } from "@/tests/support/report-builders";
import { splitSentences } from "@/tests/support/text-metrics";

function listSentences(testId, scores, defaultScore = 30) {
  return splitSentences(buildScoreReport(testId, scores, defaultScore).summary);
}

describe("inconclusive scores", () => {
  test.each(["intro", "riasec", "traits", "anchors"])(
    "offers a retake of %s when every Likert answer is the same",
    (testId) => {
      expect(buildUniformReport(testId, 1).summary).toBe(
        "Your answers were all alike, so this result says little about you. Retake the test and weigh each question on its own.",
      );
    },
  );

  test.each(["intro", "riasec", "anchors"])(
    "suggests what to try next when no %s score reaches 40",
    (testId) => {
      expect(buildScoreReport(testId, {}, 39).summary).toMatch(/^None of the .+ much .+\. Try /);
    },
  );

  test.each(["intro", "riasec", "interests", "anchors"])(
    "reports no clear preference when the %s scores are flat",
    (testId) => {
      expect(listSentences(testId, {}, 50)[0]).toMatch(/, so there is no clear preference yet\.$/);
    },
  );
});

describe("distinct scores", () => {
  test("describes the top two scales, each at its own level", () => {
    expect(listSentences("anchors", { service: 90, management: 50 })).toEqual([
      "Your work needs to serve a cause, even if you get less in return.",
      "A leading role could interest you if the terms were right.",
    ]);
  });

  test.each([
    { I: 89, A: 70 },
    { I: 70, A: 89 },
  ])("uses the I+A pair summary for %j", (scores) => {
    expect(listSentences("riasec", scores)).toEqual([
      "You lean toward work with ideas, where there are questions to explore and room to imagine.",
    ]);
  });

  test("names the stronger scale of a pair that is 20 points apart", () => {
    expect(listSentences("riasec", { I: 70, A: 90 })[1]).toBe(
      "Artistic is clearly the stronger of the two.",
    );
  });

  test("describes the first scale alone when the second is under 40", () => {
    expect(listSentences("riasec", { C: 100, R: 39 }, 0)).toEqual([
      "Putting plans, numbers and records in exact order satisfies you.",
    ]);
  });
});

describe("close top scores", () => {
  test("adds that the top two are nearly level as the second sentence", () => {
    expect(listSentences("riasec", { A: 86, S: 89 })).toEqual([
      "You may enjoy using words, pictures or music to teach people or support them.",
      "Social and Artistic are nearly level.",
    ]);
  });

  test("calls equal top scores level", () => {
    const [, tieSentence] = listSentences("interests", { arts: 88, health: 88 });

    expect(tieSentence).toBe("Arts and Health are level, with equal scores.");
  });

  test("names every scale within 5 points of the highest", () => {
    const [, tieSentence] = listSentences("riasec", { C: 80, E: 78, S: 75, A: 75, I: 74 });

    expect(tieSentence).toBe("Conventional, Enterprising, Artistic and Social are nearly level.");
  });

  test("takes precedence over a tie at the end of the label", () => {
    const sentences = listSentences("riasec", { I: 89, A: 86, S: 60, E: 60 });

    expect(sentences.slice(1)).toEqual(["Investigative and Artistic are nearly level."]);
  });
});

describe("a scale outside the label that ties with one inside", () => {
  test("is named when it ties with the second scale of the title", () => {
    expect(listSentences("anchors", { service: 90, security: 60, challenge: 60 })).toEqual([
      "Your work needs to serve a cause, even if you get less in return.",
      "Security and Challenge are equally strong.",
    ]);
  });

  test("is named when it ties with the third letter of the code", () => {
    const [, tieSentence] = listSentences("riasec", { I: 90, A: 75, S: 50, E: 50, C: 50 });

    expect(tieSentence).toBe("Social, Enterprising and Conventional are equally strong.");
  });

  test("is not named when its score is under 40", () => {
    expect(listSentences("riasec", { I: 90, A: 75, S: 39, E: 39 })).toHaveLength(1);
  });
});

describe("traits", () => {
  test("leads with a low score that is furthest from 50", () => {
    expect(listSentences("traits", { openness: 83, agreeableness: 71, extraversion: 13 })).toEqual([
      "Quiet time restores you, and a whole day of talking would drain you.",
      "New ideas attract you, and you like to imagine how things could be different.",
    ]);
  });

  test("leads with a high score that is furthest from 50", () => {
    expect(listSentences("traits", { openness: 92, extraversion: 13 })[0]).toBe(
      "New ideas attract you, and you like to imagine how things could be different.",
    );
  });

  test("describes the highest score after a marked low score", () => {
    expect(listSentences("traits", { openness: 62, agreeableness: 20, extraversion: 13 })[1]).toBe(
      "New ideas attract you, and you like to imagine how things could be different.",
    );
  });

  test("keeps the leading sentence when the top two are close", () => {
    expect(listSentences("traits", { openness: 75, stability: 71, extraversion: 13 })).toEqual([
      "Quiet time restores you, and a whole day of talking would drain you.",
      "Curiosity and Calmness are nearly level.",
    ]);
  });
});
