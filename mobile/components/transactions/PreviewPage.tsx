import { useRouter } from "expo-router";
import type { TFunction } from "i18next";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "@/components/returns/OnlineButton";
import { Column, ErrorCallout, ScreenFooter, SectionedList, TextButton, type ListSection } from "@/components/ui";
import { confirmImport } from "@/lib/api/transactionImports";
import type { BusinessIds } from "@/lib/api/transactions";
import type { ImportPreview, Schemas, SkippedRow } from "@/lib/api/types";
import { useAccount } from "@/lib/hooks/useAccount";
import type { BankFileReader } from "@/lib/hooks/useBankFile";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { getSortPath } from "@/lib/transactions/routes";

import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";

type ListedRow = Schemas["PreviewRow"] & { id: string; rowIndex?: number | null };

// The user can tick these rows, so they come before the samples.
const SELECTABLE_REASONS: SkippedRow["reason"][] = ["similar", "aroundNewYear"];
// The reasons that can have thousands of rows come last.
const OTHER_REASONS: SkippedRow["reason"][] = [
  "otherCurrency",
  "noDate",
  "noAmount",
  "pending",
  "cancelled",
  "hold",
  "balance",
  "otherYear",
  "duplicate",
];

function listSections(
  { sampleRows, skippedRows }: ImportPreview,
  year: number,
  t: TFunction,
): ListSection<ListedRow>[] {
  const addIds = (rows: Schemas["PreviewRow"][]): ListedRow[] => rows.map((row, index) => ({ ...row, id: `${index}` }));

  function createSkippedSection(reason: SkippedRow["reason"]): ListSection<ListedRow> {
    const data = addIds(skippedRows.filter((row) => row.reason === reason));
    return {
      key: reason,
      title: t("transactions.preview.skipped", { reason: t(`transactions.reasons.${reason}.title`) }),
      description: t(`transactions.reasons.${reason}.text`, { year }),
      detail: t("transactions.preview.rowCount", { count: data.length }),
      data,
    };
  }

  return [
    ...SELECTABLE_REASONS.map(createSkippedSection),
    { key: "samples", title: t("transactions.preview.samples"), data: addIds(sampleRows) },
    ...OTHER_REASONS.map(createSkippedSection),
  ];
}

interface PreviewPageProps {
  ids: BusinessIds;
  year: number;
  reader: BankFileReader;
  preview: ImportPreview;
}

export function PreviewPage({ ids, year, reader, preview }: PreviewPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sync } = useAccount();
  const [includedIndexes, setIncludedIndexes] = useState<ReadonlySet<number>>(new Set());
  const sections = useMemo(() => listSections(preview, year, t), [preview, year, t]);
  const confirmation = useReturnAction(
    async (client) => {
      await sync.flushEdits(ids.returnId);
      const request = { businessId: ids.businessId, includedRowIndexes: [...includedIndexes] };
      return (await confirmImport(client, ids.returnId, preview.id, request)).taxReturn;
    },
    () => router.replace(getSortPath(ids)),
  );
  const includedRows = preview.skippedRows.filter(({ rowIndex }) => rowIndex !== null && includedIndexes.has(rowIndex));
  const similarIndexes = preview.skippedRows.filter(({ reason }) => reason === "similar").map((row) => row.rowIndex!);
  const count = preview.newCount + includedRows.length;

  function toggleRow(rowIndex: number): void {
    const indexes = new Set(includedIndexes);
    if (!indexes.delete(rowIndex)) indexes.add(rowIndex);
    setIncludedIndexes(indexes);
  }

  function renderRow(row: ListedRow): ReactElement {
    const { rowIndex = null } = row;
    if (rowIndex === null) return <PreviewRow row={row} />;
    return <PreviewRow row={row} isSelected={includedIndexes.has(rowIndex)} onToggle={() => toggleRow(rowIndex)} />;
  }

  const header = (
    <Column gap="xs">
      <PreviewSummary preview={preview} fileName={reader.fileName} includedRows={includedRows} />
      {count > 0 && <ErrorCallout message={reader.action.errorMessage} />}
      {!preview.layoutName?.startsWith("CAMT") && (
        <TextButton
          isSmall
          icon="options-outline"
          label={t("transactions.mapping.open")}
          onPress={reader.openMapping}
        />
      )}
      {similarIndexes.length > 1 && (
        <TextButton
          isSmall
          icon="checkmark-done-outline"
          label={t("transactions.preview.includeSimilar", { count: similarIndexes.length })}
          onPress={() => setIncludedIndexes(new Set([...includedIndexes, ...similarIndexes]))}
        />
      )}
    </Column>
  );
  return (
    <>
      <SectionedList sections={sections} header={header} renderRow={renderRow} />
      <ScreenFooter>
        {count > 0 ? (
          <OnlineButton
            label={t("transactions.preview.confirm", { count })}
            action={confirmation}
            onPress={confirmation.run}
          />
        ) : (
          <OnlineButton label={t("transactions.import.chooseOther")} action={reader.action} onPress={reader.pickFile} />
        )}
      </ScreenFooter>
    </>
  );
}
