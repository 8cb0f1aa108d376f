import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN_STYLE, SPACING } from "@/lib/theme/tokens";

import { ListCell } from "./Card";
import { Row } from "./Layout";
import { Text } from "./Text";

export interface ListSection<Item> {
  key: string;
  /** Starts a group of sections. */
  groupTitle?: string;
  title: string;
  /** Rendered opposite the title. */
  detail?: string;
  /** Rendered above the rows. */
  description?: string;
  /** Rendered below the rows. */
  note?: string;
  data: Item[];
}

interface SectionedListProps<Item> {
  /** An empty section is left out. */
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Rendered below the last section. */
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** The body of a screen whose rows are too many to mount at once. */
export function SectionedList<Item extends { id: string }>(props: SectionedListProps<Item>): ReactElement {
  const paddingBottom = SPACING.lg + useSafeAreaInsets().bottom;
  return (
    <SectionList<Item, ListSection<Item>>
      sections={props.sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={props.footer && styles.footer}
      onEndReached={props.onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => <ListCell isFirst={index === 0}>{props.renderRow(item)}</ListCell>}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          {!!section.groupTitle && (
            <View style={styles.groupTitle}>
              <Text variant="figure" role="heading">
                {section.groupTitle}
              </Text>
            </View>
          )}
          {!!section.title && (
            <Row justify="space-between">
              <Text variant="label" color="textSecondary" role="heading" isFlexible>
                {section.title}
              </Text>
              <Text variant="caption" color="textSecondary" isTabular>
                {section.detail}
              </Text>
            </Row>
          )}
          {!!section.description && (
            <Text variant="caption" color="textSecondary">
              {section.description}
            </Text>
          )}
        </View>
      )}
      renderSectionFooter={({ section }) =>
        section.note ? (
          <View style={styles.note}>
            <Text variant="caption" color="textSecondary">
              {section.note}
            </Text>
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, ...CONTENT_COLUMN_STYLE, padding: SPACING.lg },
  sectionHeader: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  groupTitle: { paddingVertical: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
  note: { paddingTop: SPACING.sm },
});
