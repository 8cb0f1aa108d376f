import type { ReactElement } from "react";

import { Column, FigureRow, Icon, List, RowFrame, Text } from "@/components/ui";
import type { Asset, Business, Schemas } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";

export function getDeduction({ deductibleCents, disposalCents }: Schemas["AssetYear"]): number {
  return deductibleCents + disposalCents;
}

interface AssetRowProps {
  asset: Asset;
  /** Absent until the server has calculated it. */
  values: Schemas["AssetYear"] | undefined;
  year: number;
  onPress?: () => void;
}

function AssetRow({ asset, values, year, onPress }: AssetRowProps): ReactElement {
  const { t, language } = useText();
  const costCents = asset.netCostCents + asset.unclaimedVatCents;
  const keptState = values?.closingValueCents ? "remaining" : "writtenOff";
  const state = asset.disposalDate ? "disposed" : values && keptState;
  return (
    <RowFrame onPress={onPress}>
      <FigureRow
        isFlexible
        align="center"
        figure={
          values && (
            <Column align="flex-end">
              <Text variant="strong" isTabular>
                {formatMoney(getDeduction(values), language)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t("business.assets.deducted", { year })}
              </Text>
            </Column>
          )
        }
      >
        <Text variant="strong">{asset.label}</Text>
        <Text variant="caption" color="textSecondary">
          {t("business.assets.bought", { ...asset, costCents })}
        </Text>
        {state && (
          <Text variant="caption" color="textSecondary">
            {t(`business.assets.states.${state}`, { ...asset, ...values })}
          </Text>
        )}
      </FigureRow>
      {onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </RowFrame>
  );
}

interface AssetListProps {
  business: Business;
  year: number;
  /** Without this, the rows cannot be pressed. */
  onOpen?: (assetId: string) => void;
}

export function AssetList({ business, year, onOpen }: AssetListProps): ReactElement {
  return (
    <List>
      {Object.entries(business.assets ?? {}).map(([assetId, asset]) => (
        <AssetRow
          key={assetId}
          asset={asset}
          values={business.statement?.assetYears?.[assetId]}
          year={year}
          onPress={onOpen && (() => onOpen(assetId))}
        />
      ))}
    </List>
  );
}
