import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";

import { FailureState } from "@/components/app/FailureState";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import {
  AmountRow,
  EmptyState,
  Heading,
  Screen,
  ScreenFrame,
  SectionedList,
  Skeleton,
  ValueRow,
  type ListSection,
} from "@/components/ui";
import type { ContentField, FilingContents } from "@/lib/api/types";
import { formatContentValue, getFilingId, getFilingTitle } from "@/lib/filing/descriptions";
import { useFilings } from "@/lib/hooks/useFilings";
import { useText } from "@/lib/hooks/useText";
import type { Language } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";

type FieldItem = ContentField & { id: string };

function listSections({ forms }: FilingContents, language: Language): ListSection<FieldItem>[] {
  return forms.flatMap((form) =>
    form.sections.map(({ heading, personName, fields }, index) => ({
      key: fields[0].path,
      groupTitle: index === 0 ? [form.title[language], form.personName].filter(Boolean).join(" · ") : undefined,
      title: [heading?.[language], personName].filter(Boolean).join(" · "),
      data: fields.map((field) => ({ ...field, id: field.path })),
    })),
  );
}

function FieldRow({ field }: { field: ContentField }): ReactElement {
  const { t, language } = useText();
  const { caption, amountCents, typedText } = field;
  const value = formatContentValue(field, language);
  if (typeof amountCents === "number") return <AmountRow label={caption[language]} amount={value} />;
  return (
    <ValueRow label={caption[language]} value={value} note={typedText ? t("filings.typedAs", { typedText }) : ""} />
  );
}

/** Every field of one filing, by form. */
export function FilingScreen({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { filingId } = useLocalSearchParams<{ filingId: string }>();
  const { result, errorCode, retry } = useFilings(view);
  const filing = result?.filings.find((other) => getFilingId(other) === filingId);
  const isSent = filing?.isAccepted || isLocked(view.serverCopy);
  const header = { title: t(isSent ? "filings.outcomeTitle" : "filings.previewTitle"), onBack: router.back };

  if (errorCode || !filing?.contents) {
    return (
      <Screen {...header}>
        {errorCode ? (
          <FailureState errorCode={errorCode} onRetry={retry} />
        ) : result ? (
          <EmptyState illustration="alert" title={t("filings.missingTitle")} text={t("filings.missingText")} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  const { officeName, officeNumber } = filing.contents;
  return (
    <ScreenFrame {...header}>
      <SectionedList
        header={
          <Heading
            title={getFilingTitle(filing, view, t)}
            text={t("filings.recipient", { officeName, officeNumber })}
          />
        }
        sections={listSections(filing.contents, language)}
        renderRow={(field) => <FieldRow field={field} />}
      />
    </ScreenFrame>
  );
}
