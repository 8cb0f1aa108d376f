// A year of payments of the bicycle workshop in dev/households/trader.json.
import type { TestFiler } from "./testServer";

type Row = [month: number, category: string, grossCents: number, vatTreatment: string];

const MONTHLY_SALES_EUROS = [3_100, 3_600, 6_200, 8_900, 10_400, 11_200, 10_700, 9_300, 7_600, 5_200, 3_400, 4_400];

const COUNTERPARTIES: Partial<Record<string, string>> = {
  assetPurchase: "Werkstattbedarf Nord GmbH",
  vatPayment: "Finanzamt Hamburg-Altona",
};

const ROWS: Row[] = [
  ...MONTHLY_SALES_EUROS.flatMap((euros, index): Row[] => [
    [index + 1, "sales", euros * 119, "standard"],
    [index + 1, "goods", -euros * 0.25 * 119, "standard"],
    [index + 1, "rent", -650_00, "none"],
  ]),
  ...[4, 7, 10].map((month): Row => [month, "vatPayment", -2_250_00, "none"]),
  [3, "assetPurchase", -2_856_00, "standard"],
  [5, "advertising", -420_00, "euBusiness"],
  [6, "sales", 800_00, "euBusiness"],
  [9, "meals", -142_80, "standard"],
  [12, "gifts", -89_00, "standard"],
];

export async function addTraderTransactions(filer: TestFiler, returnId: string): Promise<void> {
  for (const [month, category, grossCents, vatTreatment] of ROWS) {
    await filer.http.post(`/returns/${returnId}/transactions`, {
      businessId: "taxpayer-item1",
      bookingDate: `2026-${String(month).padStart(2, "0")}-15`,
      counterparty: COUNTERPARTIES[category],
      grossCents: Math.round(grossCents),
      sorting: { category, vatTreatment },
    });
  }
}
