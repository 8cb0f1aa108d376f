import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UpdateNotice } from "@/components/app/UpdateNotice";
import { BlockMessage, ExportButton } from "@/components/returns/BlockMessage";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { Button, ChoiceTile, EmptyState, Grid, Heading, ScreenBody, SegmentedControl } from "@/components/ui";
import { createTaxReturn } from "@/lib/api/taxReturns";
import type { IncomeType } from "@/lib/api/types";
import { useReturnViews } from "@/lib/hooks/useAccount";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { listUnsupportedIncomeTypes } from "@/lib/interview/completeness";
import { toggleOption } from "@/lib/interview/options";
import { getReturnPath } from "@/lib/returns/routes";

import { SITUATION_ICONS, SITUATIONS, type Situation } from "./situations";

export function EligibilityForm({ years }: { years: number[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const views = useReturnViews();
  const unusedYears = years.filter((candidate) => !views.some((view) => view.year === candidate));
  const [year, setYear] = useState(Math.max(...(unusedYears.length > 0 ? unusedYears : years)));
  const [situations, setSituations] = useState<Situation[]>([]);
  const blockReasons = listUnsupportedIncomeTypes(situations);
  const creation = useReturnAction(
    (client) => createTaxReturn(client, { year, incomeTypes: situations as IncomeType[] }),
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

  const question = t("eligibility.title", { year });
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
      <Grid>
        {SITUATIONS.map((situation) => (
          <ChoiceTile
            key={situation}
            label={t(`situations.${situation}`)}
            icon={SITUATION_ICONS[situation]}
            isSelected={situations.includes(situation)}
            onPress={() => setSituations(toggleOption(situations, situation))}
          />
        ))}
      </Grid>
    </ScreenBody>
  );
}
