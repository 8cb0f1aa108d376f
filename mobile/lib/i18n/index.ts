import { createInstance, type i18n } from "i18next";

import { formatDate, formatMoney, formatShortMoney, type Language } from "./format";
import deCommon from "./locales/de/common.json";
import deDocuments from "./locales/de/documents.json";
import deEstimate from "./locales/de/estimate.json";
import deFiling from "./locales/de/filing.json";
import deInterview from "./locales/de/interview.json";
import enCommon from "./locales/en/common.json";
import enDocuments from "./locales/en/documents.json";
import enEstimate from "./locales/en/estimate.json";
import enFiling from "./locales/en/filing.json";
import enInterview from "./locales/en/interview.json";

export const TRANSLATIONS = {
  de: { ...deCommon, ...deInterview, ...deEstimate, ...deFiling, ...deDocuments },
  en: { ...enCommon, ...enInterview, ...enEstimate, ...enFiling, ...enDocuments },
};

/** Texts format their values with {{name, money}}, {{name, shortMoney}} (both from cents) and {{name, date}}. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { de: { translation: TRANSLATIONS.de }, en: { translation: TRANSLATIONS.en } },
    interpolation: { escapeValue: false },
  });
  const formatter = instance.services.formatter;
  formatter?.add("money", (cents: number, code) => formatMoney(cents, code as Language));
  formatter?.add("shortMoney", (cents: number, code) => formatShortMoney(cents, code as Language));
  formatter?.add("date", (isoText: string, code) => formatDate(isoText, code as Language));
  return instance;
}
