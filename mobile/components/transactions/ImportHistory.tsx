import { useCallback, useState, type ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import {
  Column,
  ConfirmationSheet,
  ErrorCallout,
  List,
  Row,
  Section,
  Spinner,
  Text,
  TextButton,
} from "@/components/ui";
import { fetchImports, undoImport } from "@/lib/api/transactionImports";
import type { Schemas } from "@/lib/api/types";
import { showToast } from "@/lib/feedback/showToast";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { useRevisionRequest } from "@/lib/hooks/useTransactions";
import { formatDateRange } from "@/lib/transactions/descriptions";

type BankImport = Schemas["ImportResponse"];

export function ImportHistory({ view }: ReturnScreenProps): ReactElement | null {
  const { t, language } = useText();
  const [selected, setSelected] = useState<BankImport>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { result: imports = [], errorCode } = useRevisionRequest(
    view,
    useCallback((client) => fetchImports(client, view.id), [view.id]),
  );
  const undo = useReturnAction(async (client, id: string) => {
    const { removedCount, keptCount, taxReturn } = await undoImport(client, view.id, id);
    const kept = keptCount > 0 ? ` ${t("transactions.undo.kept", { count: keptCount })}` : "";
    showToast(t("transactions.undo.removed", { count: removedCount }) + kept);
    return taxReturn;
  });
  const loadError = errorCode && errorCode !== "unreachable" ? t(`errors.${errorCode}`) : undefined;
  if (imports.length === 0 && !loadError) return null;

  function renderImport(entry: BankImport): ReactElement {
    return (
      <Row key={entry.id} padding="lg">
        <Column isFlexible>
          <Text variant="strong">{entry.fileName}</Text>
          <Text variant="caption" color="textSecondary">
            {t("transactions.count", { count: entry.rowCount })}
            {"\n"}
            {formatDateRange(entry.firstBookingDate, entry.lastBookingDate, language)}
          </Text>
        </Column>
        {undo.isRunning && entry.id === selected?.id ? (
          <Spinner label={t("common.loading")} />
        ) : (
          <Column>
            <TextButton
              isSmall
              label={t("transactions.sort.undo")}
              onPress={() => {
                setSelected(entry);
                setIsConfirming(true);
              }}
            />
          </Column>
        )}
      </Row>
    );
  }

  return (
    <Section title={t("transactions.undo.history")}>
      <ErrorCallout message={undo.errorMessage ?? loadError} />
      {imports.length > 0 && <List>{imports.map(renderImport)}</List>}
      {selected && (
        <ConfirmationSheet
          isVisible={isConfirming}
          title={t("transactions.undo.title")}
          text={t(selected.sortedCount > 0 ? "transactions.undo.sortedText" : "transactions.undo.text", {
            name: selected.fileName,
            count: selected.sortedCount,
          })}
          confirmLabel={t("transactions.undo.confirm")}
          onConfirm={() => {
            setIsConfirming(false);
            void undo.run(selected.id);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
