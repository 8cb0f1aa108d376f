import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, ErrorCallout, List, Section, SwitchRow, TextButton } from "@/components/ui";
import { useAccount, useAccountState } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useActivationCount } from "@/lib/hooks/useActivationCount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

/** The choice is kept without the permission, so that granting it in the system's settings is enough. */
export function ReminderSetting(): ReactElement {
  const { t } = useTranslation();
  const { reminders, openSystemSettings } = useEnvironment().services;
  const { store } = useAccount();
  const isEnabled = useAccountState((state) => state.areRemindersEnabled);
  const activationCount = useActivationCount();
  const [hasAccess, setHasAccess] = useState(true);

  useEffect(() => {
    if (isEnabled) reminders.hasAccess().then(setHasAccess, () => setHasAccess(false));
  }, [reminders, isEnabled, activationCount]);

  const change = useAction(async (areRemindersEnabled: boolean) => {
    if (areRemindersEnabled) setHasAccess(await reminders.requestAccess(t("deadlines.tab")));
    store.setState({ areRemindersEnabled });
  });

  return (
    <Section title={t("reminders.section")}>
      <List>
        <SwitchRow
          title={t("reminders.enable")}
          description={t("reminders.description")}
          isOn={isEnabled}
          onChange={change.run}
        />
      </List>
      <ErrorCallout message={change.errorMessage} />
      {isEnabled && !hasAccess && (
        <Callout tone="error" icon="notifications-off-outline" text={t("reminders.denied")}>
          <TextButton label={t("calendar.openSettings")} onPress={openSystemSettings} />
        </Callout>
      )}
    </Section>
  );
}
