import { useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import {
  Button,
  Callout,
  ErrorCallout,
  Footnote,
  Icon,
  List,
  ListRow,
  Screen,
  Section,
  Spinner,
} from "@/components/ui";
import { downloadInvoice, fetchInvoices } from "@/lib/api/payments";
import type { Invoice } from "@/lib/api/types";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { getReturnPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";

import { FeeCard } from "./FeeCard";
import { PaymentRow } from "./PaymentRow";
import { RefusedRefundNotice } from "./RefusedRefundNotice";

function InvoiceRow({ returnId, invoice }: { returnId: string; invoice: Invoice }): ReactElement {
  const { t, language } = useText();
  const { client, services } = useEnvironment();
  const sharing = useAction(async () =>
    services.shareFile(`${invoice.number}.pdf`, await downloadInvoice(client, returnId, invoice.id), "application/pdf"),
  );
  return (
    <>
      <ListRow
        icon="document-text-outline"
        title={t(`billing.kinds.${invoice.kind}`, { amountCents: Math.abs(invoice.grossCents) })}
        description={`${invoice.number}\n${formatDate(invoice.issueDate, language)}`}
        trailing={
          sharing.isRunning ? <Spinner label={t("common.loading")} /> : <Icon name="share-outline" color="accentText" />
        }
        onPress={sharing.run}
      />
      <ErrorCallout message={sharing.errorMessage} />
    </>
  );
}

function Invoices({ view: { id, serverCopy } }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const { client } = useEnvironment();
  const request = useRequest(
    useCallback(() => fetchInvoices(client, id), [client, id]),
    serverCopy.updatedAt,
  );
  if (!request.result) return <RequestFallback errorCode={request.errorCode} onRetry={request.retry} rowCount={1} />;
  if (request.result.length === 0) return <Footnote text={t("billing.noInvoices")} />;
  return (
    <Section title={t("billing.invoices")}>
      <List>
        {request.result.map((invoice) => (
          <InvoiceRow key={invoice.id} returnId={id} invoice={invoice} />
        ))}
      </List>
    </Section>
  );
}

export function BillingScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { serverCopy } = view;
  const { payments, balanceCents, nextAction } = serverCopy;
  const footer = nextAction === "pay" && (
    <Button label={t("status.pay", { balanceCents })} onPress={() => router.push(getReturnPath(view.id, "payment"))} />
  );
  return (
    <Screen title={t("billing.title")} onBack={router.back} footer={footer}>
      <RefusedRefundNotice taxReturn={serverCopy} />
      <FeeCard taxReturn={serverCopy} />
      {balanceCents < 0 && !isLocked(serverCopy) && (
        <Callout tone="info" icon="card-outline" text={t("billing.credit", { amountCents: -balanceCents })} />
      )}
      {payments.length > 0 && (
        <Section title={t("billing.payments")}>
          <List>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </List>
        </Section>
      )}
      <Invoices view={view} />
    </Screen>
  );
}
