import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountDataFallback } from "@/components/app/AccountDataFallback";
import {
  Button,
  ChoiceCard,
  EmptyState,
  HeaderPanel,
  Icon,
  Screen,
  ScreenFrame,
  Sheet,
  Text,
  Touchable,
} from "@/components/ui";
import { useAccountState, useReturnViews } from "@/lib/hooks/useAccount";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

import { DocumentList } from "./DocumentList";

interface YearMenuProps {
  views: ReturnView[];
  selectedView: ReturnView;
  onSelect: (id: string) => void;
}

function YearMenu({ views, selectedView, onSelect }: YearMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = views.length > 1;
  const chip = (
    <HeaderPanel isCompact>
      <Text variant="captionStrong" color="onHeader" isTabular>
        {selectedView.year}
      </Text>
      {hasChoice && <Icon name="chevron-down" size="small" color="onHeader" />}
    </HeaderPanel>
  );
  if (!hasChoice) return chip;

  return (
    <>
      <Touchable aria-label={t("documents.year.change", { year: selectedView.year })} onPress={() => setIsOpen(true)}>
        {chip}
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={t("documents.year.title")}
        text={t("documents.year.text")}
        onClose={() => setIsOpen(false)}
      >
        {views.map(({ id, year }) => (
          <ChoiceCard
            key={id}
            role="radio"
            label={t("returns.title", { year })}
            isSelected={id === selectedView.id}
            onPress={() => {
              onSelect(id);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

export function DocumentsTab(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const views = useReturnViews();
  const isLoaded = useAccountState((state) => state.deadlines !== null);
  const [selectedId, setSelectedId] = useState<string>();

  if (views.length === 0) {
    return (
      <Screen title={t("documents.title")}>
        {isLoaded ? (
          <EmptyState illustration="euro" title={t("documents.noReturn.title")} text={t("documents.noReturn.text")}>
            <Button label={t("home.startReturn")} onPress={() => router.push("/eligibility")} />
          </EmptyState>
        ) : (
          <AccountDataFallback />
        )}
      </Screen>
    );
  }

  const view = views.find(({ id }) => id === selectedId) ?? views.find((v) => !isLocked(v.serverCopy)) ?? views[0];
  return (
    <ScreenFrame
      title={t("documents.title")}
      trailing={<YearMenu views={views} selectedView={view} onSelect={setSelectedId} />}
    >
      <DocumentList key={view.id} view={view} />
    </ScreenFrame>
  );
}
