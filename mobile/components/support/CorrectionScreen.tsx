import { useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { Callout, Heading } from "@/components/ui";
import { allowCorrection } from "@/lib/api/supportConsole";
import { MAX_REASON_LENGTH } from "@/lib/generated/limits";
import { useCaseAction, useSupportCase } from "@/lib/hooks/useStaffCase";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";

import { ReasonField } from "./ReasonField";

export function CorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const opened = useSupportCase();
  const exit = useFormExit();
  const permission = useCaseAction(
    opened,
    (client, reason: string) => allowCorrection(client, opened.current.id, { reason }),
    exit.finish,
  );
  const formik = useFormik({
    initialValues: { reason: "" },
    validate: ({ reason }) => dropValidFields({ reason: validateRequiredText(reason, MAX_REASON_LENGTH, t) }),
    onSubmit: ({ reason }) => permission.run(reason),
  });
  return (
    <FormScreen
      title={t("supportCase.correction.header")}
      submitLabel={t("supportCase.correction.confirm")}
      action={permission}
      form={formik}
      exit={exit}
    >
      <Heading title={t("supportCase.correction.title")} text={t("supportCase.correction.text")} />
      <Callout tone="accent" icon="alert-circle-outline" text={t("supportCase.correction.warning")} />
      <ReasonField formik={formik} />
    </FormScreen>
  );
}
