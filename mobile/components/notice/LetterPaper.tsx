import { useState, type ReactElement } from "react";

import { Card, Column, Divider, SegmentedControl, Text } from "@/components/ui";
import type { Letter } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";

const VERSIONS = ["english", "german"] as const;

/** The letter as it is printed. In English, its translation comes first. */
export function LetterPaper({ letter }: { letter: Letter }): ReactElement {
  const { t, language } = useText();
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>(language === "en" ? "english" : "german");
  const { subject, body, closing } = letter[version];
  const accessibilityLanguage = version === "german" ? "de" : "en";
  const references = letter.references.map(
    ({ label, englishLabel, value }) => `${version === "german" ? label : englishLabel}: ${value.replace("\n", ", ")}`,
  );
  return (
    <Column gap="sm">
      {language === "en" && (
        <>
          <SegmentedControl
            label={t("letters.language")}
            options={VERSIONS.map((value) => ({ value, label: t(`letters.versions.${value}`) }))}
            value={version}
            onChange={setVersion}
          />
          <Text variant="caption" color="textSecondary">
            {t("letters.translationHint")}
          </Text>
        </>
      )}
      <Card>
        <Text variant="caption" color="textSecondary">
          {letter.senderLines.join(" · ")}
        </Text>
        <Text>{letter.recipientLines.join("\n")}</Text>
        <Text variant="caption" color="textSecondary">
          {references.join("\n")}
        </Text>
        <Divider />
        <Text variant="strong" accessibilityLanguage={accessibilityLanguage} selectable>
          {subject}
        </Text>
        <Text accessibilityLanguage={accessibilityLanguage} selectable>
          {`${body}\n\n${closing}\n${letter.signerNames.join("\n")}`}
        </Text>
      </Card>
    </Column>
  );
}
