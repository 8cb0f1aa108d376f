import { downloadStatementPdf } from "@/lib/api/statements";

import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";

/** Downloads a business's statement and opens the share sheet. */
export function useStatementPdf(returnId: string, businessId: string, year: number): Action<[]> {
  const { client, services } = useEnvironment();
  return useAction(async () =>
    services.shareFile(`EUER-${year}.pdf`, await downloadStatementPdf(client, returnId, businessId), "application/pdf"),
  );
}
