import { useLocalSearchParams } from "expo-router";
import { useFormik, type FormikProps } from "formik";
import { useTranslation } from "react-i18next";

import { createAccount, createSession } from "@/lib/api/accounts";
import type { Credentials } from "@/lib/api/types";
import { validateEmail, validateNewPassword, validatePassword } from "@/lib/input/credentials";
import { dropValidFields } from "@/lib/input/requiredText";

import type { Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";
import { useFormAction } from "./useFormAction";

export interface CredentialsForm {
  formik: FormikProps<Credentials>;
  action: Pick<Action<[]>, "isRunning" | "errorMessage">;
}

/** Submitting starts a session. The route's email parameter is the initial address. */
export function useCredentialsForm({ isNewAccount }: { isNewAccount: boolean }): CredentialsForm {
  const { t } = useTranslation();
  const { client, services, sessionStore } = useEnvironment();
  const parameters = useLocalSearchParams<{ email?: string }>();
  const action = useFormAction(
    async ({ email, password }: Credentials) => {
      const credentials = { email: email.trim(), password, deviceName: services.getDeviceName() };
      const session = await (isNewAccount ? createAccount : createSession)(client, credentials);
      await sessionStore.getState().startSession(session, isNewAccount);
    },
    { emailTaken: ["email", "errors.emailTaken"] },
  );
  const formik = useFormik<Credentials>({
    initialValues: { email: parameters.email ?? "", password: "" },
    validate: ({ email, password }) =>
      dropValidFields({
        email: validateEmail(email, t),
        password: (isNewAccount ? validateNewPassword : validatePassword)(password, t),
      }),
    onSubmit: action.run,
  });
  return { formik, action };
}
