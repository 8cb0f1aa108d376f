// Returns that cannot move on without an agent.
import type { Schemas, TaxReturn } from "@/lib/api/types";
import { setAnswer } from "@/lib/interview/paths";

import { FREELANCER } from "./households";
import { payFee, waitForNextAction, waitForReturn } from "./staff";
import type { TestFiler, TestServer } from "./testServer";

/** The statement is accepted and the income tax return rejected. */
export async function createPartlyRejectedReturn(server: TestServer, filer: TestFiler): Promise<TaxReturn> {
  const { id } = await filer.createReturn(FREELANCER);
  await filer.http.put(`/returns/${id}/plan`, { planId: "bizStandard" });
  await payFee(filer, id);
  await server.setSwitches({ filingOutcome: "incomeTaxRejected" });
  await filer.submitReturn(await filer.getReturn(id));
  await waitForNextAction(filer, id, ["fixRejection"]);
  await server.setSwitches({});
  return filer.getReturn(id);
}

/** The filer of a partly rejected return has changed the revenue of its accepted statement. */
export async function createBlockedCorrection(server: TestServer, filer: TestFiler): Promise<TaxReturn> {
  const { id } = await createPartlyRejectedReturn(server, filer);
  await filer.saveAnswers(id, setAnswer(FREELANCER, "taxpayer.businesses.item1.revenueCents", 12_500_00));
  return (await filer.http.post(`/returns/${id}/review`)).data;
}

/** Resolves once the refund is among the agent's open cases. */
export async function createRefusedRefund(server: TestServer, filer: TestFiler, agent: TestFiler): Promise<TaxReturn> {
  const { id } = await filer.createPlannedReturn(400_00);
  await payFee(filer, id);
  await server.setSwitches({ isRefundRefused: true });
  const [payment] = (await filer.getReturn(id)).payments;
  const request: Schemas["RefundRequest"] = {
    paymentId: payment.id,
    amountCents: payment.retainedCents,
    expectedRetainedCents: payment.retainedCents,
    reason: "Asked for in the thread",
  };
  await agent.http.post(`/support/returns/${id}/refunds`, request);
  await waitForReturn(filer, id, ({ payments }) => payments[0].refunds[0].state === "refused");
  return filer.getReturn(id);
}
