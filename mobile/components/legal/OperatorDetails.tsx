import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, List, Skeleton, TextButton, ValueRow } from "@/components/ui";
import type { Operator } from "@/lib/api/types";
import { useOperator } from "@/lib/hooks/useOperator";

/** Leaves out the details that the operator has not configured. */
export function OperatorDetails({ names }: { names: (keyof Operator)[] }): ReactElement {
  const { t } = useTranslation();
  const { result: operator, errorCode, retry } = useOperator();
  if (operator) {
    return (
      <List>
        {names
          .filter((name) => operator[name])
          .map((name) => (
            <ValueRow key={name} label={t(`legal.operator.${name}`)} value={operator[name]} />
          ))}
      </List>
    );
  }
  if (!errorCode) return <Skeleton />;
  return (
    <Callout tone="info" icon="cloud-offline-outline" text={t("legal.operatorUnavailable")}>
      <TextButton icon="refresh" label={t("common.retry")} onPress={retry} />
    </Callout>
  );
}
