import { createInstance, type i18n } from "i18next";

import { formatBasisPoints, formatDate, formatMoney, formatShortMoney, type Language } from "./format";
import { TEXTS as de } from "./locales/de";
import { TEXTS as en } from "./locales/en";

export const TRANSLATIONS = { de, en };

/** Texts format their values as in {{name, money}}, with shortMoney (both from cents), basisPoints, date or number. */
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
  formatter?.add("basisPoints", (basisPoints: number, code) => formatBasisPoints(basisPoints, code as Language));
  formatter?.add("date", (isoText: string, code) => formatDate(isoText, code as Language));
  return instance;
}
