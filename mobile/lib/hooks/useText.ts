import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { Language } from "@/lib/i18n/format";

export interface TextContext {
  t: TFunction;
  language: Language;
}

export function useText(): TextContext {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language as Language };
}
