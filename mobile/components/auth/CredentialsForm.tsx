import { useFormik, type FormikErrors } from "formik";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Button, Column, ErrorCallout, IconButton, TextField } from "@/components/ui";
import { createAccount, createSession } from "@/lib/api/accounts";
import { ApiError } from "@/lib/api/errors";
import type { Credentials } from "@/lib/api/types";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@/lib/generated/limits";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

// Catches typing errors early. The server applies the full rules.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function CredentialsForm({ isSignup }: { isSignup: boolean }): ReactElement {
  const { t } = useTranslation();
  const { client, sessionStore } = useEnvironment();
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const authentication = useAction(async (credentials: Credentials, onEmailRefused: () => void) => {
    try {
      const session = await (isSignup ? createAccount : createSession)(client, credentials);
      await sessionStore.getState().startSession(session, isSignup);
    } catch (error) {
      if (error instanceof ApiError && "email" in error.fieldErrors) onEmailRefused();
      else throw error;
    }
  });

  function validateCredentials({ email, password }: Credentials): FormikErrors<Credentials> {
    const errors: FormikErrors<Credentials> = {};
    if (!EMAIL_PATTERN.test(email.trim())) errors.email = t("validation.email");
    if (password === "") errors.password = t("validation.passwordRequired");
    if (isSignup && password.length < MIN_PASSWORD_LENGTH) {
      errors.password = t("validation.passwordLength", { minLength: MIN_PASSWORD_LENGTH });
    }
    if (password.length > MAX_PASSWORD_LENGTH)
      errors.password = t("validation.tooLong", { maxLength: MAX_PASSWORD_LENGTH });
    return errors;
  }

  const formik = useFormik<Credentials>({
    initialValues: { email: "", password: "" },
    validate: validateCredentials,
    onSubmit: ({ email, password }, helpers) =>
      authentication.run({ email: email.trim(), password }, () =>
        helpers.setFieldError("email", t("validation.email")),
      ),
  });
  const errors = formik.submitCount > 0 ? formik.errors : {};

  return (
    <Column gap="lg">
      <TextField
        label={t("welcome.email")}
        value={formik.values.email}
        error={errors.email}
        onChangeText={formik.handleChange("email")}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={isSignup ? t("welcome.newPassword", { minLength: MIN_PASSWORD_LENGTH }) : t("welcome.password")}
        value={formik.values.password}
        error={errors.password}
        onChangeText={formik.handleChange("password")}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isSignup ? "new-password" : "current-password"}
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={formik.submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            color="textSecondary"
            label={t(isPasswordVisible ? "welcome.hidePassword" : "welcome.showPassword")}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <ErrorCallout message={authentication.errorMessage} />
      <Button
        label={t(isSignup ? "welcome.signUp" : "welcome.signIn")}
        isLoading={authentication.isRunning}
        onPress={formik.submitForm}
      />
    </Column>
  );
}
