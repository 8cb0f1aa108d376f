import { Fragment, useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { ShareButton } from "@/components/app/ShareButton";
import { TransactionExportButton } from "@/components/transactions/TransactionExportButton";
import { Callout, Section, Text } from "@/components/ui";
import { fetchStatements } from "@/lib/api/statements";
import type { Business } from "@/lib/api/types";
import { getBusinessName } from "@/lib/business/descriptions";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useStatementPdf } from "@/lib/hooks/useStatementPdf";
import { useText } from "@/lib/hooks/useText";

import { AssetList } from "./AssetList";
import { StatementNotices } from "./StatementNotices";
import { StatementSummary, StatementView } from "./StatementView";
import { VatView } from "./VatView";

interface BusinessSectionProps {
  returnId: string;
  businessId: string;
  business: Business;
  year: number;
}

function BusinessSection({ returnId, businessId, business, year }: BusinessSectionProps): ReactElement {
  const { t } = useText();
  const pdf = useStatementPdf(returnId, businessId, year);
  const { statement } = business;
  if (!statement) return <Callout tone="info" text={t("business.statement.emptyTitle")} />;
  return (
    <>
      <StatementSummary statement={statement} />
      <StatementNotices business={business} />
      <StatementView statement={statement} year={year} />
      {Object.keys(business.assets ?? {}).length > 0 && (
        <Section title={t("business.assets.name")}>
          <AssetList business={business} year={year} />
        </Section>
      )}
      <ShareButton label={t("business.statement.share")} action={pdf} />
      {business.recordKeeping === "transactions" && (
        <TransactionExportButton returnId={returnId} businessId={businessId} />
      )}
    </>
  );
}

function Title({ texts }: { texts: (string | false)[] }): ReactElement {
  return (
    <Text variant="figure" role="heading">
      {texts.filter(Boolean).join(" · ")}
    </Text>
  );
}

/** Loads and shows all statements and VAT returns of a return, read-only. It needs no account, so staff can use it. */
export function BusinessStatements({ returnId }: { returnId: string }): ReactElement {
  const { t } = useText();
  const { client } = useEnvironment();
  const { result, errorCode, retry } = useRequest(
    useCallback(() => fetchStatements(client, returnId), [client, returnId]),
  );
  if (!result) return <RequestFallback errorCode={errorCode} onRetry={retry} />;

  const { year, owners } = result;
  return (
    <>
      {owners.map(({ role, name, businesses, vat, vatSummary }) => (
        <Fragment key={role}>
          {Object.entries(businesses).map(([businessId, business]) => (
            <Fragment key={businessId}>
              <Title texts={[getBusinessName(business, t), owners.length > 1 && name]} />
              <BusinessSection returnId={returnId} businessId={businessId} business={business} year={year} />
            </Fragment>
          ))}
          {vatSummary && (
            <>
              <Title texts={[t("business.vat.name"), owners.length > 1 && name]} />
              <VatView vat={vat} summary={vatSummary} year={year} />
            </>
          )}
        </Fragment>
      ))}
    </>
  );
}
