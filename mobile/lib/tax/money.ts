// Integer arithmetic on cents. Operands stay below 2^53, and every division goes through these functions.

export function floorDivide(dividend: number, divisor: number): number {
  const remainder = ((dividend % divisor) + divisor) % divisor;
  return (dividend - remainder) / divisor;
}

export function ceilDivide(dividend: number, divisor: number): number {
  return floorDivide(dividend + divisor - 1, divisor);
}

/** For non-negative operands whose product can exceed 2^53. */
export function multiplyAndDivide(factor: number, multiplier: number, divisor: number): number {
  return Number((BigInt(factor) * BigInt(multiplier)) / BigInt(divisor));
}

export function floorToEuro(cents: number): number {
  return floorDivide(cents, 100) * 100;
}

export function ceilToEuro(cents: number): number {
  return ceilDivide(cents, 100) * 100;
}

/** Adds amounts, counting unanswered ones as zero. */
export function sumCents(...amountsCents: (number | null | undefined)[]): number {
  return amountsCents.reduce<number>((sum, cents) => sum + (cents ?? 0), 0);
}

export function sumBy<Item>(items: Item[], getCents: (item: Item) => number | null | undefined): number {
  return items.reduce((sum, item) => sum + (getCents(item) ?? 0), 0);
}
