import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { describeInvalidForm } from "@/components/app/formFields";
import { Button, Column, ErrorCallout, Logo, Screen, Text, TextButton } from "@/components/ui";
import type { CredentialsForm } from "@/lib/hooks/useCredentialsForm";
import { useHasLargeText } from "@/lib/hooks/useHasLargeText";

import { LanguageSwitch } from "./LanguageSwitch";

interface CredentialsScreenProps {
  title: string;
  text?: string;
  /** Replaces this form with the other one, and keeps the typed address. */
  otherForm: { label: string; pathname: "/sign-in" | "/sign-up" };
  submitLabel: string;
  form: CredentialsForm;
  children: ReactNode;
}

/** The frame of sign-up and sign-in. */
export function CredentialsScreen({
  title,
  text,
  otherForm,
  submitLabel,
  form,
  children,
}: CredentialsScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  // At regular text sizes both inputs are in view, and the message would cover their errors.
  const invalidFormMessage = useHasLargeText() ? describeInvalidForm(form.formik, t) : undefined;
  const params = { email: form.formik.values.email.trim() };

  function submitForm(): void {
    // The keyboard would cover an input's error.
    Keyboard.dismiss();
    void form.formik.submitForm();
  }

  const hero = (
    <Column gap="xs">
      <Text variant="question" color="onHeader" role="heading">
        {title}
      </Text>
      {!!text && <Text color="onHeaderSecondary">{text}</Text>}
      <TextButton
        color="accent"
        label={otherForm.label}
        onPress={() => router.replace({ pathname: otherForm.pathname, params })}
      />
    </Column>
  );
  const footer = (
    <>
      <ErrorCallout message={invalidFormMessage ?? form.action.errorMessage} />
      <Button label={submitLabel} isLoading={form.action.isRunning} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      title={<Logo />}
      trailing={<LanguageSwitch />}
      onBack={router.canGoBack() ? router.back : undefined}
      hero={hero}
      footer={footer}
      hasConnectionBanner={false}
    >
      {children}
    </Screen>
  );
}
