import type { Edit } from "@/lib/interview/edits";

import { Phone } from "../support/phone";
import { setUpServer } from "../support/server";

const server = setUpServer();
const COMMUTE_PATH = "taxpayer.commutes.commute1";
const REMOVAL: Edit = { type: "removeItem", path: COMMUTE_PATH };

const createDayEdit = (value: number): Edit => ({ type: "set", path: "taxpayer.homeOfficeDayCount", value });
const createCommuteEdits = (id: string): Edit[] => [
  { type: "addItem", path: `taxpayer.commutes.${id}` },
  { type: "set", path: `taxpayer.commutes.${id}.dayCount`, value: 5 },
];

async function startPhones() {
  const filer = await server.createFiler();
  const { id } = await filer.createPlannedReturn(600_00);
  const phones = await Promise.all([0, 1].map(() => new Phone(server.url).start(filer.session)));
  return { filer, id, phones };
}

/** Returns the server's answers after the phones have reconnected in order. */
async function mergeOfflineEdits(editsByPhone: Edit[][], order: number[]) {
  const { filer, id, phones } = await startPhones();
  for (const [index, phone] of phones.entries()) {
    phone.network = "offline";
    await phone.saveEdits(id, ...editsByPhone[index]);
  }
  for (const index of order) await phones[index].reconnect();
  await phones[order[0]].reconnect();
  return { answers: (await filer.getReturn(id)).answers, views: phones.map((phone) => phone.getView(id)) };
}

describe.each([{ order: [0, 1] }, { order: [1, 0] }])("phones that reconnect in the order $order", ({ order }) => {
  it("both show both of two different answers", async () => {
    const cityEdit: Edit = { type: "set", path: "address.city", value: "Kiel" };
    const { views } = await mergeOfflineEdits([[createDayEdit(12)], [cityEdit]], order);
    const expectedView = { answers: { address: { city: "Kiel" }, taxpayer: { homeOfficeDayCount: 12 } } };
    expect(views).toMatchObject([expectedView, expectedView]);
  });

  it("both show the later sync's value of the same answer", async () => {
    const dayCounts = [11, 22];
    const { views } = await mergeOfflineEdits([[createDayEdit(dayCounts[0])], [createDayEdit(dayCounts[1])]], order);
    const expectedCount = dayCounts[order[1]];
    expect(views.map(({ answers }) => answers.taxpayer?.homeOfficeDayCount)).toEqual([expectedCount, expectedCount]);
  });

  it("keep the items that each has added", async () => {
    const { answers } = await mergeOfflineEdits([createCommuteEdits("a"), createCommuteEdits("b")], order);
    expect(Object.keys(answers.taxpayer?.commutes ?? {}).sort()).toEqual(["a", "b", "commute1"]);
  });

  it("keep an added item when the other removes the collection's last one", async () => {
    const removals: Edit[] = [REMOVAL, { type: "removeCollection", path: "taxpayer.commutes" }];
    const { answers } = await mergeOfflineEdits([createCommuteEdits("a"), removals], order);
    expect(answers.taxpayer?.commutes).toEqual({ a: { dayCount: 5 } });
  });

  it("do not restore a removed item with an edit of it", async () => {
    const edit: Edit = { type: "set", path: `${COMMUTE_PATH}.dayCount`, value: 5 };
    const { answers } = await mergeOfflineEdits([[edit], [REMOVAL]], order);
    expect(answers.taxpayer?.commutes).toEqual({});
  });
});

describe("a submission on another device", () => {
  it("is refused if an offline edit arrives first", async () => {
    const { filer, id, phones } = await startPhones();
    const shownReturn = await filer.getReturn(id);
    await phones[0].saveEdits(id, createDayEdit(12));
    await expect(filer.submitReturn(shownReturn)).rejects.toMatchObject({ status: 409 });
  });

  it("sets aside an offline edit that arrives later", async () => {
    const { filer, id, phones } = await startPhones();
    phones[0].network = "offline";
    await phones[0].saveEdits(id, createDayEdit(12));
    await filer.submitReturn(await filer.getReturn(id));

    await phones[0].reconnect();

    expect(phones[0].getView(id).rejectedEdits).toMatchObject([{ edit: createDayEdit(12), reason: "returnLocked" }]);
  });
});

describe("after a lost response", () => {
  it("a save does not overwrite the other phone's newer answer", async () => {
    const { filer, id, phones } = await startPhones();
    phones[0].network = "losesResponse";
    await phones[0].saveEdits(id, createDayEdit(11));
    await phones[1].saveEdits(id, createDayEdit(22));

    phones[0].network = "online";
    await phones[0].saveEdits(id, { type: "set", path: "address.city", value: "Kiel" });

    const { answers } = await filer.getReturn(id);
    expect(answers).toMatchObject({ address: { city: "Kiel" }, taxpayer: { homeOfficeDayCount: 22 } });
  });

  it("a restart does not restore an item that the other phone has removed", async () => {
    const { filer, id, phones } = await startPhones();
    phones[0].network = "losesResponse";
    await phones[0].saveEdits(id, ...createCommuteEdits("a"));
    await phones[0].kill();
    await phones[1].saveEdits(id, { type: "removeItem", path: "taxpayer.commutes.a" });

    phones[0].network = "online";
    await phones[0].start();

    expect(Object.keys((await filer.getReturn(id)).answers.taxpayer?.commutes ?? {})).toEqual(["commute1"]);
  });
});
