import type { Edit } from "@/lib/interview/edits";
import { deleteAnswer, setAnswer } from "@/lib/interview/paths";
import { createAccountStore, enqueueEdits, storeServerCopy } from "@/lib/store/accountStore";
import { createEnvironment } from "@/lib/store/environment";
import { createAccountSync, type AccountSync } from "@/lib/sync/accountSync";

import { createSampleAnswers } from "../../../dev/testing/testServer";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();
const HOME_OFFICE_EDIT: Edit = { type: "set", path: "taxpayer.homeOfficeDayCount", value: 12 };

let sync: AccountSync;
afterEach(() => sync.stop());

/** filer acts as a second device. */
async function openReturn() {
  const filer = await server.createFiler();
  const taxReturn = await filer.createPlannedReturn(600_00);
  const { id } = taxReturn;
  const { services } = createDevice();
  const { client, sessionStore, connectionStore } = createEnvironment(services, server.url);
  await sessionStore.getState().startSession(filer.session, false);
  const store = createAccountStore(filer.session.user.id, services.storage, services.createId());
  sync = createAccountSync(client, store, connectionStore);
  await sync.refreshAccount();
  return {
    filer,
    taxReturn,
    client,
    store,
    getCached: () => store.getState().returnsById[id],
    getServerAnswers: async () => (await filer.getReturn(id)).answers,
    sendEdits(edits: Edit[]) {
      enqueueEdits(store, id, edits);
      return sync.flushEdits(id);
    },
  };
}

it("keeps the changes of two devices that edit different answers", async () => {
  const { filer, taxReturn, sendEdits, getServerAnswers } = await openReturn();
  await filer.saveAnswers(taxReturn.id, setAnswer(createSampleAnswers(), "address.city", "Kiel"));

  await sendEdits([HOME_OFFICE_EDIT]);

  expect(await getServerAnswers()).toMatchObject({ address: { city: "Kiel" }, taxpayer: { homeOfficeDayCount: 12 } });
});

it("sends an edit that is made while a request is in flight", async () => {
  const { sendEdits, getServerAnswers } = await openReturn();

  await Promise.all([sendEdits([HOME_OFFICE_EDIT]), sendEdits([{ ...HOME_OFFICE_EDIT, value: 13 }])]);

  expect((await getServerAnswers()).taxpayer?.homeOfficeDayCount).toBe(13);
});

it("adds an item once when the response to the first attempt is lost", async () => {
  const { client, sendEdits, getServerAnswers } = await openReturn();
  const { put } = client;
  jest.spyOn(client, "put").mockImplementationOnce(async (path, body) => {
    await put(path, body);
    throw new Error("response lost");
  });
  await sendEdits([{ type: "addItem", path: "taxpayer.commutes.second" }]).catch(() => undefined);

  await sendEdits([]);

  expect(Object.keys((await getServerAnswers()).taxpayer?.commutes ?? {})).toEqual(["commute1", "second"]);
});

it("sets aside an edit of an item that another device removed", async () => {
  const { filer, taxReturn, sendEdits, getCached } = await openReturn();
  await filer.saveAnswers(taxReturn.id, deleteAnswer(createSampleAnswers(), "taxpayer.commutes.commute1"));
  const edit: Edit = { type: "set", path: "taxpayer.commutes.commute1.dayCount", value: 5 };

  await sendEdits([edit, HOME_OFFICE_EDIT]);

  expect(getCached()).toMatchObject({ pendingEdits: [], rejectedEdits: [{ edit, reason: "itemRemoved" }] });
});

it("sends the other edits when the server refuses one value", async () => {
  const { sendEdits, getCached, getServerAnswers } = await openReturn();
  const edit: Edit = { type: "set", path: "taxpayer.taxId", value: "123" };

  await sendEdits([edit, HOME_OFFICE_EDIT]);

  expect(getCached().rejectedEdits).toMatchObject([{ edit, reason: "invalidValue" }]);
  expect((await getServerAnswers()).taxpayer?.homeOfficeDayCount).toBe(12);
});

it("sets aside edits to a return that another device filed", async () => {
  const { filer, taxReturn, sendEdits, getCached } = await openReturn();
  await filer.submitReturn(taxReturn);

  await sendEdits([HOME_OFFICE_EDIT]);

  expect(getCached().rejectedEdits).toMatchObject([{ edit: HOME_OFFICE_EDIT, reason: "returnLocked" }]);
});

it.each([{ isOffline: true }, { forcedStatusCode: 500 }, { forcedStatusCode: 403 }])(
  "keeps edits pending with %j",
  async (switches) => {
    const { sendEdits, getCached } = await openReturn();
    await server.setSwitches(switches);

    await expect(sendEdits([HOME_OFFICE_EDIT])).rejects.toThrow();

    expect(getCached().pendingEdits).toMatchObject([HOME_OFFICE_EDIT]);
  },
);

it("leaves out a tax year that the app's engine does not know", async () => {
  const { client, taxReturn, store } = await openReturn();
  jest.spyOn(client, "get").mockResolvedValue([{ ...taxReturn, id: "future", year: 2099 }]);

  await sync.refreshAccount();

  expect(store.getState()).toMatchObject({ deadlines: [], needsUpdate: true });
  expect(store.getState().returnsById).not.toHaveProperty("future");
});

it("drops the pending edits of a return that another device has deleted", async () => {
  const { filer, taxReturn, sendEdits, getCached } = await openReturn();
  await filer.http.delete(`/returns/${taxReturn.id}`);

  await sendEdits([HOME_OFFICE_EDIT]);

  expect(getCached()).toBeUndefined();
});

it("ignores a late response about a deleted return", async () => {
  const { filer, taxReturn, store, getCached } = await openReturn();
  await filer.http.delete(`/returns/${taxReturn.id}`);
  await sync.reloadReturn(taxReturn.id);

  storeServerCopy(store, taxReturn);

  expect(getCached()).toBeUndefined();
});

it("keeps pending edits when a proxy answers every request with 404", async () => {
  const { sendEdits, getCached } = await openReturn();
  await server.setSwitches({ forcedStatusCode: 404 });

  await expect(sendEdits([HOME_OFFICE_EDIT])).rejects.toThrow();

  expect(getCached().pendingEdits).toMatchObject([HOME_OFFICE_EDIT]);
});
