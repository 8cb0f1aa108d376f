// Filed returns and their notices. A notice cannot be older than the filing, so it is dated the server's today.
import type { Answers, Schemas, TaxReturn } from "@/lib/api/types";

import { payFee, waitForNextAction } from "./staff";
import { createSampleAnswers, type TestFiler } from "./testServer";

const NOTICE_DATE = "2027-01-10";
// Notified on Thursday 14 January. 14 February is a Sunday.
export const OBJECTION_DUE_DATE = "2027-02-15";

export async function fileReturn(filer: TestFiler, answers: Answers = createSampleAnswers(600_00)): Promise<TaxReturn> {
  const { id } = await filer.createReturn(answers);
  const { filingHash, prepayRequired } = (await filer.http.put(`/returns/${id}/plan`, { planId: "standard" })).data;
  if (prepayRequired) await payFee(filer, id);
  await filer.http.post(`/returns/${id}/submit`, { filingHash, hasConsent: true, hasSpouseConsent: true });
  await waitForNextAction(filer, id, ["awaitNotice"]);
  return filer.getReturn(id);
}

/** By default, the sample's work expenses are 1,000 lower, which raises its tax from 6,691 to 7,003. */
export async function saveNotice(
  filer: TestFiler,
  { id }: TaxReturn,
  fields: Partial<Schemas["AssessmentRequest"]> = {},
): Promise<void> {
  const notice = { assessedRefundCents: 288_00, noticeDate: NOTICE_DATE, figures: { workExpenses: 2_165_00 } };
  await filer.http.put(`/returns/${id}/assessment`, { ...notice, ...fields });
}
