import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, TextButton } from "@/components/ui";
import { listBusinessEntries } from "@/lib/business/businesses";
import { getBusinessName } from "@/lib/business/descriptions";
import { useAccount } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { findStepByPath } from "@/lib/interview/navigation";
import { getAnswer } from "@/lib/interview/paths";
import { getPersonName } from "@/lib/returns/descriptions";
import { getCorrectionPath } from "@/lib/returns/routes";
import { createReturnView } from "@/lib/returns/view";

/** A business, and a spouse who is assessed individually, can have a tax number of their own. Few do, so no page asks. */
export function OwnNumberOffer({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const { store, sync } = useAccount();
  const isIndividual = view.visibleAnswers.household?.assessmentType === "individual";
  const subjects = [
    ...(isIndividual ? [{ path: "taxOffice.hasSpouseTaxNumber", name: getPersonName("spouse", view, t) }] : []),
    ...listBusinessEntries(view.visibleAnswers).map(({ path, business }) => ({
      path: `${path}.hasTaxNumber`,
      name: getBusinessName(business, t),
    })),
  ].filter(({ path }) => getAnswer(view.answers, path) === undefined);
  if (subjects.length === 0) return null;

  /** The page exists only once it has an answer. */
  function openQuestion(path: string): void {
    sync.saveEdits(view.id, [{ type: "set", path, value: false }]);
    const step = findStepByPath(createReturnView(store.getState().returnsById[view.id]).steps, path);
    if (step) router.push(getCorrectionPath(view.id, step.key));
  }

  return (
    <Callout tone="info" icon="information-circle-outline" text={t("review.sharedNumber")}>
      {subjects.map(({ path, name }) => (
        <TextButton key={path} isSmall label={t("review.ownNumber", { name })} onPress={() => openQuestion(path)} />
      ))}
    </Callout>
  );
}
