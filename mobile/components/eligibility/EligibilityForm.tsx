import { useLocalSearchParams, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UpdateNotice } from "@/components/app/UpdateNotice";
import { INCOME_TYPE_ICONS } from "@/components/interview/optionIcons";
import { BlockMessage } from "@/components/returns/BlockMessage";
import { ExportButton } from "@/components/returns/ExportButton";
import { OnlineButton } from "@/components/returns/OnlineButton";
import {
  Button,
  ChoiceTile,
  EmptyState,
  Grid,
  Heading,
  ScreenBody,
  Section,
  SegmentedControl,
  type IconName,
} from "@/components/ui";
import { createTaxReturn } from "@/lib/api/taxReturns";
import { useReturnViews } from "@/lib/hooks/useAccount";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { getReturnPath } from "@/lib/returns/routes";

import { LESS_COMMON_ICONS, createReturnRequest, listBlockingSituations, toggleSituation } from "./situations";

export function EligibilityForm({ years }: { years: number[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const views = useReturnViews();
  const unusedYears = years.filter((candidate) => !views.some((view) => view.year === candidate));
  const params = useLocalSearchParams<{ year?: string }>();
  const requestedYear = years.find((candidate) => String(candidate) === params.year);
  const [year, setYear] = useState(requestedYear ?? Math.max(...(unusedYears.length > 0 ? unusedYears : years)));
  const [situations, setSituations] = useState<string[]>([]);
  const blockReasons = listBlockingSituations(situations);
  const creation = useReturnAction(
    (client) => createTaxReturn(client, createReturnRequest(year, situations)),
    ({ id }) => router.replace(getReturnPath(id, "interview")),
  );

  const yearControl = (
    <SegmentedControl
      label={t("eligibility.year")}
      options={years.map((value) => ({ value, label: String(value) }))}
      value={year}
      onChange={setYear}
    />
  );

  const existingView = views.find((view) => view.year === year);
  if (existingView && !creation.isRunning) {
    return (
      <ScreenBody
        footer={
          <Button
            label={t("eligibility.open", { year })}
            onPress={() => router.replace(getReturnPath(existingView.id, "overview"))}
          />
        }
      >
        {yearControl}
        <EmptyState
          illustration="check"
          title={t("eligibility.existsTitle", { year })}
          text={t("eligibility.existsText")}
        />
      </ScreenBody>
    );
  }

  function renderTiles(iconsBySituation: Record<string, IconName>): ReactElement {
    return (
      <Grid>
        {Object.entries(iconsBySituation).map(([situation, icon]) => (
          <ChoiceTile
            key={situation}
            icon={icon}
            label={t(`situations.${situation}`)}
            description={t([
              `pages.incomeTypes.options.${situation}.description`,
              `eligibility.descriptions.${situation}`,
            ])}
            isSelected={situations.includes(situation)}
            onPress={() => setSituations(toggleSituation(situations, situation))}
          />
        ))}
      </Grid>
    );
  }

  const question = t("pages.incomeTypes.title", { year });
  const selectedLabels = situations.map((situation) => t(`situations.${situation}`)).join(", ");
  const footer =
    blockReasons.length > 0 ? (
      <>
        <BlockMessage reasons={blockReasons} />
        <ExportButton year={year} lines={[question, selectedLabels]} />
      </>
    ) : (
      <OnlineButton
        label={t("eligibility.start", { year })}
        action={creation}
        isDisabled={situations.length === 0}
        onPress={creation.run}
      />
    );

  return (
    <ScreenBody footer={footer}>
      {yearControl}
      <UpdateNotice />
      <Heading title={question} text={t("common.tickAll")} />
      {renderTiles(INCOME_TYPE_ICONS)}
      <Section title={t("eligibility.lessCommon")}>{renderTiles(LESS_COMMON_ICONS)}</Section>
    </ScreenBody>
  );
}
