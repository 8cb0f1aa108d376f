import { createI18n } from "@/lib/i18n";
import { describeSorting, listVatOptions } from "@/lib/transactions/sorting";

const { t } = createI18n("en");

describe("for an owner who charges no VAT", () => {
  it.each([
    ["supplies", "standard", ["standard"]],
    ["software", "reduced", ["reduced", "euBusiness", "nonEuBusiness"]],
    ["sales", "euBusiness", ["none", "euBusiness", "nonEuBusiness"]],
  ] as const)("offers one domestic option for %s with %s", (category, vatTreatment, expected) => {
    expect(listVatOptions({ category, vatTreatment }, false)).toEqual(expected);
  });

  it("offers the rates for equipment, whose limit is a net price", () => {
    const options = listVatOptions({ category: "lowValueAssets", vatTreatment: "standard" }, false);
    expect(options).toEqual(["standard", "reduced", "none"]);
  });

  it("describes a sorting without the rate", () => {
    expect(describeSorting({ category: "phone", vatTreatment: "standard" }, false, t)).toBe("Phone and internet");
  });
});

it("describes a sorting with the rate for an owner who charges VAT", () => {
  const description = describeSorting({ category: "phone", vatTreatment: "standard" }, true, t);
  expect(description).toBe("Phone and internet · 19% VAT");
});
