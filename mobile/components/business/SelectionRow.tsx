import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow, Text, type IconName } from "@/components/ui";

interface SelectionRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** An option that is already selected. Pressing it leads to the other options. */
export function SelectionRow(props: SelectionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <List>
      <ListRow
        {...props}
        trailing={
          <Text variant="captionStrong" color="accentText">
            {t("business.change")}
          </Text>
        }
      />
    </List>
  );
}
