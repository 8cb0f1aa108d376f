import { useLocalSearchParams, useRouter } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import {
  Button,
  Callout,
  Column,
  EmptyState,
  ErrorCallout,
  IconButton,
  ScreenFooter,
  ScreenFrame,
  SectionedList,
  Spinner,
  TextButton,
  type ListSection,
} from "@/components/ui";
import type { TransactionFilter } from "@/lib/api/transactions";
import type { Transaction } from "@/lib/api/types";
import { useDebouncedValue } from "@/lib/hooks/useDebouncedValue";
import { useText } from "@/lib/hooks/useText";
import { useBusinessIds, useTransactionCounts, useTransactionList } from "@/lib/hooks/useTransactions";
import { formatDate, type Language } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";
import { getImportPath, getSortPath, getTransactionPath, NEW_TRANSACTION_ID } from "@/lib/transactions/routes";
import { isOwnerChargingVat } from "@/lib/transactions/sorting";

import { FILTER_PRESETS, ListFilters } from "./ListFilters";
import { ListMenu } from "./ListMenu";
import { ListNotice } from "./ListNotice";
import { ListSummary } from "./ListSummary";
import { TransactionRow } from "./TransactionRow";

const SEARCH_DELAY_MS = 300;

/** transactions are in the order of their dates. */
function groupByMonth(transactions: Transaction[], language: Language): ListSection<Transaction>[] {
  const sections: ListSection<Transaction>[] = [];
  for (const transaction of transactions) {
    const key = transaction.bookingDate.slice(0, 7);
    if (sections.at(-1)?.key !== key) {
      sections.push({ key, title: formatDate(transaction.bookingDate, language, "monthYear"), data: [] });
    }
    sections[sections.length - 1].data.push(transaction);
  }
  return sections;
}

export function TransactionListScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const ids = useBusinessIds(view, entry.id);
  const { counterpartyKey = "", isCredit } = useLocalSearchParams<{ counterpartyKey?: string; isCredit?: string }>();
  const isWholeList = isCredit === undefined;
  const [searchText, setSearchText] = useState("");
  const [selection, setSelection] = useState<TransactionFilter>(FILTER_PRESETS.all);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const filter = useMemo(
    () => ({ search, ...(!isWholeList && { counterpartyKey, isCredit: isCredit === "true" }), ...selection }),
    [counterpartyKey, isCredit, isWholeList, search, selection],
  );
  const { items, hasMore, nextPage, ...listRequest } = useTransactionList(view, ids, filter);
  const { result: counts, ...countsRequest } = useTransactionCounts(view, entry.id);
  const errorCode = listRequest.errorCode ?? countsRequest.errorCode;
  const sections = useMemo(() => groupByMonth(items ?? [], language), [items, language]);

  const isEditable = !isLocked(view.serverCopy);
  const isFiltered = !isWholeList || search !== "" || selection !== FILTER_PRESETS.all;
  const chargesVat = isOwnerChargingVat(view, entry);
  const hasRows = !!counts?.totalCount;
  // On a small phone, the summary would push an error message off the screen.
  const hasSummary = isWholeList && hasRows && !(errorCode && !items);
  const openNewTransaction = (): void => router.push(getTransactionPath(ids, NEW_TRANSACTION_ID));

  function retry(): void {
    listRequest.retry();
    countsRequest.retry();
  }

  function renderEmptyState(): ReactElement {
    if (!items) return <RequestFallback errorCode={errorCode} onRetry={retry} rowCount={5} />;
    if (isFiltered && hasRows) {
      return <EmptyState title={t("transactions.noMatch.title")} text={t("transactions.noMatch.text")} />;
    }
    return (
      <EmptyState
        illustration="euro"
        title={t("transactions.empty.title")}
        text={t(isEditable ? "transactions.empty.text" : "transactions.empty.lockedText", { year: view.year })}
      >
        {isEditable && (
          <Column gap="sm">
            <Button label={t("transactions.import.open")} onPress={() => router.push(getImportPath(ids))} />
            <Button variant="secondary" label={t("transactions.add")} onPress={openNewTransaction} />
          </Column>
        )}
      </EmptyState>
    );
  }

  function renderListEnd(): ReactElement | undefined {
    if (!hasMore) return undefined;
    if (!nextPage.errorMessage) return <Spinner label={t("common.loading")} />;
    return (
      <Column gap="sm">
        <ErrorCallout message={nextPage.errorMessage} />
        <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={nextPage.run} />
      </Column>
    );
  }

  const header = (
    <Column gap="md">
      <ListNotice view={view} entry={entry} />
      {!!items && !!errorCode && errorCode !== "unreachable" && (
        <Callout tone="error" icon="alert-circle-outline" text={t(`errors.${errorCode}`)}>
          <TextButton isSmall label={t("common.retry")} onPress={retry} />
        </Callout>
      )}
      {hasSummary && <ListSummary business={entry.business} counts={counts} isEditable={isEditable} />}
      {hasRows && (
        <ListFilters
          search={searchText}
          onSearchChange={setSearchText}
          selection={selection}
          onSelectionChange={setSelection}
        />
      )}
      {/* The gap before this takes the space of the title of a section. */}
      {hasRows && !items && <Column />}
    </Column>
  );
  const actions = isWholeList && hasRows && (
    <ListMenu ids={ids} isEditable={isEditable}>
      {isEditable && (
        <IconButton icon="add" color="onHeader" label={t("transactions.add")} onPress={openNewTransaction} />
      )}
    </ListMenu>
  );
  return (
    <ScreenFrame title={t("transactions.title")} onBack={router.back} trailing={actions}>
      <SectionedList
        sections={sections}
        header={header}
        emptyState={renderEmptyState()}
        footer={renderListEnd()}
        onEndReached={nextPage.errorMessage ? undefined : () => void nextPage.run()}
        renderRow={(transaction) => (
          <TransactionRow transaction={transaction} ids={ids} year={view.year} chargesVat={chargesVat} />
        )}
      />
      {hasSummary && isEditable && counts.unsortedCount > 0 && (
        <ScreenFooter>
          <Button
            label={t("transactions.sort.open", { count: counts.unsortedCount })}
            onPress={() => router.push(getSortPath(ids))}
          />
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}
