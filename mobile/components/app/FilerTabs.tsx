import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabBar, type Tab } from "@/components/ui";

export function FilerTabs(): ReactElement {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: "index", label: t("home.tab"), icon: "home-outline", activeIcon: "home" },
    { name: "documents", label: t("documents.title"), icon: "folder-outline", activeIcon: "folder" },
    { name: "settings", label: t("settings.title"), icon: "settings-outline", activeIcon: "settings" },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          activeName={state.routes[state.index].name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    />
  );
}
