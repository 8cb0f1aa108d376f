import { createI18n } from "@/lib/i18n";
import {
  createTransactionInputs,
  parseTransactionInputs,
  validateTransactionInputs,
  type TransactionInputs,
} from "@/lib/transactions/form";
import { createSorting } from "@/lib/transactions/sorting";

const { t } = createI18n("en");
const INPUTS = { ...createTransactionInputs(undefined, "taxpayer-item1", "en"), amount: "40", date: "2.3.2026" };

it("gives money out a negative amount", () => {
  expect(parseTransactionInputs(INPUTS)).toMatchObject({ grossCents: -40_00, bookingDate: "2026-03-02" });
});

it.each<[Partial<TransactionInputs>, string[]]>([
  [{ date: "22.12.2025" }, []],
  [{ date: "10.01.2027" }, []],
  [{ date: "21.12.2025" }, ["date"]],
  [{ date: "11.01.2027" }, ["date"]],
  [{ amount: "-40" }, ["amount"]],
  [{ amount: "10.000.000,01" }, ["amount"]],
  [{ sorting: { category: "phone", vatTreatment: "standard", share: "0" } }, ["sorting"]],
])("finds in %j the errors %j", (changes, expectedNames) => {
  expect(Object.keys(validateTransactionInputs({ ...INPUTS, ...changes }, 2026, t))).toEqual(expectedNames);
});

it.each([
  [true, "standard"],
  [false, "none"],
])("starts a sale with chargesVat=%s at %s", (chargesVat, expectedTreatment) => {
  expect(createSorting("sales", chargesVat).vatTreatment).toBe(expectedTreatment);
});
