import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { List, ValueRow } from "@/components/ui";
import type { Person } from "@/lib/api/types";
import { getFiledResultKind } from "@/lib/filing/descriptions";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { formatIban, formatTaxNumber } from "@/lib/input/identifiers";
import { getCorrectionPath, getReturnPath } from "@/lib/returns/routes";
import { isMarried } from "@/lib/returns/view";

/** The details that the filer confirms before sending. Each leads to its question. */
export function FilingDetails({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { estimate, visibleAnswers: answers } = view;
  const { address, bankAccount, household, spouse, taxOffice } = answers;
  const correctStep = (stepKey: string): void => router.push(getCorrectionPath(view.id, stepKey));
  const describePerson = (person: Person | null | undefined): string => `${person?.firstName} ${person?.lastName}`;
  const describeOrigin = (person: Person | null | undefined): string => t("submit.origin", { ...person });
  const city = [address?.postalCode ?? address?.foreignPostalCode, address?.city].join(" ");
  return (
    <List>
      {estimate && (
        <ValueRow
          label={t(`submit.result.${getFiledResultKind(estimate.resultCents)}`)}
          value={formatMoney(Math.abs(estimate.resultCents), language)}
          onPress={() => router.push(getReturnPath(view.id, "estimate"))}
        />
      )}
      <ValueRow
        label={t("submit.person")}
        value={describePerson(answers.taxpayer)}
        note={describeOrigin(answers.taxpayer)}
        onPress={() => correctStep("name")}
      />
      {isMarried(view) && (
        <ValueRow
          label={t("submit.spouse")}
          value={describePerson(spouse)}
          note={describeOrigin(spouse)}
          onPress={() => correctStep("spouse-name")}
        />
      )}
      {isMarried(view) && (
        <ValueRow
          label={t("pages.assessmentType.fields.assessmentType")}
          value={t(`submit.assessment.${household?.assessmentType}`)}
          onPress={() => correctStep("assessmentType")}
        />
      )}
      <ValueRow
        label={t("submit.address")}
        value={[`${address?.street} ${address?.houseNumber}`, city, address?.country].filter(Boolean).join("\n")}
        onPress={() => correctStep("address")}
      />
      <ValueRow
        label={t(taxOffice?.taxNumber ? "pages.taxNumber.fields.taxNumber" : "pages.officeNumber.fields.officeNumber")}
        value={
          taxOffice?.taxNumber
            ? formatTaxNumber(taxOffice.taxNumber, household?.federalState)
            : t("offices.number", { number: taxOffice?.officeNumber })
        }
        onPress={() => correctStep(taxOffice?.taxNumber ? "taxNumber" : "officeNumber")}
      />
      <ValueRow
        label={t("submit.iban")}
        value={bankAccount?.iban ? formatIban(bankAccount.iban) : t("submit.noAccount")}
        onPress={() => correctStep(bankAccount?.iban ? "iban" : "hasAccount")}
      />
    </List>
  );
}
