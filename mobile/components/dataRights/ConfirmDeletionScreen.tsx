import { useRouter } from "expo-router";
import { useFormik } from "formik";
import type { ReactElement } from "react";

import { bindField } from "@/components/app/formFields";
import { PasswordField } from "@/components/auth/CredentialFields";
import { ForgotPasswordButton } from "@/components/auth/ForgotPasswordButton";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { Callout, Heading, Screen } from "@/components/ui";
import { requestDeletion } from "@/lib/api/dataRights";
import { showToast } from "@/lib/feedback/showToast";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useFormAction } from "@/lib/hooks/useFormAction";
import { useHasUnsentData } from "@/lib/hooks/useHasUnsentData";
import { useUser } from "@/lib/hooks/useMessages";
import { useSignOut } from "@/lib/hooks/useSignOut";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { validatePassword } from "@/lib/input/credentials";
import { dropValidFields } from "@/lib/input/requiredText";

const TOAST_DURATION_MS = 12_000;

export function ConfirmDeletionScreen(): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  const { email } = useUser();
  const hasUnsentData = useHasUnsentData();
  const signOut = useSignOut();
  const deletion = useFormAction(async ({ password }: { password: string }) => {
    const { erasureAt } = await requestDeletion(client, password);
    await signOut.run();
    showToast(t("deletion.pendingTitle", { date: formatDate(erasureAt, language) }), {
      description: t("deletion.confirm.done"),
      duration: TOAST_DURATION_MS,
    });
  });
  const formik = useFormik({
    initialValues: { password: "" },
    validate: ({ password }) => dropValidFields({ password: validatePassword(password, t) }),
    onSubmit: deletion.run,
  });
  return (
    <Screen
      title={t("deletion.open")}
      onBack={router.back}
      footer={
        <OnlineButton
          variant="danger"
          label={t("deletion.confirm.submit")}
          action={deletion}
          onPress={formik.submitForm}
        />
      }
    >
      <Heading title={t("deletion.confirm.title")} text={t("deletion.confirm.text", { email })} />
      {hasUnsentData && (
        <Callout
          tone="error"
          icon="cloud-offline-outline"
          title={t("dataRights.unsentTitle")}
          text={t("deletion.confirm.unsentText")}
        />
      )}
      <PasswordField {...bindField(formik, "password")} enterKeyHint="done" />
      <ForgotPasswordButton />
    </Screen>
  );
}
