import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow, Section } from "@/components/ui";
import type { CachedDocument } from "@/lib/store/documentStore";

interface ExistingDocumentsProps {
  documents: CachedDocument[];
  onSelect: (id: string) => void;
}

/** For SourceSheet: the documents that can be linked instead of a new file. */
export function ExistingDocuments({ documents, onSelect }: ExistingDocumentsProps): ReactElement | null {
  const { t } = useTranslation();
  if (documents.length === 0) return null;
  return (
    <Section title={t("documents.attach.existing")}>
      <List>
        {documents.map(({ id, name, type }) => (
          <ListRow
            key={id}
            icon="link-outline"
            title={name}
            description={t(`documents.types.${type}`)}
            onPress={() => onSelect(id)}
          />
        ))}
      </List>
    </Section>
  );
}
