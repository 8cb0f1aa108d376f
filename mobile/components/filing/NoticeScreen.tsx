import { Redirect, useRouter } from "expo-router";
import { useFormik } from "formik";
import type { ReactElement } from "react";

import { MoneyField } from "@/components/billing/MoneyField";
import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Heading, Screen, SegmentedControl } from "@/components/ui";
import { saveAssessment } from "@/lib/api/payments";
import { MAX_AMOUNT_CENTS } from "@/lib/generated/limits";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { parseMoney } from "@/lib/input/fields";
import { getAssessedResult, getResultKind } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";

const RESULT_KINDS = ["refund", "payment"] as const;

export function NoticeScreen({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { id, serverCopy, estimate } = view;
  const earlierResult = getAssessedResult(serverCopy);
  const saving = useReturnAction(
    (client, assessedRefundCents: number) => saveAssessment(client, id, assessedRefundCents),
    () => router.dismissTo(getReturnPath(id, "status")),
  );
  const formik = useFormik({
    initialValues: {
      kind: earlierResult?.kind ?? (estimate ? getResultKind(estimate) : "refund"),
      amount: earlierResult ? formatAmount(earlierResult.amountCents, language) : "",
    },
    validate({ amount }) {
      const { error } = parseMoney(amount.trim(), MAX_AMOUNT_CENTS);
      return error ? { amount: t(`validation.${error.key}`, { ...error.values }) } : {};
    },
    onSubmit: ({ kind, amount }) =>
      saving.run((kind === "payment" ? -1 : 1) * Number(parseMoney(amount.trim(), MAX_AMOUNT_CENTS).value)),
  });
  if (!["submitted", "assessed", "closed"].includes(serverCopy.status))
    return <Redirect href={getReturnPath(id, "status")} />;

  const share = serverCopy.fee?.lines.find(({ kind }) => kind === "share");
  const feeKey = `notice.fee.${share ? "share" : "fixed"}${serverCopy.prepayRequired ? "Prepaid" : ""}`;
  return (
    <Screen
      title={t("notice.header", { year: view.year })}
      onBack={router.back}
      footer={<OnlineButton label={t("notice.save")} action={saving} onPress={formik.submitForm} />}
    >
      <Heading title={t("notice.title")} text={t("notice.text")} />
      <SegmentedControl
        label={t("notice.kind")}
        options={RESULT_KINDS.map((value) => ({ value, label: t(`notice.kinds.${value}`) }))}
        value={formik.values.kind}
        onChange={(kind) => formik.setFieldValue("kind", kind)}
      />
      <MoneyField
        isLarge
        label={t("notice.amount")}
        value={formik.values.amount}
        error={formik.submitCount > 0 ? formik.errors.amount : undefined}
        onChangeText={formik.handleChange("amount")}
      />
      <Callout tone="accent" icon="bulb-outline" title={t("notice.hintTitle")} text={t("notice.hintText")} />
      <Callout
        tone="info"
        icon="card-outline"
        text={t(feeKey, {
          percent: share?.percent,
          minCents: serverCopy.minAdvisorFeeCents,
          feeCents: serverCopy.fee?.totalCents,
        })}
      />
    </Screen>
  );
}
