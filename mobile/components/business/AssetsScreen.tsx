import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Button, EmptyState, Footnote, Heading, Screen } from "@/components/ui";
import { getBusinessName } from "@/lib/business/descriptions";
import { getAssetPath, NEW_ASSET_ID } from "@/lib/business/routes";
import { MAX_ITEM_COUNT } from "@/lib/generated/limits";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";

import { AssetList } from "./AssetList";
import type { BusinessScreenProps } from "./BusinessRoute";
import { CarriedAssetsOffer } from "./CarriedAssetsOffer";
import { StaleStatementsNotice } from "./StaleStatementsNotice";

export function AssetsScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { business } = entry;
  const isFiled = isLocked(view.serverCopy);
  const assetCount = Object.keys(business.assets ?? {}).length;
  const openAsset = (assetId: string): void => router.push(getAssetPath(view.id, entry.id, assetId));
  const footer =
    assetCount < MAX_ITEM_COUNT ? (
      <Button icon="add" label={t("business.assets.add")} onPress={() => openAsset(NEW_ASSET_ID)} />
    ) : (
      <Footnote text={t("interview.itemLimit", { maxCount: MAX_ITEM_COUNT })} />
    );

  return (
    <Screen title={t("business.assets.name")} onBack={router.back} footer={!isFiled && footer}>
      {assetCount > 0 && <Heading title={getBusinessName(business, t)} text={t("business.assets.intro")} />}
      <CarriedAssetsOffer view={view} entry={entry} />
      {assetCount > 0 ? (
        <>
          <StaleStatementsNotice view={view} />
          <AssetList business={business} year={view.year} onOpen={isFiled ? undefined : openAsset} />
        </>
      ) : (
        <EmptyState
          illustration="euro"
          title={t("business.assets.emptyTitle")}
          text={t(isFiled ? "business.assets.filedEmptyText" : "business.assets.emptyText")}
        />
      )}
    </Screen>
  );
}
