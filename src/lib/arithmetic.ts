/**
 * Calculates `value × numerator ÷ denominator` for non-negative integers, rounding half up.
 * The product can exceed 2^53, so the calculation uses BigInt.
 */
export function scaleRounded(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}
