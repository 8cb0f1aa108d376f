import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import type { Tone } from "@/lib/theme/tokens";

export type ShownStatus = TaxReturn["status"] | "pastDeadline" | "yourTurn" | "unassigned";

const STATUS_TONES: Record<ShownStatus, Tone> = {
  pastDeadline: "error",
  yourTurn: "accent",
  unassigned: "info",
  draft: "accent",
  ready: "success",
  inAdvisorReview: "info",
  awaitingPayment: "accent",
  submitting: "info",
  submitted: "info",
  rejected: "error",
  assessed: "success",
  closed: "success",
};

export function StatusBadge({ status }: { status: ShownStatus }): ReactElement {
  return <Badge label={useTranslation().t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
