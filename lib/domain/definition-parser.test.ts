import intro from "@/assets/test-definitions/intro.json";
import jung from "@/assets/test-definitions/jung.json";
import riasec from "@/assets/test-definitions/riasec.json";
import optionSets from "@/assets/test-definitions/shared/option-sets.json";
import scaleSets from "@/assets/test-definitions/shared/scale-sets.json";
import traits from "@/assets/test-definitions/traits.json";

import { parseTestDefinition } from "./definition-parser";

function parseSource(source) {
  return parseTestDefinition(source.id, source, { optionSets, scaleSets });
}

/** Copies `source` with `value` at the dotted `path`. A value of `undefined` removes the field. */
function replaceField(source, path, value) {
  const copy = structuredClone(source);
  const keys = path.split(".");
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)] = value;
  return JSON.parse(JSON.stringify(copy));
}

describe("a valid definition", () => {
  test("gets the scales of the shared set that it names", () => {
    expect(parseSource(intro).scales).toEqual(scaleSets.riasec);
  });

  test("gets the type, prompt and options of an item from its option set", () => {
    expect(parseSource(riasec).items[0]).toMatchObject(optionSets.enjoyment);
  });

  test("has weight 1 on a forward item and -1 on a reversed item", () => {
    const [forwardItem, reversedItem] = parseSource(traits).items;

    expect(forwardItem.keys).toEqual([{ scale: "openness", weight: 1 }]);
    expect(reversedItem.keys).toEqual([{ scale: "extraversion", weight: -1 }]);
  });

  test("has one key per pair of opposed scales on an A/B item", () => {
    expect(parseSource(intro).items[19]).toMatchObject({
      type: "forced2",
      options: [{ value: 1 }, { value: 2 }],
      keys: [{ optionMap: { 1: "I", 2: "E" } }, { optionMap: { 1: "A", 2: "C" } }],
    });
  });
});

describe("the error names the test, item and field", () => {
  test.each([
    ["an empty text", "text", "", 'item "r05", field "text"'],
    ["a missing scale", "scale", undefined, 'item "r05", field "scale"'],
    ["an unknown scale", "scale", "X", 'item "r05", field "scale": Unknown scale key "X"'],
    ["an unknown option set", "optionSet", "stars", 'item "r05", field "optionSet"'],
    ["a misspelled field", "reverse", true, 'item "r05", field "reverse"'],
    ["an id of four characters", "id", "r005", 'item "r005", field "id"'],
    ["a duplicate id", "id", "r01", 'item "r01", field "id": Duplicate item id'],
  ])("for a Likert item with %s", (_description, field, value, expectedMessage) => {
    expect(() => parseSource(replaceField(riasec, `items.4.${field}`, value))).toThrow(
      `Invalid definition in test "riasec", ${expectedMessage}`,
    );
  });

  test.each([
    { defect: "no emoji", field: "emoji", value: undefined, expectedPath: "options.1.emoji" },
    { defect: "an unknown scale", field: "scales", value: ["X"], expectedPath: "options.scales" },
    { defect: "an extra scale", field: "scales", value: ["I", "N"], expectedPath: "options" },
  ])("for an A/B option with $defect", ({ field, value, expectedPath }) => {
    expect(() => parseSource(replaceField(jung, `items.0.options.1.${field}`, value))).toThrow(
      `Invalid definition in test "jung", item "j01", field "${expectedPath}"`,
    );
  });
});

test("the error names the test, scale and field for a malformed scale", () => {
  expect(() => parseSource(replaceField(traits, "scales.0.levels.low", undefined))).toThrow(
    'test "traits", scale "openness", field "levels.low"',
  );
});

test("the error names a scale that has no item", () => {
  const items = riasec.items.filter(({ scale }) => scale !== "C");

  expect(() => parseSource({ ...riasec, items })).toThrow(
    'test "riasec", field "items": Missing entry for key "C"',
  );
});

test.each([
  { source: riasec, field: "pairSummaries", key: "I+A" },
  { source: intro, field: "nextTest.byScale", key: "S" },
  { source: jung, field: "types", key: "INTP" },
])("the error names the entry $key when it is missing from $field", ({ source, field, key }) => {
  const malformedSource = replaceField(source, `resultRules.0.params.${field}.${key}`, undefined);

  expect(() => parseSource(malformedSource)).toThrow(
    `test "${source.id}", field "${field}": Missing entry for key "${key}"`,
  );
});
