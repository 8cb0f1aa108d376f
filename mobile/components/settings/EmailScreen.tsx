import { useFormik } from "formik";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { CodeField, EmailField, PasswordField } from "@/components/auth/CredentialFields";
import { ForgotPasswordButton } from "@/components/auth/ForgotPasswordButton";
import { ResendButton } from "@/components/auth/ResendButton";
import { Heading, List, TextButton, ValueRow } from "@/components/ui";
import { changeEmail, requestEmailChange } from "@/lib/api/accounts";
import type { Schemas } from "@/lib/api/types";
import { showToast } from "@/lib/feedback/showToast";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@/lib/generated/limits";
import { useEnvironment, useSession } from "@/lib/hooks/useEnvironment";
import { useFormAction } from "@/lib/hooks/useFormAction";
import { compactCode, validateCode, validateEmail, validatePassword } from "@/lib/input/credentials";
import { dropValidFields } from "@/lib/input/requiredText";

type ChangeRequest = Schemas["EmailChangeRequest"];

function AddressStep({ onDone }: { onDone: (request: ChangeRequest) => void }): ReactElement {
  const { t } = useTranslation();
  const { client } = useEnvironment();
  const currentEmail = useSession((state) => state.session?.user.email ?? "");
  const passwordRef = useRef<TextInput>(null);
  const exit = useFormExit();
  const sending = useFormAction(async ({ email, password }: ChangeRequest) => {
    const request = { email: email.trim(), password };
    await requestEmailChange(client, request);
    onDone(request);
  });
  const formik = useFormik({
    initialValues: { email: "", password: "" },
    validate: ({ email, password }) =>
      dropValidFields({ email: validateEmail(email, t), password: validatePassword(password, t) }),
    onSubmit: sending.run,
  });
  return (
    <FormScreen title={t("emailChange.header")} submitLabel={t("code.send")} action={sending} form={formik} exit={exit}>
      <Heading title={t("emailChange.title")} text={t("emailChange.text")} />
      <List>
        <ValueRow label={t("emailChange.current")} value={currentEmail} />
      </List>
      <EmailField
        {...bindField(formik, "email")}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => passwordRef.current?.focus()}
        label={t("emailChange.new")}
        textContentType="emailAddress"
      />
      <PasswordField {...bindField(formik, "password")} ref={passwordRef} onSubmitEditing={formik.submitForm} />
      <ForgotPasswordButton />
    </FormScreen>
  );
}

function CodeStep({ request, onRestart }: { request: ChangeRequest; onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { client, sessionStore } = useEnvironment();
  const exit = useFormExit();
  const change = useFormAction(
    async ({ code }: { code: string }) => {
      await sessionStore.getState().updateUser(await changeEmail(client, compactCode(code)));
      showToast(t("emailChange.changed"));
      exit.finish();
    },
    { emailTaken: ["code", "emailChange.taken"] },
  );
  const formik = useFormik({
    initialValues: { code: "" },
    validate: ({ code }) => dropValidFields({ code: validateCode(code, t) }),
    onSubmit: change.run,
  });
  const textValues = { email: request.email, digitCount: CODE_LENGTH, minuteCount: CODE_LIFETIME_MINUTES };
  return (
    <FormScreen
      title={t("emailChange.header")}
      submitLabel={t("emailChange.confirm")}
      action={change}
      form={{ ...formik, dirty: true }}
      exit={exit}
    >
      <Heading title={t("code.title")} text={t("emailChange.codeText", textValues)} />
      <CodeField {...bindField(formik, "code")} enterKeyHint="done" onSubmitEditing={formik.submitForm} />
      <ResendButton requestCode={() => requestEmailChange(client, request)} />
      <TextButton icon="create-outline" label={t("emailChange.restart")} onPress={onRestart} />
    </FormScreen>
  );
}

export function EmailScreen(): ReactElement {
  const [request, setRequest] = useState<ChangeRequest>();
  return request ? (
    <CodeStep request={request} onRestart={() => setRequest(undefined)} />
  ) : (
    <AddressStep onDone={setRequest} />
  );
}
