import { getOccupations } from "@/lib/catalog";
import { matchOccupations } from "@/lib/domain/occupations";
import { buildScoreReport } from "@/tests/support/report-builders";
import { findDuplicateTexts } from "@/tests/support/text-metrics";

const SCALE_KEYS = ["R", "I", "A", "S", "E", "C"];
const ORDERED_PAIRS = SCALE_KEYS.flatMap((firstKey) =>
  SCALE_KEYS.filter((key) => key !== firstKey).map((secondKey) => [firstKey, secondKey]),
);

const occupations = getOccupations();

test("there are at least 180 occupations", () => {
  expect(occupations.length).toBeGreaterThanOrEqual(180);
});

test.each(["id", "title", "description"])("no two occupations have the same %s", (field) => {
  expect(findDuplicateTexts(occupations.map((occupation) => occupation[field]))).toEqual([]);
});

test("each description is one sentence", () => {
  const descriptions = occupations.map(({ description }) => description);

  expect(descriptions.filter((text) => !/^[A-Z][^.?!]+\.$/.test(text))).toEqual([]);
});

test.each(SCALE_KEYS)("at least 25 occupations rate %s above every other letter", (scaleKey) => {
  const leadingOccupations = occupations.filter(({ interestRatings }) =>
    SCALE_KEYS.every((key) => key === scaleKey || interestRatings[key] < interestRatings[scaleKey]),
  );

  expect(leadingOccupations.length).toBeGreaterThanOrEqual(25);
});

test.each(["short", "vocational", "degree"])(
  "at least 40 occupations have the training level %s",
  (level) => {
    const levelOccupations = occupations.filter(({ trainingLevel }) => trainingLevel === level);

    expect(levelOccupations.length).toBeGreaterThanOrEqual(40);
  },
);

describe.each(ORDERED_PAIRS)("scores of %s 90, %s 70 and 30 elsewhere", (firstKey, secondKey) => {
  const report = buildScoreReport("riasec", { [firstKey]: 90, [secondKey]: 70 }, 30);
  const matches = matchOccupations(report, occupations, "any");

  test("have 10 matches", () => {
    expect(matches).toHaveLength(10);
  });

  test("have at least 3 matches of Great fit or better", () => {
    const strongMatches = matches.filter(({ fitLabel }) => /^(Best|Great) fit$/.test(fitLabel));

    expect(strongMatches.length).toBeGreaterThanOrEqual(3);
  });

  test("have at least 2 matches rated 4 or more on both letters", () => {
    const dualMatches = matches.filter(({ occupation }) =>
      [firstKey, secondKey].every((key) => occupation.interestRatings[key] >= 4),
    );

    expect(dualMatches.length).toBeGreaterThanOrEqual(2);
  });
});
