import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";

import { Badge, Column, FigureRow, Icon, Row, RowFrame, Text } from "@/components/ui";
import type { BusinessIds } from "@/lib/api/transactions";
import type { Transaction } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatDate, formatSignedMoney } from "@/lib/i18n/format";
import { getCounterpartyName } from "@/lib/transactions/descriptions";
import { getTransactionPath } from "@/lib/transactions/routes";
import { describeSorting, isBusinessCategory } from "@/lib/transactions/sorting";
import { getStatementYear } from "@/lib/transactions/timing";

import { CATEGORY_ICONS } from "./categoryIcons";

interface PaymentHeadingProps {
  name: string;
  cents: number;
  isMuted?: boolean;
}

function PaymentHeading({ name, cents, isMuted }: PaymentHeadingProps): ReactElement {
  const { language } = useText();
  const color = cents > 0 ? "success" : "text";
  return (
    <FigureRow
      figure={
        <Text variant="strong" color={isMuted ? "textSecondary" : color} isTabular>
          {formatSignedMoney(cents, language)}
        </Text>
      }
    >
      <Text variant="strong">{name}</Text>
    </FigureRow>
  );
}

interface TransactionRowProps {
  transaction: Transaction;
  ids: BusinessIds;
  year: number;
  chargesVat: boolean;
}

function SortingLine({ transaction, year, chargesVat }: TransactionRowProps): ReactElement {
  const { t } = useText();
  const { sorting, receiptId, bookingDate, isForAdjacentYear } = transaction;
  if (!sorting) {
    return (
      <Row>
        <Badge tone="accent" label={t("transactions.unsorted")} />
      </Row>
    );
  }
  const statementYear = getStatementYear(bookingDate, isForAdjacentYear);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={CATEGORY_ICONS[sorting.category]} size="small" color="textSecondary" />
      <Text variant="captionStrong" color="textSecondary" isFlexible>
        {describeSorting(sorting, chargesVat, t)}
        {statementYear !== year && ` · ${t("transactions.countsFor", { year: statementYear })}`}
        {!!receiptId && ` · ${t("transactions.form.receipt")}`}
      </Text>
      {!!receiptId && <Icon name="attach-outline" size="small" color="textSecondary" />}
    </Row>
  );
}

export const TransactionRow = memo(function TransactionRow(props: TransactionRowProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { id, grossCents, bookingDate, purpose, sorting } = props.transaction;
  return (
    <RowFrame onPress={() => router.push(getTransactionPath(props.ids, id))}>
      <Column isFlexible gap="xs">
        <Column>
          <PaymentHeading
            name={getCounterpartyName(props.transaction, t)}
            cents={grossCents}
            isMuted={!!sorting && !isBusinessCategory(sorting.category)}
          />
          <Text variant="caption" color="textSecondary">
            {[formatDate(bookingDate, language, "dayMonth"), purpose].filter(Boolean).join(" · ")}
          </Text>
        </Column>
        <SortingLine {...props} />
      </Column>
    </RowFrame>
  );
});
