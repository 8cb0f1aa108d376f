import { getSampleFile, uploadFile } from "../../../dev/testing/documents";
import { Phone } from "../support/phone";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

const server = setUpServer();
const EDIT = { type: "set", path: "taxpayer.homeOfficeDayCount", value: 12 } as const;

async function startPhone() {
  const filer = await server.createFiler();
  const { id } = await filer.createPlannedReturn(600_00);
  const phone = await new Phone(server.url).start(filer.session);
  phone.requests = [];
  return { filer, id, phone };
}

async function startPhoneWithSocket() {
  const { filer, id, phone } = await startPhone();
  const handledEvents: Promise<void>[] = [];
  const liveUpdates = phone.openSocket();
  liveUpdates.addListener("returnChanged", (...change) => handledEvents.push(phone.account.handleChange(...change)));
  async function waitForEvent() {
    await waitUntil(() => handledEvents.length > 0);
    await Promise.all(handledEvents.splice(0));
  }
  // The first one reports that the socket is connected.
  await waitForEvent();
  phone.requests = [];
  return { filer, id, phone, waitForEvent };
}

it("saves an answer with one request, although an event follows", async () => {
  const { id, phone, waitForEvent } = await startPhoneWithSocket();
  await phone.saveEdits(id, EDIT);
  await waitForEvent();
  expect(phone.requests).toEqual([`put /returns/${id}/answers`]);
});

it("fetches a return after a change that leaves its revision", async () => {
  const { filer, id, phone, waitForEvent } = await startPhoneWithSocket();
  await filer.http.put(`/returns/${id}/plan`, { planId: "premium", hasPowerOfAttorney: true });
  await waitForEvent();
  expect(phone.getView(id).serverCopy.planId).toBe("premium");
});

it("reconnects to an unchanged account with one request", async () => {
  const { phone } = await startPhone();
  await phone.reconnect();
  expect(phone.requests).toEqual(["get /returns"]);
});

it("requests no document list of an unchanged return at a start", async () => {
  const { phone } = await startPhone();
  await phone.restart();
  expect(phone.requests.filter((request) => request.endsWith("/documents"))).toEqual([]);
});

it("loads the document that another device added while it was offline", async () => {
  const { filer, id, phone } = await startPhone();
  const document = await uploadFile(filer, id, getSampleFile("invoice.pdf"));
  await phone.reconnect();
  expect(phone.account.documents.store.getState().documentsById).toHaveProperty(document.id);
});

it("sends a failing server one request per attempt", async () => {
  const { id, phone } = await startPhone();
  phone.network = "offline";
  await phone.saveEdits(id, EDIT);
  await server.setSwitches({ forcedStatusCode: 503 });
  await phone.reconnect();
  expect(new Set(phone.requests)).toEqual(new Set(["get /returns"]));
});
