import { useState, type ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import { ChoiceCard, Column, Heading, ScreenBody } from "@/components/ui";
import type { CounterpartyGroup } from "@/lib/api/types";
import type { GroupSorting } from "@/lib/hooks/useGroupSorting";
import { useText } from "@/lib/hooks/useText";
import { formatSignedMoney } from "@/lib/i18n/format";
import { toggleOption } from "@/lib/interview/options";
import { getCounterpartyName } from "@/lib/transactions/descriptions";
import { describeSorting, getGroupId } from "@/lib/transactions/sorting";

import { UndoRow } from "./UndoRow";

interface SuggestionsPageProps {
  sorter: GroupSorting;
  /** Each has a suggestion. */
  groups: CounterpartyGroup[];
  chargesVat: boolean;
  /** These are asked about one at a time instead. */
  onDecline: (groupIds: string[]) => void;
}

export function SuggestionsPage({ sorter, groups, chargesVat, onDecline }: SuggestionsPageProps): ReactElement {
  const { t, language } = useText();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const checkedGroups = groups.filter((group) => !uncheckedIds.includes(getGroupId(group)));
  const count = checkedGroups.reduce((sum, { rowCount }) => sum + rowCount, 0);

  function confirmSelection(): void {
    if (count > 0) sorter.acceptSuggestions(checkedGroups);
    onDecline(uncheckedIds);
  }

  const footer = (
    <>
      <UndoRow sorter={sorter} />
      <OnlineButton
        label={count > 0 ? t("transactions.sort.confirm", { count }) : t("common.continue")}
        action={sorter.action}
        onPress={confirmSelection}
      />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <Heading title={t("transactions.sort.suggestionsTitle")} text={t("transactions.sort.suggestionsText")} />
      <Column gap="sm">
        {groups.map((group) => {
          const id = getGroupId(group);
          const total = `${t("transactions.count", { count: group.rowCount })} · ${formatSignedMoney(group.sumCents, language)}`;
          return (
            <ChoiceCard
              key={id}
              role="checkbox"
              label={getCounterpartyName(group, t)}
              description={`${describeSorting(group.suggestion!, chargesVat, t)}\n${total}`}
              isSelected={!uncheckedIds.includes(id)}
              onPress={() => setUncheckedIds(toggleOption(uncheckedIds, id))}
            />
          );
        })}
      </Column>
    </ScreenBody>
  );
}
