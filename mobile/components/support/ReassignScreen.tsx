import { useFormik } from "formik";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { bindField } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { RequestFallback } from "@/components/app/RequestFallback";
import { Callout, ChoiceCard, Column, FieldError, Heading } from "@/components/ui";
import { fetchAdvisors, reassignReturn } from "@/lib/api/supportConsole";
import type { Schemas } from "@/lib/api/types";
import { MAX_REASON_LENGTH } from "@/lib/generated/limits";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useCaseAction, useSupportCase } from "@/lib/hooks/useStaffCase";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";

import { ReasonField } from "./ReasonField";

type ReassignValues = Schemas["ReassignRequest"];

export function ReassignScreen(): ReactElement {
  const { t } = useTranslation();
  const { client } = useEnvironment();
  const opened = useSupportCase();
  const { result, errorCode, retry } = useRequest(useCallback(() => fetchAdvisors(client), [client]));
  const exit = useFormExit();
  const reassignment = useCaseAction(
    opened,
    (_, values: ReassignValues) => reassignReturn(client, opened.current.id, values),
    exit.finish,
  );
  const formik = useFormik<ReassignValues>({
    initialValues: { advisorId: "", reason: "" },
    validate: ({ advisorId, reason }) =>
      dropValidFields({
        advisorId: advisorId ? undefined : t("supportCase.reassign.missing"),
        reason: validateRequiredText(reason, MAX_REASON_LENGTH, t),
      }),
    onSubmit: (values) => reassignment.run(values),
  });

  const { advisorName } = opened.current;
  const context = advisorName ? "change" : undefined;

  function renderAdvisors(): ReactElement {
    if (!result) return <RequestFallback errorCode={errorCode} onRetry={retry} rowCount={2} />;
    const advisors = result.filter(({ id }) => id !== opened.current.advisorId);
    if (advisors.length === 0)
      return <Callout tone="accent" icon="alert-circle-outline" text={t("supportCase.reassign.none")} />;
    return (
      <Column gap="sm">
        {advisors.map(({ id, name, openReturnCount }) => (
          <ChoiceCard
            key={id}
            role="radio"
            label={name ?? ""}
            description={t("supportCase.reassign.load", { count: openReturnCount })}
            isSelected={id === formik.values.advisorId}
            onPress={() => formik.setFieldValue("advisorId", id)}
          />
        ))}
        <FieldError message={bindField(formik, "advisorId").error} />
      </Column>
    );
  }

  return (
    <FormScreen
      title={t("supportCase.reassign.header", { context })}
      submitLabel={t("supportCase.reassign.confirm")}
      action={reassignment}
      form={formik}
      exit={exit}
    >
      <Heading
        title={t("supportCase.reassign.title")}
        text={t("supportCase.reassign.text", { context, name: advisorName })}
      />
      {renderAdvisors()}
      <ReasonField formik={formik} />
    </FormScreen>
  );
}
