import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { LegalLinks } from "@/components/legal/LegalLinks";
import { Column, Hint } from "@/components/ui";
import { MIN_PASSWORD_LENGTH } from "@/lib/generated/limits";
import { useCredentialsForm } from "@/lib/hooks/useCredentialsForm";

import { EmailField, PasswordField } from "./CredentialFields";
import { CredentialsScreen } from "./CredentialsScreen";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const form = useCredentialsForm({ isNewAccount: true });
  const { formik } = form;

  return (
    <CredentialsScreen
      title={t("signUp.title")}
      text={t("signUp.text")}
      otherForm={{ label: t("welcome.switchToSignIn"), pathname: "/sign-in" }}
      submitLabel={t("welcome.signUp")}
      form={form}
    >
      <EmailField
        {...bindField(formik, "email")}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...bindField(formik, "password")}
        ref={passwordRef}
        isNew
        label={t("welcome.newPassword", { minLength: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={formik.submitForm}
      />
      <Column>
        <Hint text={t("legal.signUpNotice")} />
        <LegalLinks isProminent />
      </Column>
    </CredentialsScreen>
  );
}
