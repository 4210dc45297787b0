import { getTestDefinition } from "@/lib/catalog";
import { buildVoteAnswers } from "@/tests/support/answer-builders";
import { buildReport } from "@/tests/support/report-builders";
import { splitSentences } from "@/tests/support/text-metrics";

const CLEAR_ESTJ_VOTES = { E: 8, S: 7, T: 7, J: 6 };

function listSentences(voteOverrides) {
  const voteCounts = { ...CLEAR_ESTJ_VOTES, ...voteOverrides };
  const answers = buildVoteAnswers(getTestDefinition("jung"), voteCounts);
  return splitSentences(buildReport("jung", { answers }).summary);
}

test("is the type's own summary when every pair is clear", () => {
  expect(listSentences({})).toEqual([
    "You like to get people organized around clear tasks, proven methods and deadlines.",
  ]);
});

test.each([
  ["an even pair", { E: 4 }, "Your E was a tie, so ISTJ fits you just as well."],
  [
    "two even pairs",
    { E: 4, J: 3 },
    "Your E and J were ties, so ISTJ and ESTP fit you just as well.",
  ],
  ["a slight pair", { S: 3 }, "Your N won only narrowly, so ESTJ may fit you too."],
  [
    "two slight pairs, closest first",
    { E: 5, T: 4 },
    "Your T and E won only narrowly, so ESFJ and ISTJ may fit you too.",
  ],
  [
    "only the even pair when another is slight",
    { E: 4, T: 4 },
    "Your E was a tie, so ISTJ fits you just as well.",
  ],
])("names the neighboring types of %s", (_description, voteCounts, expectedSentence) => {
  expect(listSentences(voteCounts).slice(1)).toEqual([expectedSentence]);
});
