// An edit, an upload and a message each arrive once, whatever interrupts them.
import { listDocuments } from "@/lib/store/documentStore";
import { enqueueDraft, updateDraft } from "@/lib/store/outboxStore";
import { pickDocuments } from "@/lib/sync/addDocuments";
import { attachFile } from "@/lib/sync/attachments";
import { hasPendingEdits, hasUnsentDocuments } from "@/lib/sync/deletions";

import { getSampleFile, listStoredDocuments } from "../../../dev/testing/documents";
import { listMessages } from "../../../dev/testing/messages";
import type { TestFiler } from "../../../dev/testing/testServer";
import { createPickedFile, setNextPick } from "../support/documents";
import { Phone } from "../support/phone";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

const server = setUpServer();
const INVOICE = getSampleFile("invoice.pdf");

let filer: TestFiler;
let returnId: string;
let phone: Phone;

beforeEach(async () => {
  filer = await server.createFiler();
  returnId = (await filer.createReturn()).id;
  phone = await new Phone(server.url, { hasMessages: true }).start(filer.session);
});

const saveDayCount = (value: number) =>
  phone.saveEdits(returnId, { type: "set", path: "taxpayer.homeOfficeDayCount", value });
const getSavedDayCount = async () => (await filer.getReturn(returnId)).answers.taxpayer?.homeOfficeDayCount;

async function addDocument() {
  setNextPick(phone.device, [createPickedFile(INVOICE)]);
  const draft = { returnId, name: "", type: "receipt", linkedAnswer: null } as const;
  await pickDocuments(phone.account.documents, draft, "files", true);
}

async function writeMessage() {
  const { outboxStore, user } = phone.messages!;
  await attachFile(phone.messages!, user.id, createPickedFile(INVOICE), "Photo");
  updateDraft(outboxStore, user.id, { body: "Hello" });
  enqueueDraft(outboxStore, user.id, phone.device.services.createId());
}

function hasUnsentData() {
  const { store, documents } = phone.account;
  const { messages } = phone.messages!.outboxStore.getState();
  return hasPendingEdits(store.getState()) || hasUnsentDocuments(documents.store.getState()) || messages.length > 0;
}

/** Resolves once the earlier writes of the stores have ended. */
function waitForWrites() {
  return Promise.all([phone.account.store.setState({}), phone.messages!.outboxStore.setState({})]);
}

async function restartOnline(session = filer.session) {
  await phone.kill();
  phone.network = "online";
  await phone.start(session);
  await waitUntil(() => !hasUnsentData());
}

describe.each([
  {
    name: "an edit",
    create: () => saveDayCount(12),
    countOnServer: async () => (await filer.getReturn(returnId)).revision,
  },
  {
    name: "an upload",
    create: addDocument,
    countOnServer: async () => (await listStoredDocuments(filer, returnId)).length,
  },
  {
    name: "a message",
    create: writeMessage,
    countOnServer: async () => (await listMessages(filer, filer.session.user.id)).length,
  },
])("$name arrives once", ({ create, countOnServer }) => {
  it("when the app is killed before sending it", async () => {
    phone.network = "offline";
    await create();
    await restartOnline();
    expect(await countOnServer()).toBe(1);
  });

  it("when the app is killed before the response", async () => {
    phone.network = "losesResponse";
    await create();
    await waitUntil(() => phone.network === "offline");
    await restartOnline();
    expect(await countOnServer()).toBe(1);
  });

  it("when the app is killed before it has stored the response", async () => {
    phone.network = "offline";
    await create();
    await waitForWrites();
    phone.dropsWrites = true;
    await phone.reconnect();
    await waitUntil(() => !hasUnsentData());

    await restartOnline();

    expect(await countOnServer()).toBe(1);
  });

  it("when the device has space again only after the write has failed", async () => {
    phone.network = "offline";
    const setItem = jest.spyOn(phone.device.services.storage, "setItem").mockRejectedValue(new Error("disk full"));
    await create();
    await waitForWrites();
    setItem.mockRestore();

    await restartOnline();

    expect(await countOnServer()).toBe(1);
  });

  it.each([503, 429])("when the server first answers %d", async (forcedStatusCode) => {
    await server.setSwitches({ forcedStatusCode });
    await create();
    await waitUntil(() => phone.refusedWriteCount > 0);
    await server.setSwitches({});

    await waitUntil(() => !hasUnsentData());

    expect(await countOnServer()).toBe(1);
  });

  it("when the token expires and another account signs in before its own", async () => {
    const expiringLogin = await filer.addDevice();
    phone.network = "offline";
    await phone.restart(expiringLogin.session);
    await create();
    await expiringLogin.http.post("/auth/logout");
    await phone.reconnect();
    await waitUntil(() => phone.environment.sessionStore.getState().isExpired);

    await restartOnline((await server.createFiler()).session);
    await restartOnline(filer.session);

    expect(await countOnServer()).toBe(1);
  });
});

it("neither shows nor sends another account anything of the earlier one", async () => {
  phone.network = "offline";
  await Promise.all([saveDayCount(12), addDocument(), writeMessage()]);
  phone.requests = [];

  await restartOnline((await server.createFiler()).session);

  expect(phone.account.store.getState().returnsById).toEqual({});
  expect(listDocuments(phone.account.documents.store.getState().documentsById, returnId)).toEqual([]);
  expect(phone.requests.filter((request) => !request.startsWith("get "))).toEqual([]);
});

describe("after a kill that lost the write of a saved edit", () => {
  beforeEach(async () => {
    phone.network = "offline";
    await saveDayCount(1);
    await waitForWrites();
    phone.dropsWrites = true;
    phone.network = "online";
    await saveDayCount(2);
  });

  it("the edit before it is not sent again", async () => {
    await restartOnline();
    expect(await getSavedDayCount()).toBe(2);
  });

  it("a new offline edit is not mistaken for the saved one", async () => {
    phone.network = "offline";
    await phone.restart();
    await saveDayCount(3);
    await phone.reconnect();
    expect(await getSavedDayCount()).toBe(3);
  });
});
