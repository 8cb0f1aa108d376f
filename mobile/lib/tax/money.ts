// Integer arithmetic on cents. Operands stay below 2^53, and every division goes through these functions.

/** Exact for integers below 2^53: the rounding error of the quotient is then less than 1 / divisor. */
export function floorDivide(dividend: number, divisor: number): number {
  return Math.floor(dividend / divisor);
}

export function ceilDivide(dividend: number, divisor: number): number {
  return Math.floor((dividend + divisor - 1) / divisor);
}

/** Rounds down. For a product that can exceed 2^53, and a positive divisor. */
export function multiplyAndDivide(factor: number, multiplier: number, divisor: number): number {
  const product = BigInt(factor) * BigInt(multiplier);
  return Number(product / BigInt(divisor)) - (product % BigInt(divisor) < 0 ? 1 : 0);
}

export function floorToEuro(cents: number): number {
  return Math.floor(cents / 100) * 100;
}

export function ceilToEuro(cents: number): number {
  return Math.floor((cents + 99) / 100) * 100;
}

/** Adds amounts, counting unanswered ones as zero. */
export function sumCents(...amountsCents: (number | null | undefined)[]): number {
  return amountsCents.reduce<number>((sum, cents) => sum + (cents ?? 0), 0);
}

/** Without a JIT compiler, an indexed loop is faster than reduce or for...of. */
export function sumBy<Item>(items: Item[], getCents: (item: Item) => number | null | undefined): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += getCents(items[index]) ?? 0;
  return sum;
}

/** Returns percent of cents, rounded up to whole euros. */
export function ceilPercentToEuro(cents: number, percent: number): number {
  return ceilToEuro(ceilDivide(cents * percent, 100));
}

/** Divides whole euros between one or two persons in proportion to weights. The parts add up to totalCents. */
export function allocateEuros(totalCents: number, weights: number[]): number[] {
  if (weights.length === 1) return [totalCents];
  const firstCents = weights[0] ? floorToEuro(multiplyAndDivide(totalCents, weights[0], sumCents(...weights))) : 0;
  return [firstCents, totalCents - firstCents];
}
