// At the ends only: without its sign, "12€50" would be 1250.
const CURRENCY_PATTERN = /^(?:€|euro?)|(?:€|euro?)$/gi;
// A wage statement prints a dash for "nothing".
const DASHES_PATTERN = /^[-–—][-–— ]*$/;
// "52000,-" and a separator with nothing after it mean zero cents.
const EMPTY_CENTS_PATTERN = /(\d)[.,][-–—]*$/;
// A wage statement prints euros and cents in two columns.
const CENTS_COLUMN_PATTERN = /^([\d.]+) (\d\d)$/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d{1,2}))?$/;
// Groups of three digits with one kind of separator, and optionally cents after the other kind.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;

/** Parses a number with up to two decimals, in German or English notation, into hundredths. */
function parseHundredths(input: string): number | null {
  const text = input.replace(/\s+/g, " ").trim().replace(EMPTY_CENTS_PATTERN, "$1");
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) return combineCents(grouped[1].replace(/\D/g, ""), grouped[3]);
  const ungrouped = text === "" ? null : UNGROUPED_PATTERN.exec(text);
  return ungrouped && combineCents(ungrouped[1], ungrouped[2]);
}

/** Returns cents, or null for text that is not an amount of zero or more. */
export function parseMoneyInput(input: string): number | null {
  const text = input.trim().replace(CURRENCY_PATTERN, "").replace(/\s+/g, " ").trim();
  return DASHES_PATTERN.test(text) ? 0 : parseHundredths(text.replace(CENTS_COLUMN_PATTERN, "$1,$2"));
}

function combineCents(euroDigits: string, centDigits = ""): number {
  return Number(euroDigits + centDigits.padEnd(2, "0"));
}

export function parseIntegerInput(input: string): number | null {
  const match = /^(\d+)\s*%?$/.exec(input.trim());
  return match && Number(match[1]);
}

/** Only full kilometres count (§ 9 (1) no. 4 EStG), so a fraction is dropped. */
export function parseDistanceInput(input: string): number | null {
  const hundredths = parseHundredths(input.replace(/km\s*$/i, ""));
  return hundredths === null ? null : Math.floor(hundredths / 100);
}
