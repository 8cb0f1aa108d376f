// Written by npm run generate. Do not edit.
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /**
     * Alternative
     * @description An alternative answer, such as "I have no tax number yet". It stores value in the optional field at path.
     */
    Alternative: {
      /** Path */
      path: string;
      /** Value */
      value: string | boolean;
    };
    /** Catalog */
    Catalog: {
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
      /**
       * Person
       * @default null
       */
      person: ("taxpayer" | "spouse") | null;
      /** Path */
      path: string;
      /** Pages */
      pages: components["schemas"]["Page"][];
      /**
       * Conditions
       * @default []
       */
      conditions: components["schemas"]["Condition"][];
      /**
       * Itemconditions
       * @default []
       */
      itemConditions: components["schemas"]["Condition"][];
      /**
       * Namefield
       * @default null
       */
      nameField: string | null;
      /**
       * Haslist
       * @default true
       */
      hasList: boolean;
    };
    /**
     * Condition
     * @description `isOneOf` and `isNoneOf` test a choice, `includes` a multiple choice and `startsWith` a text against values.
     *
     *     `isAbove` and `isAtMost` test a number against threshold. For a date, the number is the tax year less its year.
     *     Outside a collection, a path with `*` holds if it holds for any item.
     */
    Condition: {
      /** Path */
      path: string;
      /**
       * Operator
       * @enum {string}
       */
      operator: "isOneOf" | "isNoneOf" | "includes" | "startsWith" | "isAbove" | "isAtMost";
      /**
       * Values
       * @default []
       */
      values: (string | boolean)[];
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
        | "digits"
        | "date"
        | "taxId"
        | "iban"
        | "choice"
        | "multiChoice"
        | "boolean";
      /**
       * Unit
       * @default null
       */
      unit: ("km" | "days" | "months" | "years" | "percent") | null;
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
       * Isoptional
       * @default false
       */
      isOptional: boolean;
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
       * Earliestyearoffset
       * @default null
       */
      earliestYearOffset: number | null;
      /**
       * Latestyearoffset
       * @default 0
       */
      latestYearOffset: number;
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
       * Blockingoptions
       * @default []
       */
      blockingOptions: string[];
      /**
       * Provisionaloptions
       * @default []
       */
      provisionalOptions: string[];
      /**
       * Optionconditions
       * @default {}
       */
      optionConditions: {
        [key: string]: components["schemas"]["Condition"];
      };
      /**
       * Impliedselections
       * @default {}
       */
      impliedSelections: {
        [key: string]: components["schemas"]["Condition"];
      };
      /**
       * Dependentpath
       * @default null
       */
      dependentPath: string | null;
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
      /**
       * Pattern
       * @default null
       */
      pattern: string | null;
    };
    /**
     * Page
     * @description id names the texts. Of one person's pages, only one inside and one outside the collections may share it.
     */
    Page: {
      /**
       * Type
       * @default page
       * @constant
       */
      type: "page";
      /** Id */
      id: string;
      /**
       * Person
       * @default null
       */
      person: ("taxpayer" | "spouse") | null;
      /** Fields */
      fields: components["schemas"]["Field"][];
      /**
       * Conditions
       * @default []
       */
      conditions: components["schemas"]["Condition"][];
      /** @default null */
      alternative: components["schemas"]["Alternative"] | null;
    };
    /** Section */
    Section: {
      /**
       * Id
       * @enum {string}
       */
      id: "personal" | "employment" | "expenses" | "selfEmployment" | "capital" | "rental" | "foreign" | "identity";
      /** Entries */
      entries: (components["schemas"]["Page"] | components["schemas"]["Collection"])[];
    };
    /**
     * SmallBusinessRule
     * @description Kleinunternehmer, § 19 UStG. The defaults apply from 2025.
     */
    SmallBusinessRule: {
      /**
       * Previouslimitcents
       * @default 2500000
       */
      previousLimitCents: number;
      /**
       * Currentlimitcents
       * @default 10000000
       */
      currentLimitCents: number;
      /**
       * Iscurrentlimitforecast
       * @default false
       */
      isCurrentLimitForecast: boolean;
      /**
       * Isturnovergross
       * @default false
       */
      isTurnoverGross: boolean;
      /**
       * Isvatreturndue
       * @default false
       */
      isVatReturnDue: boolean;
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
    /**
     * YearParameters
     * @description The values that have changed between the supported years. statutory_values.py holds the others.
     */
    YearParameters: {
      /** Year */
      year: number;
      tariff: components["schemas"]["Tariff"];
      /** Solithresholdcents */
      soliThresholdCents: number;
      /**
       * Churchlevystarteuro
       * @default 50000
       */
      churchLevyStartEuro: number;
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
       * Vehiclenightcents
       * @default 900
       */
      vehicleNightCents: number;
      /** Pensionmaximumcents */
      pensionMaximumCents: number;
      /** Civilservantceilingcents */
      civilServantCeilingCents: number;
      /**
       * Childcarefraction
       * @default [
       *       4,
       *       5
       *     ]
       */
      childcareFraction: [number, number];
      /**
       * Childcaremaximumcents
       * @default 480000
       */
      childcareMaximumCents: number;
      /**
       * Partydonationtiercents
       * @default 165000
       */
      partyDonationTierCents: number;
      /**
       * Lossdeductionexcesspercent
       * @default 70
       */
      lossDeductionExcessPercent: number;
      /** Childallowancecents */
      childAllowanceCents: number;
      /** Childbenefitmonthcents */
      childBenefitMonthCents: number;
      /**
       * Giftlimitcents
       * @default 5000
       */
      giftLimitCents: number;
      /**
       * @default {
       *       "previousLimitCents": 2500000,
       *       "currentLimitCents": 10000000,
       *       "isCurrentLimitForecast": false,
       *       "isTurnoverGross": false,
       *       "isVatReturnDue": false
       *     }
       */
      smallBusinessRule: components["schemas"]["SmallBusinessRule"];
      /**
       * Cryptothresholdcents
       * @default 100000
       */
      cryptoThresholdCents: number;
      /**
       * Instructorallowancecents
       * @default 300000
       */
      instructorAllowanceCents: number;
      /**
       * Volunteerallowancecents
       * @default 84000
       */
      volunteerAllowanceCents: number;
      /** Fundbaseratebasispoints */
      fundBaseRateBasisPoints: number;
      /**
       * Healthrefundfilingthresholdcents
       * @default null
       */
      healthRefundFilingThresholdCents: number | null;
      /** Isseveranceingrosswageline */
      isSeveranceInGrossWageLine: boolean;
      /**
       * Interestfreemonthcount
       * @default 15
       */
      interestFreeMonthCount: number;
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
