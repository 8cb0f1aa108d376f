import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BusinessEntry } from "@/lib/business/businesses";
import { getBusinessName } from "@/lib/business/descriptions";

import { ChipField } from "./ChipField";

interface BusinessFieldProps {
  entries: BusinessEntry[];
  value: string;
  onChange: (businessId: string) => void;
}

/** For one bank account that serves several businesses. */
export function BusinessField({ entries, ...props }: BusinessFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const options = entries
    .filter(({ id, business }) => business.recordKeeping === "transactions" || id === props.value)
    .map(({ id, business }) => ({ value: id, label: getBusinessName(business, t) }));
  return options.length > 1 ? <ChipField label={t("transactions.form.business")} options={options} {...props} /> : null;
}
