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

async function openVersion1() {
  const storage = { getItem: async () => JSON.stringify(VERSION_1), setItem: jest.fn(), removeItem: jest.fn() };
  const store = createAccountStore("user", storage);
  await store.persist.rehydrate();
  return store.getState().returnsById.a;
}

it("keeps the pending edits of version 1", async () => {
  expect((await openVersion1()).pendingEdits).toEqual(PENDING_EDITS);
});

it("gives a return of version 1 no advisor, no notice and no refunds", async () => {
  expect((await openVersion1()).serverCopy).toMatchObject({
    advisorReview: null,
    assessedRefundCents: null,
    payments: [{ refunds: [], retainedCents: 39_99 }],
  });
});
