import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ShareButton } from "@/components/app/ShareButton";
import { Column, List, ListRow, RowFooter, Section, Text } from "@/components/ui";
import { downloadReturnPdf } from "@/lib/api/submissions";
import { getFilingId, getFilingTitle } from "@/lib/filing/descriptions";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import { getFilingPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

function PdfButton({ view: { id, year } }: { view: ReturnView }): ReactElement {
  const { t } = useText();
  const { client, services } = useEnvironment();
  const sharing = useAction(async () =>
    services.shareFile(`Steuererklaerung-${year}.pdf`, await downloadReturnPdf(client, id), "application/pdf"),
  );
  return <ShareButton label={t("filings.sharePdf")} action={sharing} />;
}

/** Each filing that was sent, with its outcome and receipt. A filed return also offers its PDF. */
export function FilingOutcomes({ view }: { view: ReturnView }): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const { filings, status, updatedAt } = view.serverCopy;
  if (filings.length === 0) return null;
  const canOpen = isLocked(view.serverCopy);
  const isReceiptInHeader = filings.length === 1 && status === "submitted";

  return (
    <Section title={t("filings.outcomeTitle")}>
      <List>
        {filings.map((filing) => (
          <Column key={getFilingId(filing)}>
            <ListRow
              title={getFilingTitle(filing, view, t)}
              description={t(`filings.states.${filing.state}`, { sentAt: filing.sentAt ?? updatedAt })}
              descriptionColor={filing.state === "rejected" ? "error" : undefined}
              onPress={canOpen ? () => router.push(getFilingPath(view, getFilingId(filing))) : undefined}
            />
            {!!filing.receiptNumber && !isReceiptInHeader && (
              <RowFooter>
                <Text variant="code" color="textSecondary" selectable>
                  {filing.receiptNumber}
                </Text>
              </RowFooter>
            )}
          </Column>
        ))}
      </List>
      {canOpen && status !== "submitting" && <PdfButton view={view} />}
    </Section>
  );
}
