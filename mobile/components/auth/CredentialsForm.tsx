import { useRouter } from "expo-router";
import { useFormik } from "formik";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { Button, Column, ErrorCallout, Footnote, Row, TextButton } from "@/components/ui";
import { createAccount, createSession } from "@/lib/api/accounts";
import type { Credentials } from "@/lib/api/types";
import { MIN_PASSWORD_LENGTH } from "@/lib/generated/limits";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useFormAction } from "@/lib/hooks/useFormAction";
import { validateEmail, validateNewPassword, validatePassword } from "@/lib/input/credentials";
import { dropValidFields } from "@/lib/input/requiredText";

import { EmailField, PasswordField } from "./CredentialFields";

export function CredentialsForm(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client, services, sessionStore } = useEnvironment();
  const passwordRef = useRef<TextInput>(null);
  const [isSignup, setIsSignup] = useState(false);

  const authentication = useFormAction(async ({ email, password }: Credentials) => {
    const credentials = { email: email.trim(), password, deviceName: services.getDeviceName() };
    const session = await (isSignup ? createAccount : createSession)(client, credentials);
    await sessionStore.getState().startSession(session, isSignup);
  });
  const formik = useFormik<Credentials>({
    initialValues: { email: "", password: "" },
    validate: ({ email, password }) =>
      dropValidFields({
        email: validateEmail(email, t),
        password: (isSignup ? validateNewPassword : validatePassword)(password, t),
      }),
    onSubmit: authentication.run,
  });

  return (
    <Column gap="sm">
      <Column gap="lg">
        <EmailField
          {...bindField(formik, "email")}
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          {...bindField(formik, "password")}
          ref={passwordRef}
          isNew={isSignup}
          label={isSignup ? t("welcome.newPassword", { minLength: MIN_PASSWORD_LENGTH }) : t("welcome.password")}
          onSubmitEditing={formik.submitForm}
        />
        <ErrorCallout message={authentication.errorMessage} />
        {isSignup && <Footnote text={t("legal.signUpNotice")} />}
        <Button
          label={t(isSignup ? "welcome.signUp" : "welcome.signIn")}
          isLoading={authentication.isRunning}
          onPress={formik.submitForm}
        />
      </Column>
      <Row isWrapping justify="space-between">
        <TextButton
          label={t(isSignup ? "welcome.switchToSignIn" : "welcome.switchToSignUp")}
          onPress={() => setIsSignup(!isSignup)}
        />
        {!isSignup && (
          <TextButton
            label={t("passwordReset.open")}
            onPress={() => router.push({ pathname: "/password-reset", params: { email: formik.values.email.trim() } })}
          />
        )}
      </Row>
    </Column>
  );
}
