import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, FormExcerpt, Text } from "@/components/ui";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import type { Field } from "@/lib/interview/types";

/** Shortened labels of the official form, which is German in every language of the app. */
const LINE_LABELS: Record<string, string> = {
  "2": "Zeiträume ohne Anspruch auf Arbeitslohn",
  "3": "Bruttoarbeitslohn einschl. Sachbezüge",
  "4": "Einbehaltene Lohnsteuer von 3.",
  "5": "Einbehaltener Solidaritätszuschlag von 3.",
  "6": "Einbehaltene Kirchensteuer des Arbeitnehmers von 3.",
  "7": "Einbehaltene Kirchensteuer des Ehegatten von 3.",
  "10": "Arbeitslohn für mehrere Kalenderjahre, Entschädigungen",
  "11": "Einbehaltene Lohnsteuer von 9. und 10.",
  "12": "Einbehaltener Solidaritätszuschlag von 9. und 10.",
  "13": "Einbehaltene Kirchensteuer von 9. und 10.",
  "14": "Einbehaltene Kirchensteuer des Ehegatten von 9. und 10.",
  "15": "Leistungen, die dem Progressionsvorbehalt unterliegen",
  "16a": "Steuerfreier Arbeitslohn nach DBA",
  "16b": "Steuerfreier Arbeitslohn nach Auslandstätigkeitserlass",
  "17": "Steuerfreie Arbeitgeberleistungen, auf die Entfernungspauschale anzurechnen",
  "18": "Pauschal mit 15 % besteuerte Arbeitgeberleistungen für Fahrten",
  "19": "Entschädigungen, die nicht ermäßigt besteuert wurden",
  "20": "Steuerfreie Verpflegungszuschüsse bei Auswärtstätigkeit",
  "21": "Steuerfreie Arbeitgeberleistungen bei doppelter Haushaltsführung",
  "22a": "Arbeitgeberanteil zur gesetzlichen Rentenversicherung",
  "22b": "Arbeitgeberanteil an berufsständische Versorgungseinrichtungen",
  "23a": "Arbeitnehmeranteil zur gesetzlichen Rentenversicherung",
  "23b": "Arbeitnehmeranteil an berufsständische Versorgungseinrichtungen",
  "24a": "Arbeitgeberzuschüsse zur gesetzlichen Krankenversicherung",
  "24b": "Arbeitgeberzuschüsse zur privaten Krankenversicherung",
  "24c": "Arbeitgeberzuschüsse zur gesetzlichen Pflegeversicherung",
  "25": "Arbeitnehmerbeiträge zur gesetzlichen Krankenversicherung",
  "26": "Arbeitnehmerbeiträge zur sozialen Pflegeversicherung",
  "27": "Arbeitnehmerbeiträge zur Arbeitslosenversicherung",
};

const GROSS_WAGE_LINE = "3";
const GROSS_WAGE_CONTEXT = ["2", "3", "4"];

interface StatementExcerptProps {
  fields: Field[];
  activeField: Field;
  year: number;
}

export function StatementExcerpt({ fields, activeField, year }: StatementExcerptProps): ReactElement | null {
  const { t } = useTranslation();
  const activeLine = activeField.statementLine;
  if (!activeLine) return null;

  const numbers =
    activeLine === GROSS_WAGE_LINE ? GROSS_WAGE_CONTEXT : fields.flatMap((field) => field.statementLine ?? []);
  const grossWageSuffix = YEAR_TABLE[year].isSeveranceInGrossWageLine ? "" : " ohne 9. und 10.";
  const lines = numbers.map((number) => ({
    number,
    label: LINE_LABELS[number] + (number === GROSS_WAGE_LINE ? grossWageSuffix : ""),
    isHighlighted: number === activeLine,
  }));
  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        {t("interview.findLine", { line: activeLine })}
      </Text>
      <FormExcerpt lines={lines} />
    </Column>
  );
}
