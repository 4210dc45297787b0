export const MAX_NAME_LENGTH = 30;

/** Soft hyphen, zero-width space, word joiner and direction marks, which pasted text often carries. */
const FORMAT_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

/** Joiners and fillers are valid inside a name, but render nothing without another character. */
const VISIBLE_CHARACTER = /[^\uFE0F\u2800\u3164 \u200C\u200D]/;

export function normalizeProfileName(input: string): string {
  return input.replace(FORMAT_CHARACTERS, "").replace(/\s+/g, " ").trim().normalize("NFC");
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the error message for `input`, or `null` if it is a valid name. */
export function validateProfileName(input: string, existingNames: string[]): string | null {
  const name = normalizeProfileName(input);
  if (!VISIBLE_CHARACTER.test(name)) {
    return "Enter a name. A nickname works too.";
  }
  if (countCodePoints(name) > MAX_NAME_LENGTH) {
    return `That name is too long. Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  if (existingNames.some((existingName) => foldCase(existingName) === foldCase(name))) {
    return "That name is already taken. Try adding an initial.";
  }
  return null;
}

/**
 * The round trip through upper case unifies "ß" with "ss" and "ς" with "σ". Lowercasing the Turkish
 * "İ" leaves a combining dot (U+0307), which is removed.
 */
function foldCase(name: string): string {
  return name.toLowerCase().toUpperCase().toLowerCase().replaceAll("i\u0307", "i").normalize("NFC");
}
