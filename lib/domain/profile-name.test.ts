import { normalizeProfileName, validateProfileName } from "./profile-name";

describe("normalizeProfileName", () => {
  test.each([
    ["trims and collapses whitespace", " Ana \t\n Li ", "Ana Li"],
    ["composes a combining accent", "Jose\u0301", "Jos\u00E9"],
    ["removes invisible format characters", "\u202AAn\u200Ba\u202C", "Ana"],
    ["keeps the joiner of an emoji sequence", "👩\u200D🚀", "👩\u200D🚀"],
    ["keeps markup and quotes as typed", '<b>Bo</b> "x"', '<b>Bo</b> "x"'],
  ])("%s", (_title, input, expectedName) => {
    expect(normalizeProfileName(input)).toBe(expectedName);
  });
});

describe("validateProfileName", () => {
  test.each([
    ["no characters", ""],
    ["only spaces", "   "],
    ["only invisible characters", "\u200B\u200D \u3164"],
  ])("rejects a name with %s", (_description, input) => {
    expect(validateProfileName(input, [])).toBe("Enter a name. A nickname works too.");
  });

  test("rejects a name of 31 letters", () => {
    expect(validateProfileName("a".repeat(31), [])).toBe(
      "That name is too long. Use 30 characters or fewer.",
    );
  });

  test("accepts 30 letters with surrounding spaces", () => {
    expect(validateProfileName(` ${"W".repeat(30)} `, [])).toBeNull();
  });

  test("counts the length in code points", () => {
    expect(validateProfileName("🦊".repeat(30), [])).toBeNull();
  });

  test.each([
    { input: "ana", existingName: "Ana" },
    { input: " ana  LI ", existingName: "Ana Li" },
    { input: "юля", existingName: "Юля" },
    { input: "Jose\u0301", existingName: "Jos\u00E9" },
    { input: "STRAUSS", existingName: "Strauß" },
    { input: "νικοσ", existingName: "ΝΙΚΟΣ" },
    { input: "ipek", existingName: "İpek" },
  ])("rejects $input as a duplicate of $existingName", ({ input, existingName }) => {
    expect(validateProfileName(input, ["Ben", existingName])).toBe(
      "That name is already taken. Try adding an initial.",
    );
  });

  test("accepts a name that differs from an existing name by an accent", () => {
    expect(validateProfileName("Jose", ["José"])).toBeNull();
  });
});
