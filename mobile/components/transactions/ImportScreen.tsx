import { Redirect, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { OnlineButton } from "@/components/returns/OnlineButton";
import {
  Button,
  CheckList,
  Footnote,
  Heading,
  List,
  ListRow,
  ScreenBody,
  ScreenFrame,
  type IconName,
} from "@/components/ui";
import { useBankFile, type BankFileReader } from "@/lib/hooks/useBankFile";
import { useStepBack } from "@/lib/hooks/useStepBack";
import { useBusinessIds } from "@/lib/hooks/useTransactions";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";
import { getListPath } from "@/lib/transactions/routes";

import { ImportHistory } from "./ImportHistory";
import { MappingPage } from "./MappingPage";
import { PreviewPage } from "./PreviewPage";

const INSTRUCTION_ICONS: Record<string, IconName> = {
  period: "calendar-outline",
  download: "download-outline",
  upload: "folder-open-outline",
};

function StartPage({ view, reader }: { view: ReturnView; reader: BankFileReader }): ReactElement {
  const { t } = useTranslation();
  const { year } = view;
  const footer = (
    <>
      <OnlineButton label={t("transactions.import.choose")} action={reader.action} onPress={reader.pickFile} />
      {reader.offersMapping && (
        <Button variant="secondary" label={t("transactions.mapping.open")} onPress={reader.openMapping} />
      )}
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <Heading title={t("transactions.import.heading")} />
      <List>
        {Object.entries(INSTRUCTION_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`transactions.import.instructions.${key}.title`)}
            description={t(`transactions.import.instructions.${key}.text`, { year, nextYear: year + 1 })}
          />
        ))}
      </List>
      <CheckList items={["overlap", "privacy"].map((key) => t(`transactions.import.points.${key}`))} />
      <ImportHistory view={view} />
      <Footnote text={t("transactions.import.banks")} />
    </ScreenBody>
  );
}

export function ImportScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const ids = useBusinessIds(view, entry.id);
  const reader = useBankFile(view.id);
  const { step } = reader;
  const returnToStart = step.kind === "start" ? undefined : reader.reset;
  useStepBack(returnToStart);
  if (isLocked(view.serverCopy)) return <Redirect href={getListPath(ids)} />;
  return (
    <ScreenFrame title={t(`transactions.import.titles.${step.kind}`)} onBack={returnToStart ?? router.back}>
      {step.kind === "start" && <StartPage view={view} reader={reader} />}
      {step.kind === "mapping" && <MappingPage reader={reader} table={step.table} question={step.question} />}
      {step.kind === "preview" && (
        <PreviewPage key={step.preview.id} ids={ids} year={view.year} reader={reader} preview={step.preview} />
      )}
    </ScreenFrame>
  );
}
