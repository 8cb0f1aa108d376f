import { Redirect, useRouter } from "expo-router";
import { useCallback, type ComponentType, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { ScreenBody, ScreenFrame } from "@/components/ui";
import { fetchPlans } from "@/lib/api/plans";
import type { Plan } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { getReturnPath } from "@/lib/returns/routes";

export interface PlanScreenProps extends ReturnScreenProps {
  /** An advisor plan is always among them. */
  plans: Plan[];
}

interface PlansFrameProps extends ReturnScreenProps {
  title: string;
  body: ComponentType<PlanScreenProps>;
}

/** Loads the return's plans, again whenever the return changes, and hands them to body. */
export function PlansFrame({ view, title, body: Body }: PlansFrameProps): ReactElement {
  const router = useRouter();
  const { client } = useEnvironment();
  const { result, errorCode, retry } = useRequest(
    useCallback(() => fetchPlans(client, view.id), [client, view.id]),
    view.serverCopy.updatedAt,
  );
  if (view.status === "draft") return <Redirect href={getReturnPath(view.id, "review")} />;
  return (
    <ScreenFrame title={title} onBack={router.back}>
      {result ? (
        <Body view={view} plans={result} />
      ) : (
        <ScreenBody>
          <RequestFallback errorCode={errorCode} onRetry={retry} rowCount={2} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
