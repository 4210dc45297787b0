import { getOccupations, TEST_DEFINITIONS } from "@/lib/catalog";
import { AVATARS } from "@/lib/domain/avatars";

/** Sequences are excluded, because later Emoji versions add sequences of old code points. */
const SINGLE_EMOJI = /^(\p{Emoji_Presentation}|\p{Emoji}\uFE0F)$/u;

/** The code points that became emoji in Emoji 12 or later, with the reserved ones between them. */
const EMOJI_12_OR_LATER = [
  /[\u{26A7}\u{1F6D5}-\u{1F6DF}\u{1F6FA}-\u{1F6FF}\u{1F7E0}-\u{1F7FF}]/u,
  /[\u{1F90C}-\u{1F90F}\u{1F93F}\u{1F971}\u{1F972}\u{1F977}-\u{1F979}\u{1F97B}]/u,
  /[\u{1F9A3}-\u{1F9AF}\u{1F9BA}-\u{1F9BF}\u{1F9C3}-\u{1F9CF}\u{1FA70}-\u{1FFFF}]/u,
];

const items = TEST_DEFINITIONS.flatMap((definition) => definition.items);
const emojiOwners = [
  ...TEST_DEFINITIONS,
  ...TEST_DEFINITIONS.flatMap(({ scales }) => scales),
  ...items.flatMap(({ options }) => options),
  ...getOccupations(),
  ...AVATARS,
];
const allEmoji = emojiOwners.map(({ emoji }) => emoji);

test("each emoji is one code point with emoji presentation", () => {
  expect(allEmoji.filter((emoji) => !SINGLE_EMOJI.test(emoji))).toEqual([]);
});

test("each emoji is from Emoji 11 or older, which old Android phones can draw", () => {
  const violations = allEmoji.filter((emoji) =>
    EMOJI_12_OR_LATER.some((range) => range.test(emoji)),
  );

  expect(violations).toEqual([]);
});

test("the options of an item have different emoji", () => {
  const violations = items.filter(
    ({ options }) => new Set(options.map(({ emoji }) => emoji)).size < options.length,
  );

  expect(violations.map(({ id }) => id)).toEqual([]);
});
