import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, FilterBar, SearchField, Sheet } from "@/components/ui";
import type { TransactionFilter } from "@/lib/api/transactions";
import { TRANSACTION_LIMITS } from "@/lib/generated/bookkeeping";
import { getCategoryLabel } from "@/lib/transactions/sorting";

import { CategoryPicker } from "./CategoryPicker";

export const FILTER_PRESETS = {
  all: {},
  unsorted: { category: "unsorted" },
  credits: { isCredit: true },
  debits: { isCredit: false },
  lacksReceipt: { lacksReceipt: true },
} as const satisfies Record<string, TransactionFilter>;

type PresetName = keyof typeof FILTER_PRESETS;

const PRESET_NAMES = Object.keys(FILTER_PRESETS) as PresetName[];

interface ListFiltersProps {
  search: string;
  onSearchChange: (search: string) => void;
  /** One of FILTER_PRESETS, or a category. */
  selection: TransactionFilter;
  onSelectionChange: (selection: TransactionFilter) => void;
}

export function ListFilters({ search, onSearchChange, selection, onSelectionChange }: ListFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const category = selection.category === "unsorted" ? undefined : selection.category;
  return (
    <Column gap="sm">
      <SearchField
        label={t("transactions.search")}
        clearLabel={t("transactions.clearSearch")}
        maxLength={TRANSACTION_LIMITS.searchLength}
        value={search}
        onChange={onSearchChange}
      />
      <FilterBar<PresetName | "category">
        label={t("transactions.filters.label")}
        options={[
          ...PRESET_NAMES.map((value) => ({ value, label: t(`transactions.filters.${value}`) })),
          { value: "category", label: category ? getCategoryLabel(category, t) : t("transactions.filters.category") },
        ]}
        value={PRESET_NAMES.find((name) => FILTER_PRESETS[name] === selection) ?? "category"}
        onChange={(value) => (value === "category" ? setIsPicking(true) : onSelectionChange(FILTER_PRESETS[value]))}
      />
      <Sheet
        isVisible={isPicking}
        title={t("transactions.form.category")}
        text={t("transactions.filters.categoryText")}
        onClose={() => setIsPicking(false)}
      >
        <CategoryPicker
          value={category}
          onChange={(value) => {
            setIsPicking(false);
            onSelectionChange({ category: value });
          }}
        />
      </Sheet>
    </Column>
  );
}
