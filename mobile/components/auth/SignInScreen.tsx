import { useRouter } from "expo-router";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { PendingLinkNotice } from "@/components/links/PendingLinkNotice";
import { Callout, Column, TextButton } from "@/components/ui";
import { useCredentialsForm } from "@/lib/hooks/useCredentialsForm";
import { useSession } from "@/lib/hooks/useEnvironment";

import { EmailField, PasswordField } from "./CredentialFields";
import { CredentialsScreen } from "./CredentialsScreen";
import { OperatorLinks } from "./OperatorLinks";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isExpired = useSession((state) => state.isExpired);
  const passwordRef = useRef<TextInput>(null);
  const form = useCredentialsForm({ isNewAccount: false });
  const { formik } = form;
  const params = { email: formik.values.email.trim() };

  return (
    <CredentialsScreen
      title={t("signIn.title")}
      otherForm={{ label: t("welcome.switchToSignUp"), pathname: "/sign-up" }}
      submitLabel={t("welcome.signIn")}
      form={form}
    >
      {isExpired && <Callout tone="info" icon="time-outline" text={t("welcome.sessionExpired")} />}
      <PendingLinkNotice />
      <EmailField
        {...bindField(formik, "email")}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <Column>
        <PasswordField {...bindField(formik, "password")} ref={passwordRef} onSubmitEditing={formik.submitForm} />
        <TextButton
          label={t("passwordReset.open")}
          onPress={() => router.push({ pathname: "/password-reset", params })}
        />
      </Column>
      <OperatorLinks />
    </CredentialsScreen>
  );
}
