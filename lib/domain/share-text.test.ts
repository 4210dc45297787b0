import { getOccupations } from "@/lib/catalog";
import { buildReport, buildUniformReport } from "@/tests/support/report-builders";

import { TEST_IDS } from "./identifiers";
import { buildShareText } from "./share-text";

const completedAt = new Date("2027-01-10T12:00").toISOString();

function buildSampleText(testId, overrides = {}) {
  const report = buildReport(testId, { completedAt, ...overrides });
  return buildShareText(report, "Ana", getOccupations());
}

function listSectionEntries(text, heading) {
  const section = text.split("\n\n").find((paragraph) => paragraph.startsWith(heading));
  return section.split("\n• ").slice(1);
}

test.each([
  { testId: "intro", title: "First look", heading: "Social" },
  { testId: "riasec", title: "Career type", heading: "Investigative–Artistic · IAS" },
  { testId: "traits", title: "Character traits", heading: "Curiosity–Kindness" },
  { testId: "interests", title: "Interests", heading: "Science–Arts" },
  { testId: "jung", title: "Jung type", heading: "Eager idea-sharer · ENFP" },
  { testId: "anchors", title: "Career anchors", heading: "Independence–Service" },
  { testId: "eq", title: "Emotional intelligence", heading: "High · 72" },
])("opens the $testId text with the test, name, date and heading", ({ testId, title, heading }) => {
  const lines = buildSampleText(testId).split("\n");

  expect(lines.slice(0, 4)).toEqual([`Sevenways: ${title}`, "Ana · 10 Jan 2027", "", heading]);
});

test("puts the summary under the heading", () => {
  expect(buildSampleText("eq")).toContain("High · 72\nBy your own answers, you are strongest at");
});

test.each(TEST_IDS)("ends the %s text with the disclaimer", (testId) => {
  expect(buildSampleText(testId).split("\n").slice(-2)).toEqual([
    "An adapted introductory version, not an official test.",
    "A starting point, not a diagnosis. It doesn't replace a talk with a career specialist.",
  ]);
});

describe("scores", () => {
  test.each(
    Object.entries({
      intro:
        "Social: 91, Artistic: 64, Investigative: 55, Enterprising: 45, Realistic: 18, Conventional: 18",
      riasec:
        "Investigative: 89, Artistic: 86, Social: 64, Enterprising: 46, Realistic: 39, Conventional: 29",
      traits: "Curiosity: 83, Kindness: 71, Self-discipline: 54, Calmness: 46, Sociability: 13",
      interests:
        "Science: 100, Arts: 75, Nature: 63, Language: 63, Health: 50, Computing: 38, Engineering: 25, Society: 25, Business: 13",
      anchors:
        "Independence: 90, Service: 75, Expertise: 65, Balance: 60, Challenge: 55, Ownership: 45, Security: 35, Leadership: 20",
      eq: "Total: 72, Reading others: 89, Knowing your feelings: 78, Getting along: 71, Staying steady: 50",
    }),
  )("lists every %s score", (testId, expectedScores) => {
    expect(listSectionEntries(buildSampleText(testId), "Scores").join(", ")).toBe(expectedScores);
  });

  test("lists both poles and the strength of each jung pair", () => {
    expect(listSectionEntries(buildSampleText("jung"), "Scores")).toEqual([
      "Outgoing (E): 50 / Reflective (I): 50 · Evenly split",
      "Practical (S): 14 / Imaginative (N): 86 · Clear",
      "Thinking (T): 29 / Feeling (F): 71 · Moderate",
      "Structured (J): 33 / Spontaneous (P): 67 · Moderate",
    ]);
  });

  test("lists the known scores of a result of an older version", () => {
    const overrides = { testVersion: 0, scores: { X: 90, A: 80 }, label: "XA" };

    const text = buildSampleText("riasec", overrides);

    expect(listSectionEntries(text, "Scores")).toEqual(["Artistic: 80"]);
  });
});

describe("fields of work", () => {
  function listFields(testId) {
    return listSectionEntries(buildSampleText(testId), "Fields of work");
  }

  test.each([
    ["intro", ["Social"]],
    ["riasec", ["Investigative", "Artistic", "Social"]],
    ["interests", ["Science", "Arts"]],
    ["anchors", ["Independence", "Service"]],
    ["eq", ["Reading others"]],
  ])("has an entry for each featured %s scale", (testId, expectedLabels) => {
    expect(listFields(testId).map((entry) => entry.split(":")[0])).toEqual(expectedLabels);
  });

  test("marks a low trait and lists the fields of its low end", () => {
    expect(listFields("traits").at(-1)).toBe(
      "Sociability (low score): Software development, Translation, Lab work, Woodworking, Forestry",
    );
  });

  test("lists the fields of the whole type for jung", () => {
    expect(listFields("jung").join(", ")).toBe(
      "Advertising, Youth work, Journalism, Community arts, Career coaching",
    );
  });
});

describe("job matches", () => {
  test("lists the top five with their fit for riasec", () => {
    const entries = listSectionEntries(buildSampleText("riasec"), "Jobs that match");

    expect(entries).toEqual(Array(5).fill(expect.stringMatching(/^[\w ]+ \(Best fit\)$/)));
  });

  test("omits the section when there is no match", () => {
    const text = buildShareText(buildUniformReport("riasec", 1), "Ana", getOccupations());

    expect(text).not.toContain("Jobs that match");
  });
});
