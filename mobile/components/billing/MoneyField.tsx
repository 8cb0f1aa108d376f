import type { ReactElement } from "react";

import { getCurrencyAffix } from "@/components/interview/inputProps";
import { TextField, type TextFieldProps } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { parseMoneyInput } from "@/lib/input/amounts";

/** When it loses the focus, it shows the amount as it was understood. */
export function MoneyField(
  props: TextFieldProps & { value: string; onChangeText: (text: string) => void },
): ReactElement {
  const { language } = useText();

  function formatInput(): void {
    const cents = parseMoneyInput(props.value.trim());
    if (cents !== null) props.onChangeText(formatAmount(cents, language));
  }

  return (
    <TextField
      {...getCurrencyAffix(language)}
      inputMode="decimal"
      enterKeyHint="done"
      onBlur={formatInput}
      {...props}
    />
  );
}
