import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, List, PageThumbnail, RowFrame, Text } from "@/components/ui";
import { getViewerPath } from "@/lib/documents/routes";
import { useThumbnailUri } from "@/lib/hooks/useDocuments";
import type { CachedDocument } from "@/lib/store/documentStore";

/** Opens the scanned statement, and leaves the room on the screen to its values. */
export function ViewerRow({ document }: { document: CachedDocument }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const thumbnailUri = useThumbnailUri(document);
  return (
    <List>
      <RowFrame isCompact onPress={() => router.push(getViewerPath(document))}>
        <PageThumbnail uri={thumbnailUri} />
        <Text variant="strong" isFlexible>
          {t("documents.check.viewStatement")}
        </Text>
        <Icon name="expand-outline" color="textSecondary" />
      </RowFrame>
    </List>
  );
}
