import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Button, Sheet, TextButton } from "@/components/ui";
import { deleteTaxReturn } from "@/lib/api/dataRights";
import { getErrorCode } from "@/lib/api/errors";
import { showToast } from "@/lib/feedback/showToast";
import { useAccount } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useDocumentState } from "@/lib/hooks/useDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { sumCreditedCents } from "@/lib/returns/status";
import { removeCachedReturn } from "@/lib/store/accountStore";
import { listDocuments } from "@/lib/store/documentStore";

export function DeleteReturnButton({ view: { id, year, serverCopy } }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  const { store } = useAccount();
  const documentCount = useDocumentState(({ documentsById }) => listDocuments(documentsById, id).length);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await deleteTaxReturn(client, id).catch((error: unknown) => {
      // An earlier attempt or another device has deleted it.
      if (getErrorCode(error) !== "notFound") throw error;
    });
    setIsConfirming(false);
    router.dismissTo("/");
    removeCachedReturn(store, id);
    showToast(t("returnDeletion.done", { year }));
  });

  const isPaying = serverCopy.payments.some(({ state, method }) => state === "pending" && method);
  const paidCents = sumCreditedCents(serverCopy);
  const consequences = [
    t(documentCount > 0 ? "returnDeletion.textWithDocuments" : "returnDeletion.text", { year, count: documentCount }),
    serverCopy.advisorReview && t("returnDeletion.advisor"),
    paidCents > 0 && t("returnDeletion.refund", { amount: formatMoney(paidCents, language) }),
  ];
  return (
    <>
      <TextButton
        icon="trash-outline"
        color="error"
        label={t("returnDeletion.open")}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isVisible={isConfirming}
        title={t(isPaying ? "returnDeletion.payingTitle" : "returnDeletion.title", { year })}
        text={isPaying ? t("returnDeletion.payingText") : consequences.filter(Boolean).join("\n\n")}
        onClose={() => setIsConfirming(false)}
      >
        {!isPaying && (
          <OnlineButton variant="danger" label={t("returnDeletion.confirm")} action={deletion} onPress={deletion.run} />
        )}
        <Button
          variant="secondary"
          label={t(isPaying ? "common.close" : "common.cancel")}
          onPress={() => setIsConfirming(false)}
        />
      </Sheet>
    </>
  );
}
