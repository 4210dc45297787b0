/** Joins `words` as "A", "A and B" or "A, B and C". Hermes has no list formatter. */
export function formatList(words: string[]): string {
  if (words.length <= 2) {
    return words.join(" and ");
  }
  return formatList([words.slice(0, -1).join(", "), ...words.slice(-1)]);
}

/** Returns "1 result" or "2 results". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Returns "up 12", "down 3" or "no change". */
export function formatScoreChange(score: number, previousScore: number): string {
  if (score === previousScore) {
    return "no change";
  }
  return `${score > previousScore ? "up" : "down"} ${Math.abs(score - previousScore)}`;
}
