import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/ui";

/** For a signed-in user whom a form asks for the password. The reset returns to that form. */
export function ForgotPasswordButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return <TextButton label={t("passwordReset.open")} onPress={() => router.push("/account/password-reset")} />;
}
