const SECONDS_PER_ITEM = 10;

export function estimateMinutes(itemCount: number): number {
  return Math.ceil((itemCount * SECONDS_PER_ITEM) / 60);
}

/** Returns "42 questions · 7 min". */
export function formatTestLength(itemCount: number): string {
  return `${itemCount} questions · ${estimateMinutes(itemCount)} min`;
}
