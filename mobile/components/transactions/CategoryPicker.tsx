import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceChip, Column, Grid, Section, TextButton } from "@/components/ui";
import type { Category } from "@/lib/api/types";
import { getCategoryLabel, isRefund, listCategories, type CategoryKind } from "@/lib/transactions/sorting";

import { CATEGORY_ICONS } from "./categoryIcons";

interface CategoryPickerProps {
  /** Undefined shows all categories, as for a filter. */
  isCredit?: boolean;
  value?: Category;
  onChange: (category: Category) => void;
}

/** The categories of the other direction stand for a refund, and appear on request. */
export function CategoryPicker({ isCredit, value, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const [showsRefunds, setShowsRefunds] = useState(!!value && isRefund(value, !!isCredit));
  const [usualKind, refundKind] = isCredit ? (["revenue", "expense"] as const) : (["expense", "revenue"] as const);

  function renderSection(kind: CategoryKind, title = t(`business.categoryKinds.${kind}`)): ReactElement {
    return (
      <Section title={title}>
        <Grid>
          {listCategories(kind).map((category) => (
            <ChoiceChip
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={getCategoryLabel(category, t)}
              isSelected={category === value}
              onPress={() => onChange(category)}
            />
          ))}
        </Grid>
      </Section>
    );
  }

  function renderRefunds(): ReactElement {
    const label = t(`transactions.refunds.${refundKind}`);
    if (showsRefunds) return renderSection(refundKind, label);
    return <TextButton icon="return-down-back-outline" label={label} onPress={() => setShowsRefunds(true)} />;
  }

  return (
    <Column gap="lg">
      {isCredit === undefined && renderSection(refundKind)}
      {renderSection(usualKind)}
      {renderSection("neither")}
      {isCredit !== undefined && renderRefunds()}
    </Column>
  );
}
