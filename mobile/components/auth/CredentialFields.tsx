import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, TextField, type TextFieldProps } from "@/components/ui";
import { MIN_PASSWORD_LENGTH } from "@/lib/generated/limits";

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("welcome.email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={isNew ? t("password.new", { minLength: MIN_PASSWORD_LENGTH }) : t("welcome.password")}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          color="textSecondary"
          label={t(isVisible ? "welcome.hidePassword" : "welcome.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLarge
      isLabelHidden={false}
      label={t("code.label")}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
