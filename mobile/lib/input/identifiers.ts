import { friendlyFormatIBAN, isValidIBAN } from "ibantools";

/** ISO 7064 MOD 11,10. */
function calculateCheckDigit(digits: string): number {
  let product = 10;
  for (const digit of digits) {
    const sum = (Number(digit) + product) % 10 || 10;
    product = (2 * sum) % 11;
  }
  return (11 - product) % 10;
}

export function compactTaxId(input: string): string {
  return input.replace(/[\s./-]/g, "");
}

/** § 139b AO: among the first ten digits exactly one occurs twice or three times, and never three times in a row. */
export function isValidTaxId(taxId: string): boolean {
  if (!/^[1-9]\d{10}$/.test(taxId)) return false;
  const digits = taxId.slice(0, 10);
  const repeatCounts = [...new Set(digits)].map((digit) => digits.split(digit).length - 1).filter((count) => count > 1);
  const hasValidRepetition = repeatCounts.length === 1 && repeatCounts[0] <= 3 && !/(\d)\1\1/.test(digits);
  return hasValidRepetition && calculateCheckDigit(digits) === Number(taxId[10]);
}

export function formatTaxId(taxId: string): string {
  return taxId.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, "$1 $2 $3 $4");
}

/** Groups the digits as a tax notice prints them. The 13-digit form has no separators. */
export function formatTaxNumber(taxNumber: string, federalState: string | null | undefined): string {
  const pattern = federalState === "NW" ? /^(\d{3})(\d{4})(\d{4})$/ : /^(\d{2,3})(\d{3})(\d{5})$/;
  return taxNumber.replace(pattern, "$1/$2/$3");
}

/** Returns the compact IBAN, or null. */
export function parseIbanInput(input: string): string | null {
  const iban = input.replace(/^\s*IBAN:?|[\s-]/gi, "").toUpperCase();
  return isValidIBAN(iban) ? iban : null;
}

export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
