import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { useAction } from "@/lib/hooks/useAction";
import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Button } from "./Button";
import { ErrorCallout } from "./Callout";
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

/** The body of a tab whose rows come from the server page by page. It looks like a List. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const more = useAction(async () => props.loadMore?.());
  return (
    <FlatList
      data={props.items}
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={props.emptyState}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow]}>{props.renderRow(item)}</View>
      )}
      onEndReached={() => more.errorMessage ?? more.run()}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        props.loadMore ? (
          <Column gap="sm">
            <ErrorCallout message={more.errorMessage} />
            <Button variant="secondary" label={t("common.showMore")} isLoading={more.isRunning} onPress={more.run} />
          </Column>
        ) : (
          props.footer
        )
      }
    />
  );
}

const useStyles = createStyles((palette) => ({
  content: { flexGrow: 1, width: "100%", maxWidth: SIZES.maxContentWidth, alignSelf: "center", padding: SPACING.lg },
  header: { paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.lg },
  row: { backgroundColor: palette.surface, borderWidth: 1, borderTopWidth: 0, borderColor: palette.divider },
  firstRow: { borderTopWidth: 1 },
}));
