import { useState, type ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Button, ChoiceCard, Heading, Column, ScreenBody, SegmentedControl, type IconName } from "@/components/ui";
import { createCarryOverEdits, listCarryOverGroups, type CarryOverGroupId } from "@/lib/advice/carryOver";
import { useAccount, useReturnViews } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { toggleOption } from "@/lib/interview/options";
import type { ReturnView } from "@/lib/returns/view";

const GROUP_ICONS: Record<CarryOverGroupId, IconName> = {
  people: "people-outline",
  employers: "briefcase-outline",
  commutes: "car-outline",
  businesses: "storefront-outline",
  properties: "key-outline",
  losses: "arrow-redo-outline",
};

/** The returns that have something to offer to a return without personal answers, nearest year first. */
export function useCarryOverSources(view: ReturnView): ReturnView[] {
  const views = useReturnViews();
  if (view.answers.household?.maritalStatus) return [];
  return views
    .filter((other) => other.answers.household?.maritalStatus)
    .sort(
      (first, second) =>
        Math.abs(first.year - view.year) - Math.abs(second.year - view.year) || first.year - second.year,
    );
}

interface CarryOverOfferProps extends ReturnScreenProps {
  sources: ReturnView[];
  onClose: () => void;
}

export function CarryOverOffer({ view, sources, onClose }: CarryOverOfferProps): ReactElement {
  const { t } = useText();
  const { sync } = useAccount();
  const views = useReturnViews();
  const [sourceYear, setSourceYear] = useState(sources[0].year);
  const [declinedIds, setDeclinedIds] = useState<CarryOverGroupId[]>([]);
  const source = sources.find(({ year }) => year === sourceYear) ?? sources[0];
  const groups = listCarryOverGroups(view, source, views);
  const selectedGroups = groups.filter(({ id }) => !declinedIds.includes(id));

  function carryOverAnswers(): void {
    sync.saveEdits(view.id, createCarryOverEdits(selectedGroups, view.answers));
    onClose();
  }

  const footer = (
    <>
      <Button label={t("carryOver.confirm")} isDisabled={selectedGroups.length === 0} onPress={carryOverAnswers} />
      <Button variant="secondary" label={t("carryOver.decline")} onPress={onClose} />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <Heading title={t("carryOver.title", { sourceYear: source.year })} text={t("carryOver.text")} />
      {sources.length > 1 && (
        <SegmentedControl
          label={t("carryOver.sourceYear")}
          options={sources.map(({ year }) => ({ value: year, label: String(year) })).sort((a, b) => a.value - b.value)}
          value={source.year}
          onChange={setSourceYear}
        />
      )}
      <Column gap="sm">
        {groups.map(({ id }) => (
          <ChoiceCard
            key={id}
            role="checkbox"
            icon={GROUP_ICONS[id]}
            label={t(`carryOver.groups.${id}.label`)}
            description={t(`carryOver.groups.${id}.description`)}
            isSelected={!declinedIds.includes(id)}
            onPress={() => setDeclinedIds(toggleOption(declinedIds, id))}
          />
        ))}
      </Column>
    </ScreenBody>
  );
}
