import { useRouter } from "expo-router";
import { useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { bindField, PROSE_INPUT_PROPS } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { Heading, TextField } from "@/components/ui";
import { getClientName } from "@/lib/advisor/descriptions";
import { declineReturn } from "@/lib/api/advisorConsole";
import { showToast } from "@/lib/feedback/showToast";
import { MAX_NOTE_LENGTH } from "@/lib/generated/limits";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";

export function DeclineScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const { view } = useAdvisorCase();
  const exit = useFormExit(() => router.dismissTo("/queue"));
  const decline = useAction(async (reason: string) => {
    await declineReturn(client, view.id, reason);
    showToast(t("case.decline.done"));
    exit.finish();
  });
  const formik = useFormik({
    initialValues: { reason: "" },
    validate: ({ reason }) => dropValidFields({ reason: validateRequiredText(reason, MAX_NOTE_LENGTH, t) }),
    onSubmit: ({ reason }) => decline.run(reason),
  });
  return (
    <FormScreen
      title={t("case.decline.header")}
      submitLabel={t("case.decline.confirm")}
      action={decline}
      form={formik}
      exit={exit}
    >
      <Heading title={t("case.decline.title")} text={t("case.decline.text", { name: getClientName(view, t) })} />
      <TextField {...PROSE_INPUT_PROPS} {...bindField(formik, "reason")} label={t("case.decline.reason")} />
    </FormScreen>
  );
}
