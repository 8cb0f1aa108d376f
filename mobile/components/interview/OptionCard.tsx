import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceCard } from "@/components/ui";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import type { Step } from "@/lib/interview/types";
import { getOptionLabel } from "@/lib/returns/descriptions";

import { OPTION_ICONS } from "./optionIcons";

interface OptionCardProps {
  step: Step;
  option: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ step, option, ...props }: OptionCardProps): ReactElement {
  const { t } = useTranslation();
  // The text needs the width of the icon, or only two options fit on a small screen.
  const isNarrow = useIsNarrow();
  return (
    <ChoiceCard
      label={getOptionLabel(step, option, t)}
      description={t(`pages.${step.entry.id}.options.${option}.description`, { defaultValue: "" })}
      icon={isNarrow ? undefined : OPTION_ICONS[step.entry.id]?.[option]}
      {...props}
    />
  );
}
