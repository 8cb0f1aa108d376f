import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Column, Divider, Footnote, Row, Screen, Section, Text } from "@/components/ui";
import { TERMS_VERSION } from "@/lib/account/terms";
import type { Operator } from "@/lib/api/types";

import { LEGAL_PAGES, type LegalPage } from "./LegalLinks";
import { OperatorDetails } from "./OperatorDetails";

const OPERATOR_FIELDS: Record<LegalPage, (keyof Operator)[]> = {
  privacy: ["name", "address", "supportEmail", "privacyOfficer", "processors"],
  terms: ["name", "address", "supportEmail", "phone"],
  imprint: [
    "name",
    "address",
    "representatives",
    "supportEmail",
    "phone",
    "registerEntry",
    "vatId",
    "professionalDetails",
  ],
};

interface Clause {
  title: string;
  paragraphs: string[];
  /** A bulleted list after the paragraphs. */
  items?: string[];
}

function ClauseText({ number, clause }: { number: number; clause: Clause }): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-start">
        <Column>
          <Text variant="button" color="accentText" isTabular>{`${number}.`}</Text>
        </Column>
        <Text variant="button" role="heading" isFlexible>
          {clause.title}
        </Text>
      </Row>
      {clause.paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {clause.items?.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Text color="accentText" aria-hidden>
            •
          </Text>
          <Text isFlexible selectable>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { page } = useLocalSearchParams<{ page: LegalPage }>();
  if (!LEGAL_PAGES.includes(page)) return <Redirect href="/" />;

  const clauses = t(`legal.${page}.clauses`, { returnObjects: true }) as Clause[];
  return (
    <Screen
      title={t(`legal.${page}.title`)}
      hero={<Text color="onHeader">{t(`legal.${page}.summary`)}</Text>}
      onBack={router.back}
      hasConnectionBanner={false}
    >
      <Section title={t(`legal.${page}.operatorTitle`)}>
        <OperatorDetails names={OPERATOR_FIELDS[page]} />
      </Section>
      <Card>
        {clauses.map((clause, index) => (
          <Column key={clause.title} gap="md">
            {index > 0 && <Divider />}
            <ClauseText number={index + 1} clause={clause} />
          </Column>
        ))}
      </Card>
      <Footnote text={t("legal.revision", { date: TERMS_VERSION })} />
    </Screen>
  );
}
