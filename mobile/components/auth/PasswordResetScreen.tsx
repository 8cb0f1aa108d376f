import { useLocalSearchParams, useRouter } from "expo-router";
import { useFormik } from "formik";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";

import { bindField, NEXT_FIELD_PROPS } from "@/components/app/formFields";
import { Button, Callout, ErrorCallout, Heading, Screen, TextButton } from "@/components/ui";
import { requestPasswordReset, resetPassword } from "@/lib/api/accounts";
import { showToast } from "@/lib/feedback/showToast";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@/lib/generated/limits";
import type { Action } from "@/lib/hooks/useAction";
import { useEnvironment, useSession } from "@/lib/hooks/useEnvironment";
import { useFormAction } from "@/lib/hooks/useFormAction";
import { useStepBack } from "@/lib/hooks/useStepBack";
import { compactCode, validateCode, validateEmail, validateNewPassword } from "@/lib/input/credentials";
import { dropValidFields } from "@/lib/input/requiredText";

import { CodeField, EmailField, PasswordField } from "./CredentialFields";
import { ResendButton } from "./ResendButton";

interface StepScreenProps {
  submitLabel: string;
  action: Pick<Action<[]>, "isRunning" | "errorMessage">;
  onSubmit: () => void;
  onBack: () => void;
  children: ReactNode;
}

/** Not FormScreen, whose button waits for a connection that nothing detects while the user is signed out. */
function StepScreen({ submitLabel, action, onSubmit, onBack, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();

  function submitStep(): void {
    // The keyboard would cover an input's error.
    Keyboard.dismiss();
    onSubmit();
  }

  const footer = (
    <>
      <ErrorCallout message={action.errorMessage} />
      <Button label={submitLabel} isLoading={action.isRunning} onPress={submitStep} />
    </>
  );
  return (
    <Screen title={t("passwordReset.header")} onBack={onBack} footer={footer} hasConnectionBanner={false}>
      {children}
    </Screen>
  );
}

function EmailStep({ initialEmail, onDone }: { initialEmail: string; onDone: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const isSignedIn = useSession((state) => state.session !== null);
  const request = useFormAction(async ({ email }: { email: string }) => {
    await requestPasswordReset(client, email.trim());
    onDone(email.trim());
  });
  const formik = useFormik({
    initialValues: { email: initialEmail },
    validate: ({ email }) => dropValidFields({ email: validateEmail(email, t) }),
    onSubmit: request.run,
  });

  function skipRequest(): void {
    // Submitting an invalid address only shows its error.
    if (validateEmail(formik.values.email, t)) void formik.submitForm();
    else onDone(formik.values.email.trim());
  }

  return (
    <StepScreen submitLabel={t("code.send")} action={request} onSubmit={formik.submitForm} onBack={router.back}>
      <Heading title={t("passwordReset.title")} text={t("passwordReset.text")} />
      <EmailField
        {...bindField(formik, "email")}
        readOnly={isSignedIn}
        enterKeyHint="send"
        onSubmitEditing={formik.submitForm}
      />
      <TextButton label={t("passwordReset.hasCode")} onPress={skipRequest} />
    </StepScreen>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client, services, sessionStore } = useEnvironment();
  const passwordRef = useRef<TextInput>(null);
  const reset = useFormAction(async ({ code, password }: { code: string; password: string }) => {
    const body = { email, code: compactCode(code), password, deviceName: services.getDeviceName() };
    const session = await resetPassword(client, body);
    showToast(t("password.changed"));
    if (sessionStore.getState().session) router.back();
    else await sessionStore.getState().startSession(session, false);
  });
  const formik = useFormik({
    initialValues: { code: "", password: "" },
    validate: ({ code, password }) =>
      dropValidFields({ code: validateCode(code, t), password: validateNewPassword(password, t) }),
    onSubmit: reset.run,
  });

  return (
    <StepScreen submitLabel={t("password.save")} action={reset} onSubmit={formik.submitForm} onBack={onBack}>
      <Heading
        title={t("code.title")}
        text={t("passwordReset.codeText", { email, digitCount: CODE_LENGTH, minuteCount: CODE_LIFETIME_MINUTES })}
      />
      <CodeField
        {...bindField(formik, "code")}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField {...bindField(formik, "password")} ref={passwordRef} isNew onSubmitEditing={formik.submitForm} />
      <Callout tone="info" icon="shield-checkmark-outline" text={t("password.signOutHint")} />
      <ResendButton requestCode={() => requestPasswordReset(client, email)} />
    </StepScreen>
  );
}

/** Opened from sign-in, or from Settings, where signing out first would discard unsynced answers. */
export function PasswordResetScreen(): ReactElement {
  const ownEmail = useSession((state) => state.session?.user.email);
  const parameters = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(ownEmail ?? parameters.email ?? "");
  const [hasCode, setHasCode] = useState(false);
  const closeCodeStep = (): void => setHasCode(false);
  useStepBack(hasCode ? closeCodeStep : undefined);

  function openCodeStep(typedEmail: string): void {
    setEmail(typedEmail);
    setHasCode(true);
  }

  return hasCode ? (
    <CodeStep email={email} onBack={closeCodeStep} />
  ) : (
    <EmailStep initialEmail={email} onDone={openCodeStep} />
  );
}
