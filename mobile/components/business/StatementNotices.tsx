import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, TextButton } from "@/components/ui";
import type { Business, IncomeSurplusStatement } from "@/lib/api/types";
import { listBusinessEntries, type BusinessEntry } from "@/lib/business/businesses";
import { getBusinessPath } from "@/lib/business/routes";
import { useText } from "@/lib/hooks/useText";

type Notice = NonNullable<IncomeSurplusStatement["notices"]>[number];
type CorrectionScreen = "assets" | "transactions";

const CORRECTION_SCREENS: Partial<Record<Notice, CorrectionScreen>> = {
  largeLowValueAsset: "transactions",
  unregisteredAsset: "assets",
  saleWithoutDisposal: "assets",
  vatPaidInJanuary: "transactions",
  lastVatPaymentMissing: "transactions",
};

interface StatementNoticesProps {
  business: Business;
  /** Without this, the notices offer no action. */
  onOpen?: (screen: CorrectionScreen) => void;
}

/** The entries of a business that the server found doubtful. */
export function StatementNotices({ business, onOpen }: StatementNoticesProps): ReactElement[] {
  const { t } = useText();
  return (business.statement?.notices ?? []).map((notice) => {
    const screen = CORRECTION_SCREENS[notice];
    return (
      <Callout
        key={notice}
        tone="accent"
        icon="alert-circle-outline"
        title={t(`business.notices.${notice}.title`)}
        text={t(`business.notices.${notice}.text`)}
      >
        {screen && onOpen && (
          <TextButton isSmall label={t(`business.noticeActions.${screen}`)} onPress={() => onOpen(screen)} />
        )}
      </Callout>
    );
  });
}

/** The notices of one business, or of all, each with a link to its correction. */
export function BusinessNotices({ view, entry }: ReturnScreenProps & { entry?: BusinessEntry }): ReactElement[] {
  const router = useRouter();
  return (entry ? [entry] : listBusinessEntries(view.visibleAnswers)).map(({ id, business }) => (
    <StatementNotices
      key={id}
      business={business}
      onOpen={(screen) => router.push(getBusinessPath(view.id, id, screen))}
    />
  ));
}
