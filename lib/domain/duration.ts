const SECONDS_PER_ITEM = 10;

export function estimateMinutes(itemCount: number): number {
  return Math.ceil((itemCount * SECONDS_PER_ITEM) / 60);
}
