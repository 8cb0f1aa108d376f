import type { ReactElement } from "react";

import { Button, ErrorCallout } from "@/components/ui";
import type { Action } from "@/lib/hooks/useAction";

interface ShareButtonProps {
  label: string;
  /** Opens the share sheet. */
  action: Action<[]>;
  variant?: "primary" | "secondary";
}

export function ShareButton({ label, action, variant = "secondary" }: ShareButtonProps): ReactElement {
  return (
    <>
      <ErrorCallout message={action.errorMessage} />
      <Button variant={variant} icon="share-outline" label={label} isLoading={action.isRunning} onPress={action.run} />
    </>
  );
}
