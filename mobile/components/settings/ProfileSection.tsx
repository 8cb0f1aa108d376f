import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { List, ListRow, Section, type IconName } from "@/components/ui";
import type { ProfileGroup } from "@/lib/account/profile";
import { useProfile } from "@/lib/hooks/useProfile";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { formatIban, formatTaxId } from "@/lib/input/identifiers";

export function ProfileSection(): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { firstName, lastName, birthDate, taxId, iban } = useProfile();
  const name = [firstName, lastName].filter(Boolean).join(" ");
  const person = [name, birthDate && formatDate(birthDate, language, "shortDate")].filter(Boolean).join("\n");
  const rows: { group: ProfileGroup; icon: IconName; value?: string | null }[] = [
    { group: "name", icon: "person-outline", value: person },
    { group: "taxId", icon: "id-card-outline", value: taxId && formatTaxId(taxId) },
    { group: "iban", icon: "card-outline", value: iban && formatIban(iban) },
  ];
  return (
    <Section title={t("profile.header")}>
      <List>
        {rows.map(({ group, icon, value }) => (
          <ListRow
            key={group}
            icon={icon}
            title={t(`profile.groups.${group}.label`)}
            description={value || t("profile.empty")}
            descriptionColor={value ? undefined : "accentText"}
            onPress={() => router.push(`/profile/${group}`)}
          />
        ))}
      </List>
    </Section>
  );
}
