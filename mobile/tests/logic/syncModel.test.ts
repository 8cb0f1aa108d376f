// Random histories of two phones, beside a model in which each edit reaches the server once, in its phone's order.
import * as fc from "fast-check";

import type { Answers } from "@/lib/api/types";
import type { Edit } from "@/lib/interview/edits";

import type { TestFiler } from "../../../dev/testing/testServer";
import { Phone } from "../support/phone";
import { setUpServer } from "../support/server";

const server = setUpServer();
const DAY_PATH = "taxpayer.homeOfficeDayCount";
const ITEMS_PATH = "taxpayer.commutes";

const EVENTS = ["save", "saveOffline", "loseResponse", "killAfterSave", "killBeforeWrite", "expireToken"] as const;
const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  event: fc.constantFrom(...EVENTS, "saveOffline", "loseResponse"),
  change: fc.constantFrom("setAnswer", "setAnswer", "addItem", "editItem", "removeItem"),
  itemIndex: fc.nat(2),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

class Model {
  readonly taxpayer = { homeOfficeDayCount: 0, commutes: {} as Record<string, { dayCount?: number }> };
  readonly queues: Edit[][] = [[], []];
  readonly rejectedPaths = [new Set<string>(), new Set<string>()];

  sync(phoneIndex: number) {
    const { commutes } = this.taxpayer;
    for (const edit of this.queues[phoneIndex].splice(0)) {
      const itemId = edit.path.split(".")[2];
      if (edit.type === "addItem") commutes[itemId] = {};
      else if (edit.type !== "set") delete commutes[itemId];
      else if (edit.path === DAY_PATH) this.taxpayer.homeOfficeDayCount = edit.value as number;
      else if (itemId in commutes) commutes[itemId].dayCount = edit.value as number;
      else this.rejectedPaths[phoneIndex].add(edit.path);
    }
  }
}

/** A user can only change an item that the phone shows. value is unique, so that a repeated edit is detected. */
function createEdit({ change, itemIndex }: Step, answers: Answers, value: number): Edit {
  const itemIds = Object.keys(answers.taxpayer?.commutes ?? {});
  if (change === "setAnswer") return { type: "set", path: DAY_PATH, value };
  if (change === "addItem" || itemIds.length === 0) return { type: "addItem", path: `${ITEMS_PATH}.item${value}` };
  const path = `${ITEMS_PATH}.${itemIds[itemIndex % itemIds.length]}`;
  return change === "removeItem" ? { type: "removeItem", path } : { type: "set", path: `${path}.dayCount`, value };
}

let filer: TestFiler;
let returnId: string;
/** The phones' sessions, which outlast a run because signing in is slow. */
let logins: TestFiler[];

beforeAll(async () => {
  filer = await server.createFiler();
  returnId = (await filer.createReturn()).id;
  logins = [await filer.addDevice(), await filer.addDevice()];
});
// The steps alone decide when a phone syncs, so no retry timer may fire.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "setImmediate", "performance"] }));
afterEach(() => jest.useRealTimers());

async function runStep(step: Step, phone: Phone, model: Model, value: number) {
  const { event, phoneIndex } = step;
  if (event === "killBeforeWrite") {
    phone.network = "online";
    await phone.restart();
    // Resolves once the earlier writes are persisted.
    await phone.account.store.setState({});
    phone.dropsWrites = true;
  }
  if (event === "expireToken") await logins[phoneIndex].http.post("/auth/logout");
  if (event === "save") phone.network = "online";
  if (event === "saveOffline") phone.network = "offline";
  if (event === "loseResponse") phone.network = "losesResponse";

  const edit = createEdit(step, phone.getView(returnId).answers, value);
  model.queues[phoneIndex].push(edit);
  await phone.saveEdits(returnId, edit);

  if (event === "expireToken") logins[phoneIndex] = await filer.addDevice();
  if (event === "expireToken" || event.startsWith("kill")) await phone.restart(logins[phoneIndex].session);
  if (event === "loseResponse" || phone.network === "online") model.sync(phoneIndex);
  if (event === "loseResponse") phone.network = "offline";
}

async function checkHistory(steps: Step[], phones: Phone[], model: Model) {
  for (const [index, step] of steps.entries()) {
    await runStep(step, phones[step.phoneIndex], model, index + 1);
    expect((await filer.getReturn(returnId)).answers.taxpayer).toEqual(model.taxpayer);
  }
  for (const phoneIndex of [0, 1, 0]) {
    await phones[phoneIndex].reconnect();
    model.sync(phoneIndex);
  }
  for (const [phoneIndex, phone] of phones.entries()) {
    const { serverCopy, pendingEdits, rejectedEdits } = phone.getView(returnId);
    expect(serverCopy.answers.taxpayer).toEqual(model.taxpayer);
    expect(pendingEdits).toEqual([]);
    expect(new Set(rejectedEdits.map(({ edit }) => edit.path))).toEqual(model.rejectedPaths[phoneIndex]);
  }
}

it("saves or sets aside each edit exactly once, and both phones end with the server's answers", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 14, size: "max" }), async (steps) => {
    const model = new Model();
    await filer.saveAnswers(returnId, { taxpayer: model.taxpayer });
    const phones = await Promise.all(logins.map(({ session }) => new Phone(server.url).start(session)));
    await checkHistory(steps, phones, model).finally(() => Promise.all(phones.map((phone) => phone.kill())));
  });
  await fc.assert(property, { seed: 2026, numRuns: 20 });
});
