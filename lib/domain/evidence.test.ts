import { getTestDefinition } from "@/lib/catalog";

import { findEvidence } from "./evidence";

/** Replaces item texts with ids ("r01") and A/B labels with "i03/1", to be independent of wording. */
function replaceWording(item) {
  const options = item.options.map((option) =>
    item.type === "forced2" ? { ...option, label: `${item.id}/${option.value}` } : option,
  );
  return { ...item, text: item.id, options };
}

function findScaleEvidence(testId, scaleKey, level, answers) {
  const definition = getTestDefinition(testId);
  return findEvidence(
    { ...definition, items: definition.items.map(replaceWording) },
    { testVersion: definition.version, answers },
    { scale: { key: scaleKey }, level },
  );
}

test("quotes the three strongest answers of a high scale, grouped by option", () => {
  const answers = { r01: 4, r09: 5, r17: 4, r20: 5, r28: 1 };

  expect(findScaleEvidence("riasec", "R", "high", answers)).toEqual([
    { heading: "You answered “Love it”", quotes: ["r09", "r20"] },
    { heading: "You answered “Like it”", quotes: ["r01"] },
  ]);
});

test("quotes only the negative answers of a low scale, lowest first", () => {
  expect(findScaleEvidence("riasec", "R", "low", { r01: 2, r09: 1, r17: 5 })).toEqual([
    { heading: "You answered “Hate it”", quotes: ["r09"] },
    { heading: "You answered “Dislike it”", quotes: ["r01"] },
  ]);
});

test("quotes answers in both directions for a middle scale", () => {
  const answers = { r01: 4, r09: 4, r17: 4, r20: 2, r28: 1 };

  const groups = findScaleEvidence("riasec", "R", "middle", answers);

  expect(groups.map(({ quotes }) => quotes)).toEqual([["r01", "r09"], ["r28"]]);
});

test("does not quote a neutral answer", () => {
  expect(findScaleEvidence("riasec", "R", "middle", { r01: 3, r09: 3 })).toEqual([]);
});

test("does not quote an item of another scale", () => {
  expect(findScaleEvidence("riasec", "R", "high", { r02: 5 })).toEqual([]);
});

test("quotes disagreement with a reversed item as the reason for a high score", () => {
  expect(findScaleEvidence("traits", "openness", "high", { t07: 1, t16: 5 })).toEqual([
    { heading: "You answered “Strongly disagree”", quotes: ["t07"] },
  ]);
});

describe("A/B items", () => {
  // Science is option A of both items.
  const answers = { i03: 1, i09: 2 };

  test.each([
    ["high", { heading: "You chose", quotes: ["i03/1"] }],
    ["low", { heading: "You went the other way with", quotes: ["i09/2"] }],
  ])("quotes the chosen option that explains a %s score", (level, expectedGroup) => {
    expect(findScaleEvidence("interests", "science", level, answers)).toEqual([expectedGroup]);
  });
});

test("quotes nothing from a result of another version", () => {
  const result = { testVersion: 0, answers: { r01: 5 } };
  const scaleScore = { scale: { key: "R" }, level: "high" };

  expect(findEvidence(getTestDefinition("riasec"), result, scaleScore)).toEqual([]);
});

test("quotes agreement before an equally strong denial of a reversed item", () => {
  const groups = findScaleEvidence("traits", "openness", "high", { t07: 1, t11: 5 });

  expect(groups.map(({ quotes }) => quotes)).toEqual([["t11"], ["t07"]]);
});
