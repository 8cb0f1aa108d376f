import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui";

export default function OpenCasesRoute(): ReactElement {
  return <Screen title={useTranslation().t("tabs.openCases")} />;
}
