// Integer arithmetic on cents. Operands stay below 2^53, and every division goes through these functions.

export function floorDivide(dividend: number, divisor: number): number {
  const remainder = ((dividend % divisor) + divisor) % divisor;
  return (dividend - remainder) / divisor;
}

export function ceilDivide(dividend: number, divisor: number): number {
  return floorDivide(dividend + divisor - 1, divisor);
}

/** Rounds down. For a product that can exceed 2^53, and a positive divisor. */
export function multiplyAndDivide(factor: number, multiplier: number, divisor: number): number {
  const product = BigInt(factor) * BigInt(multiplier);
  return Number(product / BigInt(divisor)) - (product % BigInt(divisor) < 0 ? 1 : 0);
}

export function floorToEuro(cents: number): number {
  return floorDivide(cents, 100) * 100;
}

export function ceilToEuro(cents: number): number {
  return ceilDivide(cents, 100) * 100;
}

/** Adds amounts, counting unanswered ones as zero. */
export function sumCents(...amountsCents: (number | null | undefined)[]): number {
  return sumBy(amountsCents, (cents) => cents);
}

export function sumBy<Item>(items: Item[], getCents: (item: Item) => number | null | undefined): number {
  return items.reduce((sum, item) => sum + (getCents(item) ?? 0), 0);
}

/** Returns percent of cents, rounded up to whole euros. */
export function calculatePercentUp(cents: number, percent: number): number {
  return ceilToEuro(ceilDivide(cents * percent, 100));
}

/** Divides whole euros between one or two persons in proportion to weights. The parts add up to totalCents. */
export function allocateEuros(totalCents: number, weights: number[]): number[] {
  if (weights.length === 1) return [totalCents];
  const firstCents = weights[0] ? floorToEuro(multiplyAndDivide(totalCents, weights[0], sumCents(...weights))) : 0;
  return [firstCents, totalCents - firstCents];
}
