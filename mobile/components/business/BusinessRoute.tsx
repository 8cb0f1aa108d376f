import { Redirect, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { listBusinessEntries, type BusinessEntry } from "@/lib/business/businesses";
import { useReturnView } from "@/lib/hooks/useAccount";

export interface BusinessScreenProps extends ReturnScreenProps {
  entry: BusinessEntry;
}

/** Renders a screen for the business that the route's id and businessId name, also after filing. */
export function BusinessRoute({
  screen: BusinessScreen,
}: {
  screen: ComponentType<BusinessScreenProps>;
}): ReactElement {
  const { id, businessId } = useLocalSearchParams<{ id: string; businessId: string }>();
  const view = useReturnView(id);
  const entry = view && listBusinessEntries(view.visibleAnswers).find((other) => other.id === businessId);
  return view && entry ? <BusinessScreen view={view} entry={entry} /> : <Redirect href="/" />;
}
