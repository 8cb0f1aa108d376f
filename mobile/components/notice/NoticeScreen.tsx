import { Redirect, useRouter } from "expo-router";
import { useFormik } from "formik";
import { useState, type ReactElement } from "react";

import { bindField } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { MoneyField } from "@/components/billing/MoneyField";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, CheckboxRow, FormExcerpt, Heading, Section, SegmentedControl, Text } from "@/components/ui";
import { saveNotice } from "@/lib/api/notices";
import type { Schemas, TaxReturn } from "@/lib/api/types";
import { MAX_AMOUNT_CENTS } from "@/lib/generated/limits";
import { useNoticeRole } from "@/lib/hooks/useNotice";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { formatAmount, type Language } from "@/lib/i18n/format";
import { formatDateInput, parseDateInput } from "@/lib/input/dates";
import { describeInputError, parseMoney } from "@/lib/input/fields";
import { dropValidFields } from "@/lib/input/requiredText";
import { getFirstName } from "@/lib/notice/descriptions";
import { findNotice, getEstimatedRefund, isFiled, listMissingRoles, type NoticeRole } from "@/lib/notice/notices";
import { getNoticePath } from "@/lib/notice/routes";
import { getReturnPath } from "@/lib/returns/routes";

import { DateField } from "./DateField";

const RESULT_KINDS = ["refund", "payment"] as const;

interface NoticeInputs {
  kind: (typeof RESULT_KINDS)[number];
  amount: string;
  date: string;
  isPostedAbroad: boolean;
}

function createInputs(taxReturn: TaxReturn, role: NoticeRole, language: Language): NoticeInputs {
  const notice = findNotice(taxReturn, role);
  const refundCents = notice?.refundCents ?? (role ? null : taxReturn.assessedRefundCents);
  return {
    kind: (refundCents ?? getEstimatedRefund(taxReturn, role)) < 0 ? "payment" : "refund",
    amount: refundCents === null ? "" : formatAmount(Math.abs(refundCents), language),
    date: notice?.noticeDate ? formatDateInput(notice.noticeDate) : "",
    isPostedAbroad: notice?.isPostedAbroad ?? false,
  };
}

function createRequest(
  role: NoticeRole,
  { kind, amount, date, isPostedAbroad }: NoticeInputs,
): Schemas["AssessmentRequest"] {
  const assessedRefundCents = (kind === "payment" ? -1 : 1) * Number(parseMoney(amount.trim(), MAX_AMOUNT_CENTS).value);
  return { role, assessedRefundCents, noticeDate: parseDateInput(date), isPostedAbroad };
}

function FirstPageExcerpt({ year, kind }: { year: number; kind: NoticeInputs["kind"] }): ReactElement {
  const resultLabel = kind === "refund" ? "mithin sind zu viel entrichtet" : "mithin sind zu wenig entrichtet";
  return (
    <FormExcerpt
      title={`Bescheid für ${year} über Einkommensteuer`}
      lines={[
        { label: "Datum", isHighlighted: true },
        { label: "Festgesetzt werden", isHighlighted: false, columnCount: 3 },
        { label: "ab Steuerabzug vom Lohn", isHighlighted: false, columnCount: 3 },
        { label: resultLabel, isHighlighted: true, columnCount: 3 },
      ]}
    />
  );
}

function FeeHint({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useText();
  const share = taxReturn.fee?.lines.find(({ kind }) => kind === "share");
  const key = `notice.fee.${share ? "share" : "fixed"}${taxReturn.prepayRequired ? "Prepaid" : ""}`;
  const values = {
    percent: share?.percent,
    minCents: taxReturn.minAdvisorFeeCents,
    feeCents: taxReturn.fee?.totalCents,
  };
  return <Callout tone="info" icon="card-outline" text={t(key, values)} />;
}

export function NoticeScreen({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { id, serverCopy } = view;
  const routeRole = useNoticeRole(view);
  const roles = routeRole === undefined ? listMissingRoles(serverCopy) : [routeRole];
  const [role, setRole] = useState(roles.length > 0 ? roles[0] : "taxpayer");
  const exit = useFormExit();

  function showOutcome(taxReturn: TaxReturn): void {
    const isMatching = findNotice(taxReturn, role)?.comparison.verdict === "matches";
    const path = isMatching ? getReturnPath(id, "status") : getNoticePath(id, "notice-check", role);
    exit.leaveWith(() => router.dismissTo(path));
  }

  const saving = useReturnAction(
    (client, inputs: NoticeInputs) => saveNotice(client, id, createRequest(role, inputs)),
    showOutcome,
  );
  const formik = useFormik<NoticeInputs>({
    initialValues: createInputs(serverCopy, role, language),
    validate({ amount, date }) {
      const { error } = parseMoney(amount.trim(), MAX_AMOUNT_CENTS);
      return dropValidFields({
        amount: amount.trim() ? error && describeInputError(error, t) : t("validation.amountRequired"),
        date: date.trim() && !parseDateInput(date) ? t("validation.date") : undefined,
      });
    },
    onSubmit: (inputs) => saving.run(inputs),
  });

  function selectRole(newRole: NoticeRole): void {
    setRole(newRole);
    void formik.setFieldValue("kind", createInputs(serverCopy, newRole, language).kind);
  }

  if (!isFiled(serverCopy)) return <Redirect href={getReturnPath(id, "status")} />;

  const { kind, isPostedAbroad } = formik.values;
  const isAbroad = !view.visibleAnswers.address?.postalCode;
  return (
    <FormScreen
      title={t("notice.header", { year: view.year })}
      submitLabel={t("notice.save")}
      action={saving}
      form={formik}
      exit={exit}
    >
      <Heading
        title={role ? t("notice.title_named", { name: getFirstName(role, view) }) : t("notice.title")}
        text={t(role ? "notice.text_named" : "notice.text")}
      />
      {role && roles.length > 1 && (
        <SegmentedControl
          label={t("notice.whose")}
          options={(["taxpayer", "spouse"] as const).map((value) => ({ value, label: getFirstName(value, view) }))}
          value={role}
          onChange={selectRole}
        />
      )}
      <SegmentedControl
        label={t("notice.kind")}
        options={RESULT_KINDS.map((value) => ({ value, label: t(`notice.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => formik.setFieldValue("kind", value)}
      />
      <MoneyField isLarge isLabelHidden={false} label={t("notice.amount")} {...bindField(formik, "amount")} />
      <DateField label={t("notice.date")} {...bindField(formik, "date")} />
      {isAbroad && (
        <CheckboxRow
          label={t("notice.postedAbroad")}
          isSelected={isPostedAbroad}
          onPress={() => formik.setFieldValue("isPostedAbroad", !isPostedAbroad)}
        />
      )}
      <Section title={t("notice.hintTitle")}>
        <FirstPageExcerpt year={view.year} kind={kind} />
        <Text variant="caption" color="textSecondary">
          {t("notice.hintText")}
        </Text>
      </Section>
      {listMissingRoles(serverCopy).length < 2 && <FeeHint taxReturn={serverCopy} />}
    </FormScreen>
  );
}
