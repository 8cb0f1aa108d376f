import { useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountDataFallback } from "@/components/app/AccountDataFallback";
import { UpdateNotice } from "@/components/app/UpdateNotice";
import { DeletionNotice } from "@/components/dataRights/DeletionNotice";
import { Button, EmptyState, List, Logo, Screen, Section } from "@/components/ui";
import { useAccountState, useReturnViews } from "@/lib/hooks/useAccount";
import { useSession } from "@/lib/hooks/useEnvironment";
import { isLocked, needsFiler } from "@/lib/returns/status";

import { DeadlineCard, VoluntaryDeadlineNote } from "./Deadlines";
import { HomeHero } from "./HomeHero";
import { ReturnRow } from "./ReturnRow";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const views = useReturnViews();
  const deadlines = useAccountState((state) => state.deadlines);
  const { isNewAccount, clearNewAccount } = useSession((state) => state);

  useEffect(() => {
    if (!isNewAccount) return;
    clearNewAccount();
    router.push("/eligibility");
  }, [isNewAccount, clearNewAccount, router]);

  const startReturn = (): void => router.push("/eligibility");
  if (!deadlines || views.length === 0) {
    return (
      <Screen title={<Logo />}>
        <DeletionNotice />
        {deadlines ? (
          <EmptyState illustration="euro" title={t("home.emptyTitle")} text={t("home.emptyText")}>
            <Button label={t("home.startReturn")} onPress={startReturn} />
          </EmptyState>
        ) : (
          <AccountDataFallback />
        )}
      </Screen>
    );
  }

  const taxReturns = views.map((view) => view.serverCopy);
  const featuredView =
    views.find((view) => needsFiler(view.serverCopy)) ?? views.find((view) => !isLocked(view.serverCopy)) ?? views[0];
  const hasUnusedYear = deadlines.some(({ year }) => !views.some((view) => view.year === year));
  return (
    <Screen title={<Logo />} hero={<HomeHero view={featuredView} />}>
      <DeletionNotice />
      <UpdateNotice />
      <DeadlineCard deadlines={deadlines} taxReturns={taxReturns} />
      <Section title={t("home.returns")}>
        <List>
          {views.map((view) => (
            <ReturnRow key={view.id} view={view} />
          ))}
        </List>
      </Section>
      {hasUnusedYear && <Button variant="secondary" icon="add" label={t("home.startReturn")} onPress={startReturn} />}
      <VoluntaryDeadlineNote deadlines={deadlines} taxReturns={taxReturns} />
    </Screen>
  );
}
