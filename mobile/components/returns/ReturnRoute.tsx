import { Redirect, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import { useReturnView } from "@/lib/hooks/useAccount";
import { getReturnPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

import { MissingReturn } from "./MissingReturn";

export interface ReturnScreenProps {
  view: ReturnView;
}

interface ReturnRouteProps {
  screen: ComponentType<ReturnScreenProps>;
  /** Without this, a filed return shows its status instead. */
  allowsLocked?: boolean;
}

/** Renders a screen for the return that the route's id names. */
export function ReturnRoute({ screen: ReturnScreen, allowsLocked }: ReturnRouteProps): ReactElement {
  const view = useReturnView(useLocalSearchParams<{ id: string }>().id);
  if (!view) return <MissingReturn />;
  if (!allowsLocked && isLocked(view.serverCopy)) return <Redirect href={getReturnPath(view.id, "status")} />;
  return <ReturnScreen view={view} />;
}
