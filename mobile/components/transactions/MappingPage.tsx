import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "@/components/returns/OnlineButton";
import {
  Button,
  Callout,
  CheckboxRow,
  ChoiceCard,
  Heading,
  List,
  ScreenBody,
  Section,
  Sheet,
  ValueRow,
} from "@/components/ui";
import type { ColumnSuggestion, TableDescription } from "@/lib/api/types";
import type { BankFileReader } from "@/lib/hooks/useBankFile";

import { ChipField } from "./ChipField";

type ColumnField = Exclude<keyof ColumnSuggestion, "dateOrder" | "isSignInverted">;

const MAIN_FIELDS: ColumnField[] = ["dateColumn", "amountColumn", "counterpartyColumn", "purposeColumn"];
const FURTHER_FIELDS: ColumnField[] = ["debitColumn", "creditColumn", "feeColumn"];
const SLASH_DATE_PATTERN = /^\d\d?\/\d\d?\//;

interface MappingPageProps {
  reader: BankFileReader;
  table: TableDescription;
  /** Why the columns could not be recognized. */
  question?: string;
}

export function MappingPage({ reader, table, question }: MappingPageProps): ReactElement {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(table.suggestion);
  const [openField, setOpenField] = useState<ColumnField>("dateColumn");
  const [isPicking, setIsPicking] = useState(false);
  const isSet = (field: ColumnField): boolean => typeof mapping[field] === "number";
  const missingFields = {
    dateColumn: !isSet("dateColumn"),
    amountColumn: !isSet("amountColumn") && !isSet("debitColumn") && !isSet("creditColumn"),
  };
  const slashDate = table.columns[mapping.dateColumn ?? -1]?.samples.find((text) => SLASH_DATE_PATTERN.test(text));

  function getColumnName(index: number): string {
    return table.columns[index].name || t("transactions.mapping.columnNumber", { number: index + 1 });
  }

  function selectColumn(index: number | null): void {
    setIsPicking(false);
    setMapping({ ...mapping, [openField]: index });
  }

  function renderField(field: ColumnField): ReactElement {
    const index = mapping[field] ?? null;
    const isMissing = (field === "dateColumn" || field === "amountColumn") && missingFields[field];
    const emptyText = t(isMissing ? "transactions.mapping.required" : "transactions.mapping.none");
    return (
      <ValueRow
        key={field}
        label={t(`transactions.mapping.fields.${field}`)}
        value={
          index === null
            ? emptyText
            : [getColumnName(index), table.columns[index].samples[0]].filter(Boolean).join(": ")
        }
        isError={isMissing}
        onPress={() => {
          setOpenField(field);
          setIsPicking(true);
        }}
      />
    );
  }

  const footer = (
    <OnlineButton
      label={t("transactions.mapping.confirm")}
      action={reader.action}
      isDisabled={missingFields.dateColumn || missingFields.amountColumn}
      onPress={() => reader.applyMapping(table, mapping)}
    />
  );
  return (
    <ScreenBody footer={footer}>
      <Heading title={t("transactions.mapping.heading")} text={reader.fileName} />
      {!!question && <Callout tone="info" icon="information-circle-outline" text={question} />}
      <List>{MAIN_FIELDS.map(renderField)}</List>
      {!!slashDate && (
        <ChipField
          label={t("transactions.mapping.dateOrder", { value: slashDate })}
          options={["dayFirst", "monthFirst"].map((value) => ({ value, label: t(`transactions.mapping.${value}`) }))}
          value={mapping.dateOrder ?? ""}
          onChange={(value) => setMapping({ ...mapping, dateOrder: value as ColumnSuggestion["dateOrder"] })}
        />
      )}
      <Section title={t("transactions.mapping.further")}>
        <List>{FURTHER_FIELDS.map(renderField)}</List>
        <CheckboxRow
          label={t("transactions.mapping.inverted")}
          isSelected={!!mapping.isSignInverted}
          onPress={() => setMapping({ ...mapping, isSignInverted: !mapping.isSignInverted })}
        />
      </Section>
      <Sheet
        isVisible={isPicking}
        title={t(`transactions.mapping.fields.${openField}`)}
        text={t("transactions.mapping.pickText")}
        onClose={() => setIsPicking(false)}
      >
        {table.columns.map(
          ({ name, samples }, index) =>
            (!!name || samples.length > 0) && (
              <ChoiceCard
                key={index}
                role="radio"
                label={getColumnName(index)}
                description={samples.join("  ·  ")}
                isSelected={index === mapping[openField]}
                onPress={() => selectColumn(index)}
              />
            ),
        )}
        <Button variant="secondary" label={t("transactions.mapping.none")} onPress={() => selectColumn(null)} />
      </Sheet>
    </ScreenBody>
  );
}
