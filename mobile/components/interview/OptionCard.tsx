import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceCard, type IconName } from "@/components/ui";
import type { Step } from "@/lib/interview/types";
import { getOptionLabel } from "@/lib/returns/descriptions";

const OPTION_ICONS: Partial<Record<string, Partial<Record<string, IconName>>>> = {
  maritalStatus: {
    single: "person-outline",
    divorced: "git-branch-outline",
    married: "heart-outline",
    widowed: "flower-outline",
  },
  circumstances: {
    furtherEmployers: "briefcase-outline",
    wageReplacement: "umbrella-outline",
    children: "happy-outline",
    movedAcrossBorder: "airplane-outline",
  },
  transportMode: { car: "car-outline", publicTransport: "train-outline", other: "bicycle-outline" },
  expenseCategory: {
    equipment: "laptop-outline",
    training: "school-outline",
    union: "people-outline",
    other: "receipt-outline",
  },
  equipmentKind: {
    computer: "laptop-outline",
    phone: "phone-portrait-outline",
    furniture: "file-tray-stacked-outline",
    other: "construct-outline",
  },
};

interface OptionCardProps {
  step: Step;
  option: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ step, option, ...props }: OptionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceCard
      label={getOptionLabel(step, option, t)}
      description={t(`pages.${step.entry.id}.options.${option}.description`, { defaultValue: "" })}
      icon={OPTION_ICONS[step.entry.id]?.[option]}
      {...props}
    />
  );
}
