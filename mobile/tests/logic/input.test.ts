import { CATALOG } from "@/lib/generated/catalog";
import { formatAmount } from "@/lib/i18n/format";
import { parseDistanceInput, parseMoneyInput } from "@/lib/input/amounts";
import { insertDateSeparator, parseDateInput } from "@/lib/input/dates";
import { parseFieldInput, parseTaxId } from "@/lib/input/fields";
import { parseIbanInput } from "@/lib/input/identifiers";

import identifiers from "../../../dev/tax-cases/identifiers.json";

function findField(name: string) {
  const pages = CATALOG.sections.flatMap(({ entries }) => entries).flatMap((e) => (e.type === "page" ? [e] : e.pages));
  return pages.flatMap(({ fields }) => fields).find(({ path }) => path.endsWith(`.${name}`))!;
}

describe("parseMoneyInput", () => {
  it.each([
    ["1.234,56", 1_234_56],
    ["1234,56", 1_234_56],
    ["1,234.56", 1_234_56],
    ["1234.5", 1_234_50],
    ["1 234,56 €", 1_234_56],
    ["1\u00a0234,56\u00a0€", 1_234_56],
    ["€1,234.56", 1_234_56],
    ["52.000", 52_000_00],
    ["52,000", 52_000_00],
    ["1.234.567,8 EUR", 1_234_567_80],
    ["52.000,-", 52_000_00],
    [",5", 50],
    ["0", 0],
    ["--- --", 0],
    ["64.080 00", 64_080_00],
  ])("reads %j as %d cents", (text, expectedCents) => {
    expect(parseMoneyInput(text)).toBe(expectedCents);
  });

  it.each(["", "€", ",", "abc", "52k", "-5", "1.23.456", "1,234,56", "1234.567", "0,500", "1e3"])(
    "refuses %j",
    (text) => {
      expect(parseMoneyInput(text)).toBeNull();
    },
  );

  it.each(["de", "en"] as const)("reads back what it formats in %s", (language) => {
    const amountsCents = [0, 5, 99_999, 1_000_00, 52_000_10, 10_000_000_00];
    expect(amountsCents.map((cents) => parseMoneyInput(formatAmount(cents, language)))).toEqual(amountsCents);
  });
});

describe("parseDateInput", () => {
  it.each(["1.2.1990", "01.02.1990", "01. 2. 1990", "01021990", "1990-02-01"])("reads %j", (text) => {
    expect(parseDateInput(text)).toBe("1990-02-01");
  });

  it.each(["30.02.1990", "01/02/1990", "1.2.90", "1.13.1990"])("refuses %j", (text) => {
    expect(parseDateInput(text)).toBeNull();
  });
});

it("inserts the dots of a date that is typed on a number pad", () => {
  expect([..."01021990"].reduce((text, digit) => insertDateSeparator(text + digit), "")).toBe("01.02.1990");
});

it("drops the fraction of a kilometre", () => {
  expect(parseDistanceInput("28,9 km")).toBe(28);
});

it.each(identifiers.validTaxIds)("accepts the tax ID %s", (text) => {
  expect(parseTaxId(text)).toEqual({ value: text.replaceAll(" ", "") });
});

it.each(identifiers.invalidTaxIds)("refuses the tax ID %s", (text) => {
  expect(parseTaxId(text).error).toBeDefined();
});

it.each(identifiers.validIbans)("accepts the IBAN %s", (text) => {
  expect(parseIbanInput(text)).toBe(text.replaceAll(" ", "").toUpperCase());
});

it.each(identifiers.invalidIbans)("refuses the IBAN %s", (text) => {
  expect(parseIbanInput(text)).toBeNull();
});

it.each([
  ["wageTaxCents", "10.000.000,01", "amountTooLarge"],
  ["wageTaxCents", "-12", "negativeAmount"],
  ["homeOfficeDayCount", "367", "range"],
  ["birthDate", "1.1.2027", "dateAfterYear"],
  ["lastName", "x".repeat(101), "tooLong"],
  ["postalCode", "2009", "postalCode"],
])("names the cause when %s is %j", (name, text, expectedKey) => {
  expect(parseFieldInput(text, findField(name), 2026).error?.key).toBe(expectedKey);
});

it("keeps the letters of a name", () => {
  expect(parseFieldInput(" Şahin-Łukaß ", findField("lastName"), 2026)).toEqual({ value: "Şahin-Łukaß" });
});
