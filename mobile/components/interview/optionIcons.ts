import { CATEGORY_ICONS } from "@/components/transactions/categoryIcons";
import type { IconName } from "@/components/ui";

export const INCOME_TYPE_ICONS = {
  employment: "briefcase-outline",
  selfEmployed: "laptop-outline",
  trade: "storefront-outline",
  capital: "stats-chart-outline",
  crypto: "logo-bitcoin",
  rental: "key-outline",
  foreign: "earth-outline",
  side: "sparkles-outline",
} satisfies Record<string, IconName>;

export const UNSUPPORTED_INCOME_ICONS = {
  pension: "hourglass-outline",
  partnership: "people-outline",
  agriculture: "leaf-outline",
  corporation: "business-outline",
} satisfies Record<string, IconName>;

export const CIRCUMSTANCE_ICONS = {
  studying: "school-outline",
  miniJob: "cafe-outline",
  wageReplacement: "umbrella-outline",
  movedAcrossBorder: "airplane-outline",
} satisfies Record<string, IconName>;

/** By page id and option. */
export const OPTION_ICONS: Partial<Record<string, Partial<Record<string, IconName>>>> = {
  incomeTypes: { ...INCOME_TYPE_ICONS, ...UNSUPPORTED_INCOME_ICONS },
  maritalStatus: {
    single: "person-outline",
    married: "heart-outline",
    separated: "heart-dislike-outline",
    divorced: "git-branch-outline",
    widowed: "flower-outline",
  },
  circumstances: { ...CIRCUMSTANCE_ICONS, furtherEmployers: "briefcase-outline", children: "happy-outline" },
  borderMove: { arrived: "log-in-outline", left: "log-out-outline" },
  parentage: { both: "people-outline", taxpayer: "person-outline", spouse: "heart-outline" },
  adultChild: {
    training: "school-outline",
    trainingAway: "bed-outline",
    jobSeeking: "search-outline",
    disabled: "accessibility-outline",
    none: "remove-outline",
  },
  childTopics: {
    childcare: "extension-puzzle-outline",
    schoolFees: "school-outline",
    healthInsurance: "medkit-outline",
    disability: "accessibility-outline",
    otherRelationship: "people-outline",
  },
  transportMode: {
    car: "car-outline",
    publicTransport: "train-outline",
    parkAndRide: "swap-horizontal-outline",
    other: "bicycle-outline",
  },
  expenseCategory: {
    equipment: "laptop-outline",
    training: "school-outline",
    union: "people-outline",
    other: "receipt-outline",
  },
  equipmentKind: {
    computer: "laptop-outline",
    phone: "phone-portrait-outline",
    furniture: "file-tray-stacked-outline",
    other: "construct-outline",
  },
  topics: {
    householdServices: "hammer-outline",
    donations: "heart-outline",
    medical: "medkit-outline",
    businessTrips: "train-outline",
    doubleHousehold: "bed-outline",
    workMove: "cube-outline",
    otherInsurance: "shield-checkmark-outline",
    pensionPlan: "hourglass-outline",
    riester: "wallet-outline",
    churchTax: "swap-vertical-outline",
    disability: "accessibility-outline",
    carriedLosses: "arrow-redo-outline",
    care: "hand-left-outline",
    maintenance: "people-outline",
    advanceTaxPayments: "cash-outline",
  },
  businessKind: INCOME_TYPE_ICONS,
  recordKeeping: { totals: "calculator-outline", transactions: "swap-vertical-outline" },
  expenseCategories: CATEGORY_ICONS,
  businessTopics: {
    homeOffice: "home-outline",
    privateCar: "car-outline",
    tripDays: "train-outline",
    premisesCommute: "navigate-outline",
    servicesFromAbroad: "cloud-outline",
    otherRevenue: "cash-outline",
    businessAccount: "card-outline",
    businessCar: "car-sport-outline",
    crossBorderGoods: "boat-outline",
    privateUseOfGoods: "basket-outline",
    specialDepreciation: "business-outline",
    specialVatScheme: "pricetags-outline",
    businessClosed: "lock-closed-outline",
  },
  sideSources: { services: "construct-outline", instructor: "football-outline", volunteer: "ribbon-outline" },
  capitalSources: {
    germanBank: "business-outline",
    foreignBroker: "earth-outline",
    foreignFunds: "pie-chart-outline",
    companyStake: "briefcase-outline",
  },
  cryptoSources: { sales: "swap-horizontal-outline", report: "document-text-outline", staking: "layers-outline" },
  bankLines: { shareGains: "trending-up-outline", losses: "trending-down-outline", foreignTax: "earth-outline" },
  rentalFeatures: {
    relatives: "people-outline",
    belowMarket: "pricetag-outline",
    shortTerm: "calendar-outline",
    holidayLet: "sunny-outline",
    coOwnedProperty: "pie-chart-outline",
    propertyAbroad: "earth-outline",
    rentWithVat: "receipt-outline",
  },
  depreciationMethod: { calculated: "calculator-outline", known: "document-text-outline", none: "remove-outline" },
  foreignSources: { exemptWage: "briefcase-outline", capital: "stats-chart-outline", complexForeign: "earth-outline" },
};
