import { createAccountStore } from "@/lib/store/accountStore";

const PENDING_EDITS = [{ type: "set", path: "taxpayer.firstName", value: "Erika" }];
const VERSION_1 = {
  version: 1,
  state: {
    deadlines: [],
    returnsById: {
      a: { pendingEdits: PENDING_EDITS, serverCopy: { id: "a", payments: [{ state: "paid", amountCents: 39_99 }] } },
    },
  },
};

async function openStore(storedValue: object) {
  const storage = { getItem: async () => JSON.stringify(storedValue), setItem: jest.fn(), removeItem: jest.fn() };
  const store = createAccountStore("user", storage, "client");
  await store.persist.rehydrate();
  return store.getState().returnsById.a;
}

it("keeps the pending edits of version 1", async () => {
  expect((await openStore(VERSION_1)).pendingEdits).toEqual(PENDING_EDITS);
});

it("gives a return of version 1 no advisor, no notice and no refunds", async () => {
  expect((await openStore(VERSION_1)).serverCopy).toMatchObject({
    advisorReview: null,
    assessedRefundCents: null,
    payments: [{ refunds: [], retainedCents: 39_99 }],
  });
});

it("gives a return of version 2 no tax notice and keeps its result", async () => {
  const state = { returnsById: { a: { serverCopy: { id: "a", assessedRefundCents: 600_00 } } } };
  expect((await openStore({ version: 2, state })).serverCopy).toMatchObject({
    assessedRefundCents: 600_00,
    notices: [],
    objectionDueDate: null,
  });
});
