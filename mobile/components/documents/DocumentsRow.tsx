import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";

export function DocumentsRow(_props: ReturnScreenProps): ReactElement | null {
  return null;
}
