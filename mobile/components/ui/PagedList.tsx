import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { useAction } from "@/lib/hooks/useAction";
import { CONTENT_COLUMN_STYLE, SPACING } from "@/lib/theme/tokens";

import { Button } from "./Button";
import { ErrorCallout } from "./Callout";
import { ListCell } from "./Card";
import { Column } from "./Layout";

interface PagedListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  /** Missing on the last page. */
  loadMore?: () => Promise<void>;
}

/** The body of a tab whose rows come from the server page by page. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const nextPage = useAction(async () => props.loadMore?.());
  return (
    <FlatList
      data={props.items}
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={props.emptyState}
      renderItem={({ item, index }) => <ListCell isFirst={index === 0}>{props.renderRow(item)}</ListCell>}
      // After a failure, only the button retries.
      onEndReached={nextPage.errorMessage ? undefined : () => nextPage.run()}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        props.loadMore ? (
          <Column gap="sm">
            <ErrorCallout message={nextPage.errorMessage} />
            <Button
              variant="secondary"
              label={t("common.showMore")}
              isLoading={nextPage.isRunning}
              onPress={nextPage.run}
            />
          </Column>
        ) : (
          props.footer
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, ...CONTENT_COLUMN_STYLE, padding: SPACING.lg },
  header: { paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.lg },
});
