import { useRouter } from "expo-router";
import type { FormikProps } from "formik";
import type { ReactElement } from "react";

import { bindField, PROSE_INPUT_PROPS } from "@/components/app/formFields";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import {
  Callout,
  Card,
  CheckboxRow,
  CheckRow,
  ChoiceCard,
  Column,
  FieldError,
  List,
  ListRow,
  Section,
  Text,
  TextField,
} from "@/components/ui";
import type { LetterKind, TaxNotice } from "@/lib/api/types";
import { getDocumentsPath } from "@/lib/documents/routes";
import { useToday } from "@/lib/hooks/useDeadlines";
import { useText } from "@/lib/hooks/useText";
import { toggleOption } from "@/lib/interview/options";
import { getLineLabel } from "@/lib/notice/descriptions";
import type { LetterDraft } from "@/lib/notice/letterDraft";
import { isAdverse } from "@/lib/notice/notices";
import type { CachedDocument } from "@/lib/store/documentStore";

import { ObjectionDeadline } from "./ObjectionDeadline";

interface FieldsProps extends ReturnScreenProps {
  formik: FormikProps<LetterDraft>;
}

function RowText({ title, description }: { title: string; description: string }): ReactElement {
  return (
    <Column isFlexible>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </Column>
  );
}

export function ObjectionFields({ view, formik, notice }: FieldsProps & { notice: TaxNotice }): ReactElement {
  const { t } = useText();
  const today = useToday();
  const { acceptedKeys, requestsSuspension } = formik.values;
  const { objectionDueDate, refundCents, comparison } = notice;
  const differences = comparison.differences.filter(({ isObjectionable }) => isObjectionable);
  return (
    <>
      {!!objectionDueDate && (
        <Card>
          <ObjectionDeadline dueDate={objectionDueDate} />
          {objectionDueDate < today && <Text variant="caption">{t("letters.objection.late")}</Text>}
        </Card>
      )}
      <Callout
        tone="accent"
        icon="alert-circle-outline"
        title={t(isAdverse(notice) ? "letters.objection.riskTitle" : "letters.objection.needlessTitle")}
        text={t("letters.objection.riskText")}
      />
      {differences.length > 0 && (
        <Section title={t("letters.objection.points")}>
          <List>
            {differences.map(({ key, noticeCents, expectedCents }) => (
              <CheckRow
                key={key}
                isSelected={!acceptedKeys.includes(key)}
                onPress={() => formik.setFieldValue("acceptedKeys", toggleOption(acceptedKeys, key))}
              >
                <RowText
                  title={getLineLabel(key, notice, view, t)}
                  description={t("letters.objection.point", { noticeCents, expectedCents })}
                />
              </CheckRow>
            ))}
          </List>
        </Section>
      )}
      {refundCents < 0 && (
        <Section title={t("letters.objection.payment")}>
          <CheckboxRow
            label={t("letters.objection.suspension")}
            isSelected={requestsSuspension}
            onPress={() => formik.setFieldValue("requestsSuspension", !requestsSuspension)}
          />
          <Text variant="caption" color="textSecondary">
            {t("letters.objection.suspensionText")}
          </Text>
        </Section>
      )}
    </>
  );
}

export function CorrectionFields({ formik, notice }: FieldsProps & { notice: TaxNotice | undefined }): ReactElement {
  const { t } = useText();
  const today = useToday();
  const { raisesTax } = formik.values;
  const dueDate = notice?.objectionDueDate;
  const isLate = !!dueDate && dueDate < today;
  return (
    <>
      <Column gap="sm">
        {[false, true].map((value) => (
          <ChoiceCard
            key={String(value)}
            role="radio"
            label={t(`letters.correction.${value ? "raises" : "lowers"}.label`)}
            description={t(`letters.correction.${value ? "raises" : "lowers"}.description`)}
            isSelected={raisesTax === value}
            onPress={() => formik.setFieldValue("raisesTax", value)}
          />
        ))}
      </Column>
      {raisesTax && <Callout tone="accent" icon="alert-circle-outline" text={t("letters.correction.duty")} />}
      {!raisesTax && !!dueDate && (
        <Callout
          tone="info"
          icon="calendar-outline"
          text={t(isLate ? "letters.correction.afterPeriod" : "letters.correction.withinPeriod", { dueDate })}
        />
      )}
    </>
  );
}

export function OwnTextField({ formik, kind }: Pick<FieldsProps, "formik"> & { kind: LetterKind }): ReactElement {
  const { t } = useText();
  return (
    <Column gap="xs">
      <TextField
        {...PROSE_INPUT_PROPS}
        {...bindField(formik, "text")}
        label={t(`letters.${kind}.textLabel`)}
        placeholder={t(`letters.${kind}.placeholder`)}
      />
      <Text variant="caption" color="textSecondary">
        {t("letters.textHint")}
      </Text>
    </Column>
  );
}

export function EnclosureFields({
  view,
  formik,
  documents,
}: FieldsProps & { documents: CachedDocument[] }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { documentIds } = formik.values;
  return (
    <Section title={t("letters.enclosures")}>
      <List>
        {documents.map(({ id, name, type }) => (
          <CheckRow
            key={id}
            isSelected={documentIds.includes(id)}
            onPress={() => formik.setFieldValue("documentIds", toggleOption(documentIds, id))}
          >
            <RowText title={name} description={t(`documents.types.${type}`)} />
          </CheckRow>
        ))}
        <ListRow
          icon="add-outline"
          title={t("letters.addDocument")}
          onPress={() => router.push(getDocumentsPath(view.id))}
        />
      </List>
      <FieldError message={bindField(formik, "documentIds").error} />
    </Section>
  );
}

export function AddressFields({ formik }: Pick<FieldsProps, "formik">): ReactElement {
  const { t } = useText();
  return (
    <Section title={t("letters.addresses")}>
      <Text variant="caption" color="textSecondary">
        {t("letters.addressHint")}
      </Text>
      <TextField multiline autoCapitalize="words" label={t("letters.recipient")} {...bindField(formik, "recipient")} />
      <TextField multiline autoCapitalize="words" label={t("letters.sender")} {...bindField(formik, "sender")} />
      <TextField label={t("letters.taxNumber")} {...bindField(formik, "taxNumber")} />
    </Section>
  );
}
