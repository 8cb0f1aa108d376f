import type { ReactElement } from "react";

import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { TextField } from "./TextField";

interface SearchFieldProps {
  /** Shown as the placeholder. */
  label: string;
  clearLabel: string;
  maxLength: number;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ clearLabel, onChange, ...props }: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      onChangeText={onChange}
      trailing={
        props.value ? (
          <IconButton icon="close" color="textSecondary" label={clearLabel} onPress={() => onChange("")} />
        ) : (
          <Icon name="search-outline" color="textSecondary" />
        )
      }
    />
  );
}
