// Written by npm run generate. Do not edit.
export const CATEGORIES = {
  sales: { kind: "revenue", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  otherRevenue: { kind: "revenue", vatTreatments: ["none"] },
  assetSale: { kind: "revenue", vatTreatments: ["standard", "reduced", "none"] },
  vatRefund: { kind: "revenue", vatTreatments: ["none"] },
  goods: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  subcontractors: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  wages: { kind: "expense", vatTreatments: ["none"] },
  rent: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  phone: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  software: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  supplies: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  lowValueAssets: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  transport: { kind: "expense", vatTreatments: ["reduced", "standard", "none"] },
  accommodation: { kind: "expense", vatTreatments: ["reduced", "standard", "none"] },
  meals: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  gifts: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  advertising: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  training: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  advice: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  feesAndInsurance: { kind: "expense", vatTreatments: ["none", "standard", "reduced", "euBusiness", "nonEuBusiness"] },
  interest: { kind: "expense", vatTreatments: ["none"] },
  assetPurchase: { kind: "expense", vatTreatments: ["standard", "reduced", "none"] },
  otherExpense: { kind: "expense", vatTreatments: ["standard", "reduced", "none", "euBusiness", "nonEuBusiness"] },
  vatPayment: { kind: "expense", vatTreatments: ["none"] },
  neutral: { kind: "neither", vatTreatments: ["none"] },
  private: { kind: "neither", vatTreatments: ["none"] },
} as const;

export const TRANSACTION_LIMITS = {
  counterpartyLength: 140,
  purposeLength: 500,
  giftRecipientCount: 10000,
  searchLength: 100,
  pageSize: 1000,
};

export const TEN_DAY_RULE: { firstDecemberDay: number; lastJanuaryDay: number } = {
  firstDecemberDay: 22,
  lastJanuaryDay: 10,
};
