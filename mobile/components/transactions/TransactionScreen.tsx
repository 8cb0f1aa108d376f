import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { List, Screen, ValueRow } from "@/components/ui";
import { fetchTransaction } from "@/lib/api/transactions";
import { useDocumentRefresh } from "@/lib/hooks/useDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";
import { getCounterpartyName } from "@/lib/transactions/descriptions";
import { getListPath, NEW_TRANSACTION_ID } from "@/lib/transactions/routes";
import { describeSorting, isOwnerChargingVat } from "@/lib/transactions/sorting";

import { ListNotice } from "./ListNotice";
import { PaymentHero } from "./PaymentHero";
import { ReceiptField } from "./ReceiptField";
import { TransactionForm } from "./TransactionForm";

function StoredTransaction({ view, entry, id }: BusinessScreenProps & { id: string }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  const request = useRequest(useCallback(() => fetchTransaction(client, view.id, id), [client, view.id, id]));
  const { result: transaction, errorCode } = request;
  const header = { title: t("transactions.form.title"), onBack: router.back };
  if (!transaction) {
    return (
      <Screen {...header}>
        <RequestFallback errorCode={errorCode} onRetry={request.retry} />
      </Screen>
    );
  }

  const { bookingDate, counterparty, grossCents, purpose, sorting, receiptId } = transaction;
  const name = getCounterpartyName(transaction, t);
  const hero = (
    <PaymentHero label={formatDate(bookingDate, language)} name={name} cents={grossCents} caption={purpose} />
  );
  if (!isLocked(view.serverCopy)) {
    return <TransactionForm view={view} entry={entry} transaction={transaction} hero={hero} />;
  }
  return (
    <Screen {...header} hero={hero}>
      <ListNotice view={view} entry={entry} />
      <List>
        <ValueRow
          label={t("transactions.form.category")}
          value={sorting ? describeSorting(sorting, isOwnerChargingVat(view, entry), t) : t("transactions.unsorted")}
        />
      </List>
      <ReceiptField returnId={view.id} counterparty={counterparty} receiptId={receiptId} />
    </Screen>
  );
}

export function TransactionScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  useDocumentRefresh(view.id);
  if (transactionId !== NEW_TRANSACTION_ID) return <StoredTransaction view={view} entry={entry} id={transactionId} />;
  if (isLocked(view.serverCopy)) return <Redirect href={getListPath({ returnId: view.id, businessId: entry.id })} />;
  return <TransactionForm view={view} entry={entry} />;
}
