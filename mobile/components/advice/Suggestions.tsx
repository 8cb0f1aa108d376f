import { useRouter } from "expo-router";
import { useMemo, type ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Hint, List, ListRow, Section, Text, type IconName } from "@/components/ui";
import { listSuggestions, type Suggestion } from "@/lib/advice/suggestions";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { useText } from "@/lib/hooks/useText";
import { formatShortMoney } from "@/lib/i18n/format";
import { findStepByPath } from "@/lib/interview/navigation";
import { getPersonName } from "@/lib/returns/descriptions";
import { getCorrectionPath } from "@/lib/returns/routes";
import { floorToEuro } from "@/lib/tax/money";

const SUGGESTION_ICONS: Record<string, IconName> = {
  childcare: "extension-puzzle-outline",
  householdServices: "home-outline",
  commute: "car-outline",
  homeOffice: "desktop-outline",
  equipment: "laptop-outline",
  businessTrips: "train-outline",
  craftsmen: "hammer-outline",
  donations: "heart-outline",
  otherInsurance: "shield-checkmark-outline",
};

export function Suggestions({ view }: ReturnScreenProps): ReactElement | null {
  const { t, language } = useText();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  const suggestions = useMemo(() => (view.estimate ? listSuggestions(view) : []), [view]);
  if (suggestions.length === 0) return null;

  function renderSuggestion({ id, person, childName, values, path, gate, gainCents }: Suggestion): ReactElement {
    const step = findStepByPath(view.steps, path) ?? (gate && findStepByPath(view.steps, gate.path));
    const title = t(`suggestions.${id}.title`);
    const name = person === "spouse" ? getPersonName(person, view, t) : childName;
    return (
      <ListRow
        key={`${id} ${person}`}
        icon={isNarrow ? undefined : SUGGESTION_ICONS[id]}
        title={name ? `${title} · ${name}` : title}
        description={t(`suggestions.${id}.example`, values)}
        trailing={
          <Text variant="strong" color="success" isTabular>
            +{formatShortMoney(floorToEuro(gainCents), language)}
          </Text>
        }
        onPress={step && (() => router.push(`${getCorrectionPath(view.id, step.key)}&option=${gate?.option ?? ""}`))}
      />
    );
  }

  return (
    <Section title={t("suggestions.title")}>
      <List>{suggestions.map(renderSuggestion)}</List>
      <Hint text={t("suggestions.note")} />
    </Section>
  );
}
