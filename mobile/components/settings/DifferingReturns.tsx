import type { ReactElement } from "react";

import { ChoiceCard, Section, Text } from "@/components/ui";
import { PROFILE_FIELDS, type DifferingReturn } from "@/lib/account/profile";
import { useText } from "@/lib/hooks/useText";
import { formatFieldInput } from "@/lib/input/fields";
import { getAnswer } from "@/lib/interview/paths";

interface DifferingReturnsProps {
  returns: DifferingReturn[];
  selectedIds: string[];
  onToggle: (id: string) => void;
}

/** Offers to replace the answers of open returns that differ from the profile. */
export function DifferingReturns({ returns, selectedIds, onToggle }: DifferingReturnsProps): ReactElement | null {
  const { t, language } = useText();
  if (returns.length === 0) return null;

  function describeReturn({ view, fieldNames }: DifferingReturn): string {
    const fields = fieldNames.map((name) => PROFILE_FIELDS[name]);
    const answers = fields.map((field) => formatFieldInput(getAnswer(view.answers, field.path), field, language));
    const lines = [
      t("profile.differing.current", { answers: answers.join(", ") }),
      view.serverCopy.advisorReview && t("profile.differing.advisor"),
    ];
    return lines.filter(Boolean).join("\n");
  }

  return (
    <Section title={t("profile.differing.title")}>
      <Text variant="caption" color="textSecondary">
        {t("profile.differing.text", { count: returns.length })}
      </Text>
      {returns.map((entry) => (
        <ChoiceCard
          key={entry.view.id}
          role="checkbox"
          label={t("profile.differing.update", { year: entry.view.year })}
          description={describeReturn(entry)}
          isSelected={selectedIds.includes(entry.view.id)}
          onPress={() => onToggle(entry.view.id)}
        />
      ))}
    </Section>
  );
}
