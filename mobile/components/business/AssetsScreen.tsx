import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Button, EmptyState, Footnote, HeroHeading, Screen } from "@/components/ui";
import type { Business } from "@/lib/api/types";
import { hasUnregisteredPurchase } from "@/lib/business/assets";
import { getBusinessName } from "@/lib/business/descriptions";
import { getAssetPath, NEW_ASSET_ID } from "@/lib/business/routes";
import { MAX_ITEM_COUNT } from "@/lib/generated/limits";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";
import { sumBy } from "@/lib/tax/money";

import { AssetList, getDeduction } from "./AssetList";
import type { BusinessScreenProps } from "./BusinessRoute";
import { CarriedAssetsOffer } from "./CarriedAssetsOffer";
import { StaleStatementsNotice } from "./StaleStatementsNotice";
import { UnregisteredPurchases } from "./UnregisteredPurchases";

function AssetsHero({ business, year }: { business: Business; year: number }): ReactElement {
  const { t, language } = useText();
  const deductionCents = sumBy(Object.values(business.statement?.assetYears ?? {}), getDeduction);
  return (
    <HeroHeading
      isFigure
      label={t("business.assets.heroLabel", { name: getBusinessName(business, t), year })}
      title={formatMoney(deductionCents, language)}
    />
  );
}

export function AssetsScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { business } = entry;
  const isFiled = isLocked(view.serverCopy);
  const assetCount = Object.keys(business.assets ?? {}).length;
  const canAdd = !isFiled && assetCount < MAX_ITEM_COUNT;
  const hasPurchases = canAdd && hasUnregisteredPurchase(business);
  const openAsset = (assetId: string): void => router.push(getAssetPath(view.id, entry.id, assetId));
  const footer = canAdd ? (
    <Button
      variant={hasPurchases ? "secondary" : "primary"}
      icon="add"
      label={t("business.assets.add")}
      onPress={() => openAsset(NEW_ASSET_ID)}
    />
  ) : (
    <Footnote text={t("interview.itemLimit", { maxCount: MAX_ITEM_COUNT })} />
  );

  return (
    <Screen
      title={t("business.assets.name")}
      onBack={router.back}
      hero={assetCount > 0 && business.statement && <AssetsHero business={business} year={view.year} />}
      footer={!isFiled && footer}
    >
      <CarriedAssetsOffer view={view} entry={entry} />
      {hasPurchases && <UnregisteredPurchases view={view} entry={entry} />}
      {assetCount > 0 ? (
        <>
          <StaleStatementsNotice view={view} />
          <AssetList business={business} year={view.year} onOpen={isFiled ? undefined : openAsset} />
          <Footnote text={t("business.assets.intro")} />
        </>
      ) : (
        <EmptyState
          illustration={hasPurchases ? undefined : "euro"}
          title={t("business.assets.emptyTitle")}
          text={t(isFiled ? "business.assets.filedEmptyText" : "business.assets.emptyText")}
        />
      )}
    </Screen>
  );
}
