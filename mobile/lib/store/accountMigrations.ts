import type { TaxReturn } from "@/lib/api/types";

import type { AccountState } from "./accountStore";

// Version 1 had no advisor plans and no billing. The next refresh replaces these values.
const ADDED_RETURN_FIELDS: Partial<TaxReturn> = {
  advisorId: null,
  advisorReview: null,
  assessedRefundCents: null,
  fee: null,
  minAdvisorFeeCents: 99_00,
  planNotice: null,
};

function migrateFromVersion1(state: AccountState): AccountState {
  const entries = Object.entries(state.returnsById).map(([id, cached]) => {
    const payments = cached.serverCopy.payments.map((payment) => ({
      ...payment,
      refunds: [],
      retainedCents: payment.state === "paid" ? payment.amountCents : 0,
    }));
    return [id, { ...cached, serverCopy: { ...cached.serverCopy, ...ADDED_RETURN_FIELDS, payments } }];
  });
  return { ...state, returnsById: Object.fromEntries(entries) };
}

// The fields that version 2 lacks. The next refresh replaces these values.
const VERSION_3_RETURN_FIELDS: Partial<TaxReturn> = {
  filingProblems: [],
  filings: [],
  notices: [],
  objectionDueDate: null,
};

function migrateFromVersion2(state: AccountState): AccountState {
  const entries = Object.entries(state.returnsById).map(([id, cached]) => [
    id,
    { ...cached, serverCopy: { ...cached.serverCopy, ...VERSION_3_RETURN_FIELDS } },
  ]);
  return { ...state, returnsById: Object.fromEntries(entries) };
}

export function migrateAccountState(state: AccountState, version: number): AccountState {
  return migrateFromVersion2(version === 1 ? migrateFromVersion1(state) : state);
}
