import { AVATARS, suggestAvatar } from "./avatars";

test("there are 24 distinct avatars", () => {
  expect(AVATARS).toHaveLength(24);
  expect(new Set(AVATARS.map(({ emoji }) => emoji)).size).toBe(24);
});

test("suggestAvatar returns the first avatar that no profile uses", () => {
  expect(suggestAvatar([{ avatar: "🦊" }, { avatar: "🦉" }])).toBe("🐼");
});

test("suggestAvatar returns the first avatar when all are in use", () => {
  expect(suggestAvatar(AVATARS.map(({ emoji }) => ({ avatar: emoji })))).toBe("🦊");
});
