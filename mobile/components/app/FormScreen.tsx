import { useRouter } from "expo-router";
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "@/components/returns/OnlineButton";
import { Screen } from "@/components/ui";
import type { Action } from "@/lib/hooks/useAction";

import { DiscardGuard } from "./DiscardGuard";
import { describeInvalidForm, type FormValidity } from "./formFields";

interface FormScreenProps {
  title: string;
  submitLabel: string;
  action: Pick<Action<[]>, "isRunning" | "errorMessage">;
  form: FormValidity & { dirty: boolean; submitForm: () => unknown };
  exit: FormExit;
  children: ReactNode;
}

interface FormExit {
  isSavedRef: { current: boolean };
  /** Leaves the screen without asking. */
  finish: () => void;
  /** The same, to another destination. */
  leaveWith: (navigate: () => void) => void;
}

export function useFormExit(leave?: () => void): FormExit {
  const router = useRouter();
  const isSavedRef = useRef(false);

  function leaveWith(navigate: () => void): void {
    isSavedRef.current = true;
    navigate();
  }

  return { isSavedRef, leaveWith, finish: () => leaveWith(leave ?? router.back) };
}

/** A form that is sent to the server. Leaving it with typed text asks first. */
export function FormScreen({ title, submitLabel, action, form, exit, children }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const errorMessage = describeInvalidForm(form, t) ?? action.errorMessage;
  return (
    <Screen
      title={title}
      onBack={router.back}
      footer={<OnlineButton label={submitLabel} action={{ ...action, errorMessage }} onPress={form.submitForm} />}
    >
      {children}
      <DiscardGuard hasChanges={form.dirty} isSavedRef={exit.isSavedRef} textKey="form" />
    </Screen>
  );
}
