import { useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountDataFallback } from "@/components/app/AccountDataFallback";
import { UpdateNotice } from "@/components/app/UpdateNotice";
import { DeletionNotice } from "@/components/dataRights/DeletionNotice";
import { PlanNotice } from "@/components/returns/ReturnNotices";
import { Button, EmptyState, List, Logo, Screen, Section } from "@/components/ui";
import { useAccountState, useReturnViews } from "@/lib/hooks/useAccount";
import { useSchedules } from "@/lib/hooks/useDeadlines";
import { useSession } from "@/lib/hooks/useEnvironment";
import { isLocked, needsFiler } from "@/lib/returns/status";

import { DeadlineCard, VoluntaryDeadlineNote } from "./Deadlines";
import { HomeHero } from "./HomeHero";
import { ReturnRow } from "./ReturnRow";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const views = useReturnViews();
  const isLoaded = useAccountState((state) => state.deadlines !== null);
  const schedules = useSchedules(views);
  const { isNewAccount, clearNewAccount } = useSession((state) => state);

  useEffect(() => {
    if (!isNewAccount) return;
    clearNewAccount();
    router.push("/eligibility");
  }, [isNewAccount, clearNewAccount, router]);

  const startReturn = (): void => router.push("/eligibility");
  if (!isLoaded || views.length === 0) {
    return (
      <Screen title={<Logo />}>
        <DeletionNotice />
        {isLoaded ? (
          <EmptyState illustration="euro" title={t("home.emptyTitle")} text={t("home.emptyText")}>
            <Button label={t("home.startReturn")} onPress={startReturn} />
          </EmptyState>
        ) : (
          <AccountDataFallback />
        )}
      </Screen>
    );
  }

  const featuredView =
    views.find((view) => needsFiler(view.serverCopy)) ?? views.find((view) => !isLocked(view.serverCopy)) ?? views[0];
  const hasUnusedYear = schedules.some(({ view }) => !view);
  return (
    <Screen title={<Logo />} hero={<HomeHero view={featuredView} />}>
      <DeletionNotice />
      <UpdateNotice />
      <PlanNotice view={featuredView} />
      <DeadlineCard schedules={schedules} />
      <Section title={t("home.returns")}>
        <List>
          {views.map((view) => (
            <ReturnRow key={view.id} view={view} />
          ))}
        </List>
      </Section>
      {hasUnusedYear && <Button variant="secondary" icon="add" label={t("home.startReturn")} onPress={startReturn} />}
      <VoluntaryDeadlineNote schedules={schedules} />
    </Screen>
  );
}
