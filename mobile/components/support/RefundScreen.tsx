import { Redirect, useLocalSearchParams } from "expo-router";
import { useFormik } from "formik";
import { useState, type ReactElement } from "react";

import { bindField } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { MoneyField } from "@/components/billing/MoneyField";
import { PaymentRow } from "@/components/billing/PaymentRow";
import { Callout, List } from "@/components/ui";
import { getSupportCasePath } from "@/lib/advisor/routes";
import { refundPayment } from "@/lib/api/supportConsole";
import type { Payment } from "@/lib/api/types";
import { MAX_REASON_LENGTH } from "@/lib/generated/limits";
import { useCaseAction, useSupportCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { describeInputError, parseMoney } from "@/lib/input/fields";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";
import { isLocked } from "@/lib/returns/status";

import { ReasonField } from "./ReasonField";

function RefundForm({ payment }: { payment: Payment }): ReactElement {
  const { t, language } = useText();
  const opened = useSupportCase();
  // It stays as first shown, so that sending again after a lost response refunds nothing more.
  const [expectedRetainedCents] = useState(payment.retainedCents);
  const exit = useFormExit();
  const refund = useCaseAction(
    opened,
    (client, amountCents: number, reason: string) =>
      refundPayment(client, opened.current.id, { paymentId: payment.id, amountCents, expectedRetainedCents, reason }),
    exit.finish,
  );

  function validateAmount(amount: string): string | undefined {
    const { value, error } = parseMoney(amount.trim(), expectedRetainedCents);
    if (error) return describeInputError(error, t);
    return value ? undefined : t("supportCase.refund.zero");
  }

  const formik = useFormik({
    initialValues: { amount: formatAmount(expectedRetainedCents, language), reason: "" },
    validate: ({ amount, reason }) =>
      dropValidFields({ amount: validateAmount(amount), reason: validateRequiredText(reason, MAX_REASON_LENGTH, t) }),
    onSubmit: ({ amount, reason }) =>
      refund.run(Number(parseMoney(amount.trim(), expectedRetainedCents).value), reason),
  });
  return (
    <FormScreen
      title={t("supportCase.refund.header")}
      submitLabel={t("supportCase.refund.confirm")}
      action={refund}
      form={formik}
      exit={exit}
    >
      <List>
        <PaymentRow payment={payment} />
      </List>
      <MoneyField {...bindField(formik, "amount")} label={t("supportCase.refund.amount")} />
      <Callout
        tone="info"
        icon="information-circle-outline"
        text={t(isLocked(opened.current) ? "supportCase.refund.filedHint" : "supportCase.refund.unfiledHint")}
      />
      <ReasonField formik={formik} />
    </FormScreen>
  );
}

export function RefundScreen(): ReactElement {
  const { id, payments } = useSupportCase().current;
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const payment = payments.find((candidate) => candidate.id === paymentId);
  return payment ? <RefundForm payment={payment} /> : <Redirect href={getSupportCasePath(id)} />;
}
