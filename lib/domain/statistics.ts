export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Pearson correlation of `samples`. Returns 0 if either variable has no variance. */
export function computeCorrelation(samples: { x: number; y: number }[]): number {
  const meanX = computeSum(samples.map(({ x }) => x)) / samples.length;
  const meanY = computeSum(samples.map(({ y }) => y)) / samples.length;
  const productSum = computeSum(samples.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const squareSumX = computeSum(samples.map(({ x }) => (x - meanX) ** 2));
  const squareSumY = computeSum(samples.map(({ y }) => (y - meanY) ** 2));
  const denominator = Math.sqrt(squareSumX * squareSumY);
  return denominator === 0 ? 0 : productSum / denominator;
}
