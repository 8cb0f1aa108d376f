import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { SelectionRow } from "@/components/business/SelectionRow";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { Button, CheckboxRow, Column, Hint, Icon, Row, ScreenBody, Section, Touchable } from "@/components/ui";
import type { BusinessIds } from "@/lib/api/transactions";
import type { Category, CounterpartyGroup } from "@/lib/api/types";
import { listBusinessEntries } from "@/lib/business/businesses";
import { useText } from "@/lib/hooks/useText";
import { formatDateRange, getCounterpartyName } from "@/lib/transactions/descriptions";
import { createSortingInputs, parseSortingInputs, type SortingInputs } from "@/lib/transactions/form";
import { getGroupPath } from "@/lib/transactions/routes";
import { createSorting, getCategoryLabel, isBusinessCategory, isOwnerChargingVat } from "@/lib/transactions/sorting";

import { BusinessField } from "./BusinessField";
import { CATEGORY_ICONS } from "./categoryIcons";
import { CategoryPicker } from "./CategoryPicker";
import { PaymentHero } from "./PaymentHero";
import { RefundNotice } from "./RefundNotice";
import { SortingFields } from "./SortingFields";
import { TaxOfficeNotice } from "./TaxOfficeNotice";
import { UndoRow, type SortPageProps } from "./UndoRow";

interface GroupPageProps extends SortPageProps {
  ids: BusinessIds;
  group: CounterpartyGroup;
}

function GroupHero({ ids, group }: GroupPageProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const dates = formatDateRange(group.firstBookingDate, group.lastBookingDate, language);
  return (
    <Touchable
      accessibilityHint={t("transactions.sort.showRows")}
      onPress={() => router.push(getGroupPath(ids, group))}
    >
      <Row>
        <Column isFlexible>
          <PaymentHero
            label={t("transactions.sort.groupLabel", { count: group.rowCount })}
            name={getCounterpartyName(group, t)}
            cents={group.sumCents}
            caption={[dates, group.latestPurpose].filter(Boolean).join(" · ")}
          />
        </Column>
        <Icon name="chevron-forward" color="accent" size="large" />
      </Row>
    </Touchable>
  );
}

function CategoryStep(props: GroupPageProps & { onSelect: (inputs: SortingInputs) => void }): ReactElement {
  const { t } = useText();
  const { view, entry, sorter, ids, group } = props;

  /** A category that does not count has nothing more to ask. */
  function selectCategory(category: Category): void {
    const sorting = createSorting(category, isOwnerChargingVat(view, entry));
    if (isBusinessCategory(category)) props.onSelect(createSortingInputs(sorting));
    else sorter.applyChoice(group, { sorting });
  }

  const footer = (
    <>
      <UndoRow sorter={sorter} showsError />
      <Row gap="sm" align="stretch">
        <Column isFlexible>
          <Button variant="secondary" label={t("transactions.sort.skip")} onPress={() => sorter.skipGroup(group)} />
        </Column>
        <Column isFlexible>
          <Button
            variant="secondary"
            icon={CATEGORY_ICONS.private}
            label={getCategoryLabel("private", t)}
            isLoading={sorter.action.isRunning}
            onPress={() => selectCategory("private")}
          />
        </Column>
      </Row>
    </>
  );
  return (
    <ScreenBody hero={<GroupHero {...props} />} footer={footer}>
      <TaxOfficeNotice ids={ids} group={group} onSelect={selectCategory} />
      <CategoryPicker isCredit={group.isCredit} onChange={selectCategory} />
    </ScreenBody>
  );
}

interface DetailStepProps extends GroupPageProps {
  inputs: SortingInputs;
  onChange: (inputs: SortingInputs | null) => void;
}

function DetailStep(props: DetailStepProps): ReactElement {
  const { t } = useText();
  const { view, entry, sorter, ids, group, inputs, onChange } = props;
  const [isRemembered, setIsRemembered] = useState(true);
  const [targetBusinessId, setTargetBusinessId] = useState(entry.id);
  const sorting = parseSortingInputs(inputs);
  const isSuggested = inputs.category === group.suggestion?.category;
  const category = (
    <Column gap="xs">
      <SelectionRow
        icon={CATEGORY_ICONS[inputs.category]}
        title={getCategoryLabel(inputs.category, t)}
        onPress={() => onChange(null)}
      />
      <Hint text={t(`business.categories.${inputs.category}.description`)} />
    </Column>
  );
  const footer = (
    <>
      {isSuggested && <UndoRow sorter={sorter} />}
      <OnlineButton
        label={t("transactions.sort.confirm", { count: group.rowCount })}
        action={sorter.action}
        isDisabled={!sorting}
        onPress={() => sorting && sorter.applyChoice(group, { sorting, isRemembered, targetBusinessId })}
      />
    </>
  );
  return (
    <ScreenBody hero={<GroupHero {...props} />} footer={footer}>
      <TaxOfficeNotice ids={ids} group={group} />
      {isSuggested ? <Section title={t("transactions.sort.suggested")}>{category}</Section> : category}
      <RefundNotice category={inputs.category} isCredit={group.isCredit} />
      <SortingFields inputs={inputs} chargesVat={isOwnerChargingVat(view, entry)} onChange={onChange} />
      <BusinessField
        entries={listBusinessEntries(view.visibleAnswers)}
        value={targetBusinessId}
        onChange={setTargetBusinessId}
      />
      {!!group.counterpartyKey && (
        <CheckboxRow
          label={t("transactions.sort.remember")}
          isSelected={isRemembered}
          onPress={() => setIsRemembered(!isRemembered)}
        />
      )}
    </ScreenBody>
  );
}

/** The category first, then its details. A suggestion starts at the details. */
export function GroupPage(props: GroupPageProps): ReactElement {
  const { suggestion } = props.group;
  const [inputs, setInputs] = useState(suggestion && createSortingInputs(suggestion));
  return inputs ? (
    <DetailStep {...props} inputs={inputs} onChange={setInputs} />
  ) : (
    <CategoryStep {...props} onSelect={setInputs} />
  );
}
