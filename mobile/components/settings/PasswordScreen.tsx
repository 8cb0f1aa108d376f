import { useRouter } from "expo-router";
import { useFormik } from "formik";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { PasswordField } from "@/components/auth/CredentialFields";
import { Callout, Heading, TextButton } from "@/components/ui";
import { changePassword } from "@/lib/api/accounts";
import { showToast } from "@/lib/feedback/showToast";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useFormAction } from "@/lib/hooks/useFormAction";
import { validateNewPassword, validatePassword } from "@/lib/input/credentials";
import { dropValidFields } from "@/lib/input/requiredText";

const INITIAL_VALUES = { password: "", newPassword: "" };

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const newPasswordRef = useRef<TextInput>(null);
  const exit = useFormExit();
  const change = useFormAction(async ({ password, newPassword }: typeof INITIAL_VALUES) => {
    await changePassword(client, { currentPassword: password, newPassword });
    showToast(t("password.changed"));
    exit.finish();
  });
  const formik = useFormik({
    initialValues: INITIAL_VALUES,
    validate: ({ password, newPassword }) =>
      dropValidFields({ password: validatePassword(password, t), newPassword: validateNewPassword(newPassword, t) }),
    onSubmit: change.run,
  });

  return (
    <FormScreen title={t("password.header")} submitLabel={t("password.save")} action={change} form={formik} exit={exit}>
      <Heading title={t("password.title")} text={t("password.text")} />
      <PasswordField
        {...bindField(formik, "password")}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => newPasswordRef.current?.focus()}
        label={t("password.current")}
      />
      <PasswordField
        {...bindField(formik, "newPassword")}
        ref={newPasswordRef}
        isNew
        onSubmitEditing={formik.submitForm}
      />
      <Callout tone="info" icon="shield-checkmark-outline" text={t("password.signOutHint")} />
      <TextButton
        label={t("passwordReset.open")}
        onPress={() => exit.leaveWith(() => router.replace("/account/password-reset"))}
      />
    </FormScreen>
  );
}
