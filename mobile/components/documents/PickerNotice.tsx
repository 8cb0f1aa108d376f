import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/ui";
import { describeFileError } from "@/lib/documents/descriptions";
import type { FilePicker } from "@/lib/hooks/useFilePicker";

/** Says which files of the last pick were not added, and why. */
export function PickerNotice({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const lines = picker.refusedFiles.map(({ name, errorCode }) =>
    t("documents.refused", { name, reason: describeFileError(errorCode, t) }),
  );
  return <ErrorCallout message={picker.hasFailed ? t("documents.errors.pickFailed") : lines.join("\n")} />;
}
