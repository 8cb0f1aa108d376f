import * as fc from "fast-check";
import { composeIBAN } from "ibantools";

import { CATALOG } from "@/lib/generated/catalog";
import { MAX_AMOUNT_CENTS } from "@/lib/generated/limits";
import { formatAmount, formatMoney, formatShortMoney } from "@/lib/i18n/format";
import { parseDistanceInput, parseIntegerInput, parseMoneyInput } from "@/lib/input/amounts";
import { formatDateInput, insertDateSeparator, parseDateInput } from "@/lib/input/dates";
import { formatFieldInput, parseFieldInput, parseMoney, parseTaxId } from "@/lib/input/fields";
import { parseIbanInput } from "@/lib/input/identifiers";
import { formatCardNumber, validatePaymentForm } from "@/lib/input/paymentMethods";

import identifiers from "../../../dev/tax-cases/identifiers.json";

fc.configureGlobal({ seed: 2026, numRuns: 500 });

const TYPED_FIELDS = CATALOG.sections
  .flatMap(({ entries }) => entries.flatMap((entry) => (entry.type === "page" ? [entry] : entry.pages)))
  .flatMap(({ fields }) => fields)
  .filter(({ kind }) => ["money", "integer", "distance", "date", "taxId", "digits", "iban", "text"].includes(kind));

const createDigits = (minLength: number, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(..."0123456789"), minLength, maxLength });
const groupDigits = (number: number, separator: string) => String(number).replace(/\B(?=(\d{3})+$)/g, separator);
const padNumber = (number: number) => String(number).padStart(2, "0");
const insertText = (text: string, index: number, addition: string) =>
  text.slice(0, index) + addition + text.slice(index);

const amountCents = fc.oneof(fc.nat(2_000_00), fc.nat(MAX_AMOUNT_CENTS));
const language = fc.constantFrom("de" as const, "en" as const);
const space = fc.constantFrom("", " ", "\u00a0", "\u202f", "\t", "\n");
/** Random characters are hardly ever near an accepted notation, and these often are. */
const typedText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(..."0011259..,,  -–'€%/", "000", "1990", "eur", "km"), maxLength: 8 }),
);

describe("amounts", () => {
  const separators = fc.constantFrom(
    [".", ","],
    [",", "."],
    [" ", ","],
    ["\u00a0", ","],
    ["’", "."],
    ["", ","],
    ["", "."],
  );

  it("are read in every notation, with a currency at either end", () => {
    const currency = fc.constantFrom("", "€", "EUR", "Euro");
    fc.assert(
      fc.property(
        amountCents,
        separators,
        currency,
        space,
        fc.boolean(),
        (cents, [group, decimal], sign, gap, isPrefix) => {
          const number = groupDigits(Math.floor(cents / 100), group) + decimal + padNumber(cents % 100);
          expect(parseMoneyInput(isPrefix ? sign + gap + number : number + gap + sign)).toBe(cents);
        },
      ),
    );
  });

  it("take three digits after the last separator for thousands", () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), separators, fc.constantFrom("", ",-"), (euros, [group], suffix) => {
        expect(parseMoneyInput(groupDigits(euros, group) + suffix)).toBe(euros * 100);
      }),
    );
  });

  it("take one decimal for tens of cents", () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), fc.nat(9), separators, (euros, tenths, [group, decimal]) => {
        expect(parseMoneyInput(groupDigits(euros, group) + decimal + tenths)).toBe(euros * 100 + tenths * 10);
      }),
    );
  });

  it("are read back as the app shows them", () => {
    const format = fc.constantFrom(formatAmount, formatMoney, formatShortMoney);
    fc.assert(
      fc.property(amountCents, format, language, (cents, formatCents, code) => {
        expect(parseMoneyInput(formatCents(cents, code))).toBe(cents);
      }),
    );
  });

  it("are refused with a minus at either end", () => {
    fc.assert(
      fc.property(amountCents, language, fc.constantFrom("-", "−", "–"), (cents, code, minus) => {
        const texts = [minus + formatMoney(cents, code), formatAmount(cents, code) + minus];
        expect(texts.map(parseMoneyInput)).toEqual([null, null]);
      }),
    );
  });

  it("are refused with a letter or a currency between their digits", () => {
    const foreignText = fc.constantFrom("€", "eur", "Euro", "o", "e", "k", "x", "/", "+");
    fc.assert(
      fc.property(createDigits(1, 4), foreignText, createDigits(1, 3), (first, text, second) => {
        expect(parseMoneyInput(first + text + second)).toBeNull();
      }),
    );
  });

  it("are refused with a group that has not three digits", () => {
    const group = fc.oneof(createDigits(1, 2), createDigits(4, 5));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999 }), group, createDigits(2), (first, second, cents) => {
        expect([`${first}.${second},${cents}`, `${first},${second}.${cents}`].map(parseMoneyInput)).toEqual([
          null,
          null,
        ]);
      }),
    );
  });

  it("are zero only for zeros or the dashes of a wage statement", () => {
    fc.assert(
      fc.property(typedText, (text) => {
        if (parseMoneyInput(text) === 0) expect(text).toMatch(/^[^1-9]*[-–—0][^1-9]*$/);
      }),
      { numRuns: 5_000 },
    );
  });

  it("above the limit get its error at any length", () => {
    fc.assert(
      fc.property(createDigits(8, 400), (digits) => {
        expect(parseMoney(`2${digits}`, MAX_AMOUNT_CENTS).error?.key).toBe("amountTooLarge");
      }),
    );
  });
});

describe("dates", () => {
  const calendarDate = fc
    .date({ min: new Date("1900-01-01"), max: new Date("2099-12-31"), noInvalidDate: true })
    .map((date) => ({
      isoDate: date.toISOString().slice(0, 10),
      parts: [date.getUTCDate(), date.getUTCMonth() + 1, date.getUTCFullYear()],
    }));

  it("are read with and without leading zeros and spaces", () => {
    const formatPart = fc.constantFrom(String, padNumber);
    const separator = fc.constantFrom(".", ". ", " ");
    fc.assert(
      fc.property(
        calendarDate,
        formatPart,
        formatPart,
        separator,
        ({ isoDate, parts }, formatDay, formatMonth, text) => {
          expect(parseDateInput([formatDay(parts[0]), formatMonth(parts[1]), parts[2]].join(text))).toBe(isoDate);
        },
      ),
    );
  });

  it("are read as shown, as ISO text, as eight digits and as typed on a number pad", () => {
    fc.assert(
      fc.property(calendarDate, ({ isoDate, parts }) => {
        const digits = parts.map(padNumber).join("");
        const padText = [...digits].reduce((text, digit) => insertDateSeparator(text + digit), "");
        const texts = [formatDateInput(isoDate), isoDate, digits, padText];
        expect(texts.map(parseDateInput)).toEqual(texts.map(() => isoDate));
      }),
    );
  });

  it("are refused with slashes, a two-digit year, or the year first without dashes", () => {
    fc.assert(
      fc.property(calendarDate, ({ isoDate, parts: [day, month, year] }) => {
        const texts = [
          `${day}/${month}/${year}`,
          `${day}.${month}.${padNumber(year % 100)}`,
          isoDate.replaceAll("-", ""),
        ];
        expect(texts.map(parseDateInput)).toEqual([null, null, null]);
      }),
    );
  });

  it("are refused with a further number in front", () => {
    fc.assert(
      fc.property(fc.nat(3), calendarDate, (number, { parts }) => {
        expect(parseDateInput(`${number} ${parts.join(".")}`)).toBeNull();
      }),
    );
  });

  it("never overflow into the next month", () => {
    fc.assert(
      fc.property(calendarDate, fc.integer({ min: 1, max: 9 }), ({ parts: [, month, year] }, excess) => {
        const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
        expect(parseDateInput(`${lastDay + excess}.${month}.${year}`)).toBeNull();
      }),
    );
  });
});

describe("distances and counts", () => {
  it("drop the fraction of a kilometre", () => {
    const fraction = fc.tuple(fc.constantFrom(".", ","), createDigits(1, 2)).map((parts) => parts.join(""));
    fc.assert(
      fc.property(fc.nat(999), fraction, fc.constantFrom("", " km", "KM"), (km, decimals, unit) => {
        expect(parseDistanceInput(km + decimals + unit)).toBe(km);
      }),
    );
  });

  it("are refused without a digit", () => {
    fc.assert(
      fc.property(typedText, (text) => {
        const digitFreeText = text.replace(/\d/g, "");
        expect([parseDistanceInput(digitFreeText), parseIntegerInput(digitFreeText)]).toEqual([null, null]);
      }),
    );
  });
});

describe("identifiers", () => {
  const taxId = fc.constantFrom(...identifiers.validTaxIds.map((text) => text.replaceAll(" ", "")));
  const iban = createDigits(18).map((bban) => composeIBAN({ countryCode: "DE", bban })!);

  function changeDigit(text: string, index: number, offset: number) {
    return text.slice(0, index) + ((Number(text[index]) + offset) % 10) + text.slice(index + 1);
  }

  it("a tax ID is read with a space anywhere", () => {
    fc.assert(
      fc.property(taxId, fc.nat(11), space, (value, index, gap) => {
        expect(parseTaxId(insertText(value, index, gap))).toEqual({ value });
      }),
    );
  });

  it("a tax ID with one wrong digit is refused", () => {
    fc.assert(
      fc.property(taxId, fc.nat(10), fc.integer({ min: 1, max: 9 }), (value, index, offset) => {
        expect(parseTaxId(changeDigit(value, index, offset)).error?.key).toBe("taxIdChecksum");
      }),
    );
  });

  it("an IBAN is read in lower case with a space anywhere", () => {
    fc.assert(
      fc.property(iban, fc.nat(22), space, (value, index, gap) => {
        expect(parseIbanInput(insertText(value.toLowerCase(), index, gap))).toBe(value);
      }),
    );
  });

  it("an IBAN with one wrong digit is refused", () => {
    fc.assert(
      fc.property(iban, fc.integer({ min: 2, max: 21 }), fc.integer({ min: 1, max: 9 }), (value, index, offset) => {
        expect(parseIbanInput(changeDigit(value, index, offset))).toBeNull();
      }),
    );
  });
});

it("reads any text in any field as an error, or as a value that it reads again as shown", () => {
  fc.assert(
    fc.property(fc.constantFrom(...TYPED_FIELDS), typedText, language, (field, text, code) => {
      const { value, error } = parseFieldInput(text, field, 2026);
      if (!error) expect(parseFieldInput(formatFieldInput(value, field, code), field, 2026)).toEqual({ value });
    }),
    { numRuns: 5_000 },
  );
});

it("refuses any short text as a card number", () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 11 }), typedText, (number, text) => {
      const values = { holderName: text, expiry: text, securityCode: text, iban: text, isMandateAccepted: false };
      const errors = validatePaymentForm({ ...values, type: "card", cardNumber: formatCardNumber(number) });
      expect(errors.cardNumber).toBe("cardNumber");
    }),
  );
});
