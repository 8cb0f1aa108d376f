import { useTranslation } from "react-i18next";

import { showToast } from "@/lib/feedback/showToast";

import { useAction } from "./useAction";
import { useEnvironment } from "./useEnvironment";

/** Returns a function that copies a non-empty text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { services } = useEnvironment();
  return useAction(async (text: string) => {
    if (!text) return;
    await services.copyText(text);
    showToast(t("messages.copied"));
  }).run;
}
