import type { ReactElement } from "react";

import { Button, ChoiceCard, Column, Footnote, List, ListRow, Row } from "@/components/ui";
import { MAX_ITEM_COUNT } from "@/lib/generated/limits";
import { useAccount } from "@/lib/hooks/useAccount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import { groupItemSteps, isStepOpen } from "@/lib/interview/navigation";
import { getAnswer } from "@/lib/interview/paths";
import { createStepKey } from "@/lib/interview/steps";
import type { Collection } from "@/lib/interview/types";
import { getItemName, getPageText } from "@/lib/returns/descriptions";

import { QuestionHint } from "./QuestionHint";
import { QuestionLayout, type PageProps } from "./QuestionLayout";
import { RemoveItemButton } from "./RemoveItemButton";

/** Asks whether there is an item at all, and once there is one, lists the items. */
export function CollectionPage({ collection, ...props }: PageProps & { collection: Collection }): ReactElement {
  const { t } = useText();
  const { services } = useEnvironment();
  const { sync } = useAccount();
  const { view, navigation } = props;
  const { itemIds } = navigation.step;
  const stepsByItemId = groupItemSteps(view.steps, collection);
  const textKey = `pages.${collection.id}`;
  const hint = <QuestionHint step={navigation.step} answers={view.answers} year={view.year} />;

  function addItem(): void {
    const itemId = services.createId();
    // Required items that are not stored yet would otherwise be replaced by the new one.
    sync.saveEdits(
      view.id,
      [...itemIds, itemId]
        .filter((id) => !getAnswer(view.answers, `${collection.path}.${id}`))
        .map((id) => ({ type: "addItem", path: `${collection.path}.${id}` })),
    );
    navigation.openStep(createStepKey(collection.pages[0], itemId));
  }

  function confirmNoItems(): void {
    sync.saveEdits(view.id, [{ type: "addCollection", path: collection.path }]);
    navigation.goForward();
  }

  function renderItem(itemId: string): ReactElement {
    const name = getItemName(collection, itemId, view, t);
    const itemSteps = stepsByItemId.get(itemId) ?? [];
    const openStep = itemSteps.find((step) => isStepOpen(step, view.answers));
    const item = getAnswer(view.answers, `${collection.path}.${itemId}`) as Record<string, unknown> | undefined;
    return (
      <Row key={itemId} gap="none">
        <Column isFlexible>
          <ListRow
            title={name}
            description={
              openStep
                ? t("interview.incomplete")
                : t(`${textKey}.itemDescription`, { ...item, count: Number(item?.dayCount ?? 0) })
            }
            descriptionColor={openStep && "error"}
            onPress={() => navigation.openStep((openStep ?? itemSteps[0]).key)}
          />
        </Column>
        <RemoveItemButton collectionId={collection.id} name={name} onConfirm={() => navigation.removeItem(itemId)} />
      </Row>
    );
  }

  if (itemIds.length === 0) {
    const isAnswered = getAnswer(view.answers, collection.path) !== undefined;
    return (
      <QuestionLayout {...props}>
        <Column gap="sm">
          <ChoiceCard role="radio" label={t("common.yes")} isSelected={false} onPress={addItem} />
          <ChoiceCard role="radio" label={t("common.no")} isSelected={isAnswered} onPress={confirmNoItems} />
        </Column>
        {hint}
      </QuestionLayout>
    );
  }

  return (
    <QuestionLayout
      {...props}
      title={getPageText(navigation.step, "listTitle", view, t)}
      footer={<Button label={t("common.continue")} onPress={navigation.goForward} />}
    >
      <List>{itemIds.map(renderItem)}</List>
      {itemIds.length < MAX_ITEM_COUNT ? (
        <Button variant="secondary" icon="add" label={t(`${textKey}.add`)} onPress={addItem} />
      ) : (
        <Footnote text={t("interview.itemLimit", { maxCount: MAX_ITEM_COUNT })} />
      )}
      {hint}
    </QuestionLayout>
  );
}
