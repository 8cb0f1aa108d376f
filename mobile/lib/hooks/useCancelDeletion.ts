import { useTranslation } from "react-i18next";

import { cancelDeletion } from "@/lib/api/dataRights";
import { showToast } from "@/lib/feedback/showToast";

import { useAccount } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";

export function useCancelDeletion(onSuccess?: () => void): Action<[]> {
  const { t } = useTranslation();
  const { client } = useEnvironment();
  const { store } = useAccount();
  return useAction(async () => {
    await cancelDeletion(client);
    onSuccess?.();
    store.setState({ deletionSchedule: null });
    showToast(t("deletion.cancelled"));
  });
}
