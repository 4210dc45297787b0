import type { Profile } from "./records";

export const AVATARS = [
  { emoji: "🦊", label: "Fox" },
  { emoji: "🐼", label: "Panda" },
  { emoji: "🦉", label: "Owl" },
  { emoji: "🐙", label: "Octopus" },
  { emoji: "🐯", label: "Tiger" },
  { emoji: "🐸", label: "Frog" },
  { emoji: "🐨", label: "Koala" },
  { emoji: "🦁", label: "Lion" },
  { emoji: "🐧", label: "Penguin" },
  { emoji: "🦄", label: "Unicorn" },
  { emoji: "🐢", label: "Turtle" },
  { emoji: "🐝", label: "Bee" },
  { emoji: "🐬", label: "Dolphin" },
  { emoji: "🦋", label: "Butterfly" },
  { emoji: "🌻", label: "Sunflower" },
  { emoji: "🌵", label: "Cactus" },
  { emoji: "🍀", label: "Clover" },
  { emoji: "🌙", label: "Moon" },
  { emoji: "🚀", label: "Rocket" },
  { emoji: "🎸", label: "Guitar" },
  { emoji: "🎨", label: "Palette" },
  { emoji: "⚽", label: "Ball" },
  { emoji: "🎧", label: "Headphones" },
  { emoji: "📚", label: "Books" },
] as const;

/** The first avatar that none of `profiles` uses, so that people who share a phone look different. */
export function suggestAvatar(profiles: Profile[]): string {
  const unusedAvatar = AVATARS.find(({ emoji }) =>
    profiles.every(({ avatar }) => avatar !== emoji),
  );
  return (unusedAvatar ?? AVATARS[0]).emoji;
}
