import type { ReactElement } from "react";

import { Button, Callout, Column, ErrorCallout, Text, TextButton } from "@/components/ui";
import type { CalendarEvent } from "@/lib/device/types";
import { showToast } from "@/lib/feedback/showToast";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useCalendarEvent, type CalendarRefusal } from "@/lib/hooks/useCalendarEvent";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";

function ManualEntry({ refusal, date }: { refusal: CalendarRefusal; date: string }): ReactElement {
  const { t, language } = useText();
  const { services } = useEnvironment();
  // Other apps do not parse a pasted date with a no-break space.
  const dateText = formatDate(date, language).replaceAll("\u00a0", " ");
  const explanation = t(`calendar.${refusal}`);
  useAnnouncement(`${explanation} ${dateText}`);

  async function copyDate(): Promise<void> {
    await services.copyText(dateText);
    showToast(t("calendar.dateCopied"));
  }

  return (
    <Callout tone="info" text={explanation}>
      <Text variant="header" selectable>
        {dateText}
      </Text>
      <Column>
        <TextButton icon="copy-outline" label={t("calendar.copyDate")} onPress={copyDate} />
        {refusal === "denied" && (
          <TextButton
            icon="settings-outline"
            label={t("calendar.openSettings")}
            onPress={services.openSystemSettings}
          />
        )}
      </Column>
    </Callout>
  );
}

interface CalendarButtonProps extends CalendarEvent {
  /** Names the event within the account. Adding it with another date replaces the earlier event. */
  eventKey: string;
}

export function CalendarButton({ eventKey, ...event }: CalendarButtonProps): ReactElement {
  const { t } = useText();
  const { isAdded, refusal, add } = useCalendarEvent(eventKey, event);
  if (isAdded) return <Callout tone="success" icon="checkmark-circle-outline" title={t("calendar.added")} />;
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t("calendar.add")}
        isLoading={add.isRunning}
        onPress={add.run}
      />
      <ErrorCallout message={add.errorMessage} />
      {refusal && <ManualEntry refusal={refusal} date={event.date} />}
    </Column>
  );
}
