// The seeded advisor and agent, who use the API directly. The only advisor gets every return on an advisor plan.
import { create } from "axios";

import type { AdvisorNote, Answers, Plan, Schemas, TaxReturn } from "@/lib/api/types";

import logins from "../test-logins.json";

import { createSampleAnswers, TestFiler, type TestServer } from "./testServer";

export const WAGE_TAX_PATH = "taxpayer.employments.item1.wageTaxCents";

const FIRST_NAME_PARTS = ["Hoffmann", "Şahin", "Weber", "Nowak", "Rossi", "Krüger", "Yılmaz", "Brandt", "Vogel"];
const SECOND_NAME_PARTS = ["Lenz", "Kaya", "Roth", "Petrović", "Busch", "Ahrens", "Marić", "Sommer", "Falk", "Otto"];
let lastNameCount = 0;

/** Returns a double name by which a test finds its return in the shared queue. A name repeats after 90 calls. */
export function createLastName(): string {
  lastNameCount += 1;
  return [FIRST_NAME_PARTS, SECOND_NAME_PARTS].map((parts) => parts[lastNameCount % parts.length]).join("-");
}

export function getStaffLogin(role: "advisor" | "agent"): (typeof logins)[number] {
  return logins.find((login) => login.role === role)!;
}

export async function signInStaff({ url }: TestServer, role: "advisor" | "agent"): Promise<TestFiler> {
  const { email, password } = getStaffLogin(role);
  return new TestFiler(
    url,
    (await create({ baseURL: url, proxy: false }).post("/auth/login", { email, password })).data,
  );
}

export class TestAdvisor {
  constructor(readonly user: TestFiler) {}

  static async signIn(server: TestServer): Promise<TestAdvisor> {
    return new TestAdvisor(await signInStaff(server, "advisor"));
  }

  async createNote({ id }: TaxReturn, note: Partial<Schemas["CreateNoteRequest"]>): Promise<AdvisorNote> {
    return (await this.user.http.post(`/advisor/returns/${id}/notes`, note)).data.taxReturn.advisorReview.notes.at(-1);
  }

  async approveReturn({ id, filingHash }: TaxReturn): Promise<void> {
    await this.user.http.post(`/advisor/returns/${id}/approval`, { filingHash });
  }

  async declineReturn({ id }: TaxReturn, reason: string): Promise<void> {
    await this.user.http.post(`/advisor/returns/${id}/decline`, { reason });
  }

  async fileReturn({ id, filingHash }: TaxReturn): Promise<void> {
    await this.user.http.post(`/advisor/returns/${id}/filing`, { filingHash });
  }
}

/** Selects premium or bizPremium, whichever the return can use, at its current fee. */
export async function selectPremiumPlan(filer: TestFiler, { id }: TaxReturn): Promise<TaxReturn> {
  const plans: Plan[] = (await filer.http.get(`/returns/${id}/plans`)).data;
  const plan = plans.find(({ hasAdvisor }) => hasAdvisor)!;
  const selection = { planId: plan.id, hasPowerOfAttorney: true, expectedFeeCents: plan.feeCents };
  return (await filer.http.put(`/returns/${id}/plan`, selection)).data;
}

/** The queue is shared between tests, so lastName is what a test finds its return by. */
export async function createPremiumReturn(
  filer: TestFiler,
  refundCents: number,
  lastName = "Mustermann",
  year = 2026,
): Promise<TaxReturn> {
  const answers = createSampleAnswers(refundCents);
  return selectPremiumPlan(
    filer,
    await filer.createReturn({ ...answers, taxpayer: { ...answers.taxpayer, lastName } }, year),
  );
}

/** Crypto income asks for prepayment and raises a quote. A taxable gain makes filing compulsory. */
export function addCrypto(answers: Answers, gainCents = 0): Answers {
  return {
    ...answers,
    incomeTypes: [...(answers.incomeTypes ?? []), "crypto"],
    taxpayer: { ...answers.taxpayer, crypto: { gainCents, lossCents: 0 } },
  };
}

export async function payFee(filer: TestFiler, id: string): Promise<void> {
  const method = {
    type: "card",
    holderName: "Erika Mustermann",
    number: "4242424242424242",
    expiryMonth: 12,
    expiryYear: 2099,
    securityCode: "123",
  };
  await filer.http.post(`/returns/${id}/payments`, {
    expectedAmountCents: (await filer.getReturn(id)).balanceCents,
    method,
  });
  await waitForNextAction(filer, id, ["submit", "none"]);
}

/** Payments, refunds and filings are carried out by a job. */
export async function waitForReturn(
  filer: TestFiler,
  id: string,
  predicate: (taxReturn: TaxReturn) => boolean,
): Promise<void> {
  while (!predicate(await filer.getReturn(id))) await new Promise((resolve) => setTimeout(resolve, 100));
}

export function waitForNextAction(filer: TestFiler, id: string, actions: TaxReturn["nextAction"][]): Promise<void> {
  return waitForReturn(filer, id, ({ nextAction }) => actions.includes(nextAction));
}

/** Takes a return on an advisor plan through approval, any prepayment and consent to `submitted`. */
export async function fileThroughAdvisor(filer: TestFiler, advisor: TestAdvisor, taxReturn: TaxReturn): Promise<void> {
  await advisor.approveReturn(taxReturn);
  if (taxReturn.prepayRequired) await payFee(filer, taxReturn.id);
  await filer.submitReturn(taxReturn);
  await advisor.fileReturn(taxReturn);
  await waitForNextAction(filer, taxReturn.id, ["awaitNotice"]);
}
