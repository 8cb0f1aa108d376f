import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout, Row, Spinner, Text } from "@/components/ui";
import { describeFileError } from "@/lib/documents/descriptions";
import type { FilePicker } from "@/lib/hooks/useFilePicker";

/** Shows that a pick is running, and afterwards which files were not added, and why. */
export function PickerNotice({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  if (picker.isPicking) {
    return (
      <Row>
        <Spinner label={t("common.loading")} />
        <Text variant="caption" color="textSecondary" isFlexible>
          {t("documents.picking")}
        </Text>
      </Row>
    );
  }
  const lines = picker.refusedFiles.map(({ name, errorCode }) =>
    t("documents.refused", { name, reason: describeFileError(errorCode, t) }),
  );
  return <ErrorCallout message={picker.hasFailed ? t("documents.errors.pickFailed") : lines.join("\n")} />;
}
