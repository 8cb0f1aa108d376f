// Profit from self-employment and trade (§§ 4 (3), 15 and 18 EStG), and the trade tax on it.
import type { Business, Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { createDetail } from "./explanation";
import { floorDivide, floorToEuro } from "./money";
import type { Details } from "./types";

export function listBusinesses(person: Person): Business[] {
  return Object.values(person.businesses ?? {});
}

export function listTrades(person: Person): Business[] {
  return listBusinesses(person).filter((business) => business.kind === "trade");
}

export function calculateProfit(business: Business): number {
  return floorToEuro((business.revenueCents ?? 0) - (business.expenseCents ?? 0));
}

export function itemizeBusinesses(person: Person): Details {
  return listBusinesses(person).map((business) =>
    createDetail("business", calculateProfit(business), {
      label: business.label ?? "",
      revenueCents: business.revenueCents ?? 0,
      expenseCents: business.expenseCents ?? 0,
    }),
  );
}

/** Steuermessbetrag, § 11 GewStG. The profit is rounded down to a multiple of 100 euros first. */
function calculateTradeTaxBase(trade: Business): number {
  const tradeIncomeCents = floorDivide(calculateProfit(trade), 100_00) * 100_00;
  const taxableCents = Math.max(0, tradeIncomeCents - law.TRADE_TAX_ALLOWANCE_CENTS);
  return floorToEuro(floorDivide(taxableCents * law.TRADE_TAX_BASE_BASIS_POINTS, 10_000));
}

/** An unanswered multiplier counts as the one that the credit of § 35 EStG just covers. */
export function calculateTradeTax(trade: Business): number {
  const ratePercent = trade.tradeTaxRatePercent ?? 100 * law.TRADE_TAX_CREDIT_FACTOR;
  return floorDivide(calculateTradeTaxBase(trade) * ratePercent, 100);
}

/** § 35 (1) EStG, before the limit to the income tax on the trade income. */
export function calculateCreditableTradeTax(trade: Business): number {
  return Math.min(law.TRADE_TAX_CREDIT_FACTOR * calculateTradeTaxBase(trade), calculateTradeTax(trade));
}
