import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { Column, ErrorCallout, Icon, Row, Text, TextButton } from "@/components/ui";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import type { GroupSorting } from "@/lib/hooks/useGroupSorting";

export interface SortPageProps extends BusinessScreenProps {
  sorter: GroupSorting;
}

/** Confirms the last sorting and offers to take it back. showsError is for a footer without an OnlineButton. */
export function UndoRow({ sorter, showsError }: { sorter: GroupSorting; showsError?: boolean }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(sorter.lastDescription);
  return (
    <>
      {showsError && <ErrorCallout message={sorter.action.errorMessage} />}
      {!!sorter.lastDescription && (
        <Row gap="sm">
          <Icon name="checkmark-circle" color="success" />
          <Text variant="caption" isFlexible>
            {sorter.lastDescription}
          </Text>
          <Column>
            <TextButton isSmall label={t("transactions.sort.undo")} onPress={sorter.undoLast} />
          </Column>
        </Row>
      )}
    </>
  );
}
