import type { ReactElement } from "react";

import { Icon, Tile, type IconName } from "./Icon";
import { Text } from "./Text";

function extractInitials(name: string): string {
  const words = name.split("@")[0].match(/\p{L}[\p{L}-]*/gu) ?? [];
  const letters = words.map((word) => [...word][0].toUpperCase());
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters.join("");
}

/** The initials of a name or an email address, or icon if there are none. */
export function Avatar({ name, icon }: { name: string | null; icon: IconName }): ReactElement {
  const initials = extractInitials(name ?? "");
  return (
    <Tile color="headerRaised">
      {initials ? (
        <Text variant="strong" color="onHeader" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name={icon} color="accent" />
      )}
    </Tile>
  );
}
