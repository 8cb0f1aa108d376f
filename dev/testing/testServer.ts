// Starts the development server for the screen tests and the end-to-end tests, and prepares data through its API.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { create, type AxiosInstance } from "axios";

import type { Answers, Session, TaxReturn } from "@/lib/api/types";

import sampleAnswers from "../sample-answers.json";
import { getPython, SERVER_DIRECTORY } from "../scripts/python";

export const TEST_PASSWORD = "correct horse battery";

const SAMPLE_TAX_DUE_2026_CENTS = 6_691_00;

export interface Switches {
  isOffline?: boolean;
  responseDelayMs?: number;
  forcedStatusCode?: number;
  filingOutcome?: "accepted" | "rejected" | "incomeTaxRejected" | "unreachable" | "timeout";
  paymentOutcome?: "paid" | "failed" | "pending";
  isRefundRefused?: boolean;
}

let emailCount = 0;

/** Returns an address that this process has not used yet. */
export function createEmail(localPart = "erika.mustermann"): string {
  emailCount += 1;
  return `${localPart}${emailCount}@example.org`;
}

/** Returns the complete answers of a single employee, which give refundCents in 2026. */
export function createSampleAnswers(refundCents = 599_00): Answers {
  const answers: typeof sampleAnswers = JSON.parse(JSON.stringify(sampleAnswers));
  answers.taxpayer.employments.item1.wageTaxCents = SAMPLE_TAX_DUE_2026_CENTS + refundCents;
  return answers as Answers;
}

/** A filer who uses the API directly, like a second device. */
export class TestFiler {
  readonly http: AxiosInstance;

  constructor(
    baseURL: string,
    readonly session: Session,
  ) {
    this.http = create({ baseURL, proxy: false, headers: { Authorization: `Bearer ${session.token}` } });
  }

  /** Signs the same account in once more. */
  async addDevice(deviceName?: string): Promise<TestFiler> {
    const credentials = { email: this.session.user.email, password: TEST_PASSWORD, deviceName };
    return new TestFiler(this.http.getUri(), (await this.http.post("/auth/login", credentials)).data);
  }

  async listReturns(): Promise<TaxReturn[]> {
    return (await this.http.get("/returns")).data;
  }

  async getReturn(id: string): Promise<TaxReturn> {
    return (await this.http.get(`/returns/${id}`)).data;
  }

  async saveAnswers(id: string, answers: Answers): Promise<TaxReturn> {
    const { revision } = await this.getReturn(id);
    return (await this.http.put(`/returns/${id}/answers`, { revision, answers })).data;
  }

  async createReturn(answers?: Answers, year = 2026): Promise<TaxReturn> {
    const taxReturn: TaxReturn = (await this.http.post("/returns", { year, incomeTypes: ["employment"] })).data;
    return answers ? this.saveAnswers(taxReturn.id, answers) : taxReturn;
  }

  async createPlannedReturn(refundCents: number): Promise<TaxReturn> {
    const { id } = await this.createReturn(createSampleAnswers(refundCents));
    return (await this.http.put(`/returns/${id}/plan`, { planId: "standard" })).data;
  }

  async submitReturn({ id, filingHash }: TaxReturn): Promise<void> {
    await this.http.post(`/returns/${id}/submit`, { filingHash, hasConsent: true });
  }
}

export interface TestServer {
  url: string;
  /** Holds the mails of this server as .eml files. */
  mailDirectory: string;
  setSwitches: (switches: Switches) => Promise<void>;
  createFiler: (email?: string) => Promise<TestFiler>;
  stop: () => Promise<void>;
}

export async function startTestServer(database: "memory" | "temporary"): Promise<TestServer> {
  const python = getPython();
  const mailDirectory = await mkdtemp(join(tmpdir(), "erstatto-mail-"));
  const child = spawn(python.path, ["-m", "erstatto_dev.serve", "--for-tests", "--database", database], {
    cwd: SERVER_DIRECTORY,
    env: { ...python.env, PORT: "0", MAIL_DIRECTORY: mailDirectory },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const [output] = await Promise.race([once(child.stdout, "data"), exit]);
  const url = /http:\S+/.exec(String(output))?.[0];
  if (!url) throw new Error(`the test server exited with code=${output}`);

  const http = create({ baseURL: url, proxy: false });
  return {
    url,
    mailDirectory,
    async setSwitches(switches) {
      await http.put("/dev/switches", switches);
    },
    async createFiler(email = createEmail()) {
      return new TestFiler(url, (await http.post("/auth/signup", { email, password: TEST_PASSWORD })).data);
    },
    async stop() {
      child.kill("SIGTERM");
      await exit;
      await rm(mailDirectory, { recursive: true });
    },
  };
}
