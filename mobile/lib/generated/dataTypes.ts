// Written by npm run generate. Do not edit.
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** Catalog */
    Catalog: {
      /** Supportedincometypes */
      supportedIncomeTypes: (
        "employment" | "selfEmployed" | "trade" | "capital" | "crypto" | "rental" | "foreign" | "side"
      )[];
      /** Sections */
      sections: components["schemas"]["Section"][];
    };
    /**
     * Collection
     * @description Pages that repeat for each item, followed by a page that lists the items.
     */
    Collection: {
      /**
       * Type
       * @default collection
       * @constant
       */
      type: "collection";
      /** Id */
      id: string;
      /** Path */
      path: string;
      /** Pages */
      pages: components["schemas"]["Page"][];
      /**
       * Minitemcount
       * @default 0
       */
      minItemCount: number;
      /** @default null */
      extraItemCondition: components["schemas"]["Condition"] | null;
    };
    /**
     * Condition
     * @description `isOneOf` tests a choice and `includes` a multiple choice against values; `isAbove` tests an amount.
     */
    Condition: {
      /** Path */
      path: string;
      /**
       * Operator
       * @enum {string}
       */
      operator: "isOneOf" | "includes" | "isAbove";
      /**
       * Values
       * @default []
       */
      values: string[];
      /**
       * Threshold
       * @default 0
       */
      threshold: number;
    };
    /**
     * ContributionRates
     * @description Employee shares for a childless member with the average additional health rate. Used for assumptions only.
     */
    ContributionRates: {
      /** Pensionceilingcents */
      pensionCeilingCents: number;
      /** Healthceilingcents */
      healthCeilingCents: number;
      /**
       * Pensionbasispoints
       * @default 930
       */
      pensionBasisPoints: number;
      /**
       * Unemploymentbasispoints
       * @default 130
       */
      unemploymentBasisPoints: number;
      /** Healthbasispoints */
      healthBasisPoints: number;
      /** Carebasispoints */
      careBasisPoints: number;
    };
    /** Field */
    Field: {
      /** Path */
      path: string;
      /**
       * Kind
       * @enum {string}
       */
      kind:
        | "money"
        | "integer"
        | "distance"
        | "text"
        | "postalCode"
        | "date"
        | "taxId"
        | "iban"
        | "choice"
        | "multiChoice"
        | "boolean";
      /**
       * Conditions
       * @default []
       */
      conditions: components["schemas"]["Condition"][];
      /**
       * Firstyear
       * @default null
       */
      firstYear: number | null;
      /**
       * Lastyear
       * @default null
       */
      lastYear: number | null;
      /**
       * Defaultvalue
       * @default null
       */
      defaultValue: number | null;
      /**
       * Isneededforestimate
       * @default false
       */
      isNeededForEstimate: boolean;
      /**
       * Derivedpath
       * @default null
       */
      derivedPath: string | null;
      /**
       * Limitpath
       * @default null
       */
      limitPath: string | null;
      /**
       * Blockingoptions
       * @default []
       */
      blockingOptions: string[];
      /**
       * Statementline
       * @default null
       */
      statementLine: string | null;
      /**
       * Options
       * @default []
       */
      options: string[];
      /**
       * Minimum
       * @default null
       */
      minimum: number | null;
      /**
       * Maximum
       * @default null
       */
      maximum: number | null;
      /**
       * Maxlength
       * @default null
       */
      maxLength: number | null;
    };
    /** Page */
    Page: {
      /**
       * Type
       * @default page
       * @constant
       */
      type: "page";
      /** Id */
      id: string;
      /** Fields */
      fields: components["schemas"]["Field"][];
      /**
       * Conditions
       * @default []
       */
      conditions: components["schemas"]["Condition"][];
    };
    /** Section */
    Section: {
      /**
       * Id
       * @enum {string}
       */
      id: "personal" | "employment" | "expenses" | "identity";
      /** Entries */
      entries: (components["schemas"]["Page"] | components["schemas"]["Collection"])[];
    };
    /**
     * Tariff
     * @description § 32a (1). Bounds are inclusive. The coefficients have two decimals in the statute and are scaled by 100.
     */
    Tariff: {
      /** Basicallowanceeuro */
      basicAllowanceEuro: number;
      /** Zone2Boundeuro */
      zone2BoundEuro: number;
      /** Zone3Boundeuro */
      zone3BoundEuro: number;
      /**
       * Zone4Boundeuro
       * @default 277825
       */
      zone4BoundEuro: number;
      /** Zone2Quadraticcents */
      zone2QuadraticCents: number;
      /**
       * Zone2Linearcents
       * @default 140000
       */
      zone2LinearCents: number;
      /** Zone3Quadraticcents */
      zone3QuadraticCents: number;
      /**
       * Zone3Linearcents
       * @default 239700
       */
      zone3LinearCents: number;
      /** Zone3Constantcents */
      zone3ConstantCents: number;
      /**
       * Zone4Ratepercent
       * @default 42
       */
      zone4RatePercent: number;
      /** Zone4Subtrahendcents */
      zone4SubtrahendCents: number;
      /**
       * Zone5Ratepercent
       * @default 45
       */
      zone5RatePercent: number;
      /** Zone5Subtrahendcents */
      zone5SubtrahendCents: number;
    };
    /** YearParameters */
    YearParameters: {
      /** Year */
      year: number;
      tariff: components["schemas"]["Tariff"];
      /** Solithresholdcents */
      soliThresholdCents: number;
      /**
       * Solibasispoints
       * @default 550
       */
      soliBasisPoints: number;
      /**
       * Solimitigationbasispoints
       * @default 1190
       */
      soliMitigationBasisPoints: number;
      /**
       * Churchtaxpercent
       * @default 9
       */
      churchTaxPercent: number;
      /**
       * Reducedchurchtaxpercent
       * @default 8
       */
      reducedChurchTaxPercent: number;
      /**
       * Employeeallowancecents
       * @default 123000
       */
      employeeAllowanceCents: number;
      /**
       * Isunionfeeadditional
       * @default false
       */
      isUnionFeeAdditional: boolean;
      /**
       * Commutenearratecents
       * @default 30
       */
      commuteNearRateCents: number;
      /**
       * Commutefarratecents
       * @default 38
       */
      commuteFarRateCents: number;
      /**
       * Commuteneardistancekm
       * @default 20
       */
      commuteNearDistanceKm: number;
      /**
       * Commutemaximumwithoutcarcents
       * @default 450000
       */
      commuteMaximumWithoutCarCents: number;
      /**
       * Homeofficedayratecents
       * @default 600
       */
      homeOfficeDayRateCents: number;
      /**
       * Homeofficemaximumcents
       * @default 126000
       */
      homeOfficeMaximumCents: number;
      /** Pensionmaximumcents */
      pensionMaximumCents: number;
      /**
       * Sickpayreductionpercent
       * @default 4
       */
      sickPayReductionPercent: number;
      /**
       * Insurancemaximumcents
       * @default 190000
       */
      insuranceMaximumCents: number;
      /**
       * Specialexpenseallowancecents
       * @default 3600
       */
      specialExpenseAllowanceCents: number;
      /**
       * Progressionfilingthresholdcents
       * @default 41000
       */
      progressionFilingThresholdCents: number;
      /**
       * Healthrefundfilingthresholdcents
       * @default null
       */
      healthRefundFilingThresholdCents: number | null;
      /** Isseveranceingrosswageline */
      isSeveranceInGrossWageLine: boolean;
      contributionRates: components["schemas"]["ContributionRates"];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
