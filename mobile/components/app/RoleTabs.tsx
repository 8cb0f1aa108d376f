import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabBar, type Tab } from "@/components/ui";
import { useThreadState } from "@/lib/hooks/useMessages";
import { useOpenCaseCount } from "@/lib/hooks/useOpenCases";

/** The first tab is the role's initial route. */
function TabNavigator({ tabs, settingsName }: { tabs: Tab[]; settingsName: string }): ReactElement {
  const { t } = useTranslation();
  const allTabs: Tab[] = [
    ...tabs,
    { name: settingsName, label: t("settings.title"), icon: "settings-outline", activeIcon: "settings" },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={allTabs}
          activeName={state.routes[state.index].name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {allTabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function useMessagesTab(name: string): Tab {
  const { t } = useTranslation();
  const count = useThreadState((state) => state.unreadCount);
  const badge = { count, label: t("messages.unreadCount", { count }) };
  return { name, label: t("messages.title"), icon: "chatbubbles-outline", activeIcon: "chatbubbles", badge };
}

export function FilerTabs(): ReactElement {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: "index", label: t("home.tab"), icon: "home-outline", activeIcon: "home" },
    { name: "documents", label: t("documents.title"), icon: "folder-outline", activeIcon: "folder" },
    useMessagesTab("messages"),
    { name: "deadlines", label: t("deadlines.tab"), icon: "calendar-outline", activeIcon: "calendar" },
  ];
  return <TabNavigator tabs={tabs} settingsName="settings" />;
}

export function AdvisorTabs(): ReactElement {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: "queue", label: t("tabs.queue"), icon: "list-outline", activeIcon: "list" },
    useMessagesTab("client-messages"),
  ];
  return <TabNavigator tabs={tabs} settingsName="advisor-settings" />;
}

export function SupportTabs(): ReactElement {
  const { t } = useTranslation();
  const count = useThreadState((state) => state.inboxCounts?.open ?? 0);
  const badge = { count, label: t("inbox.openCount", { count }) };
  const caseCount = useOpenCaseCount();
  const caseBadge = { count: caseCount, label: t("openCases.count", { count: caseCount }) };
  const tabs: Tab[] = [
    { name: "inbox", label: t("inbox.title"), icon: "file-tray-outline", activeIcon: "file-tray", badge },
    { name: "open-cases", label: t("tabs.openCases"), icon: "flag-outline", activeIcon: "flag", badge: caseBadge },
  ];
  return <TabNavigator tabs={tabs} settingsName="support-settings" />;
}
