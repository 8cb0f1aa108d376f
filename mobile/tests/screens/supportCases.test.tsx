import { screen, waitFor } from "@testing-library/react-native";

import { listMessages } from "../../../dev/testing/messages";
import { payFee, signInStaff } from "../../../dev/testing/staff";
import {
  createBlockedCorrection,
  createPartlyRejectedReturn,
  createRefusedRefund,
} from "../../../dev/testing/supportCases";
import { pressButton, pressReturnRow, renderApp, selectOption, typeText } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

it("says that only a part of a partly rejected return is unfiled", async () => {
  const filer = await server.createFiler();
  await createPartlyRejectedReturn(server, filer);
  await renderApp(server, { filer });
  await pressReturnRow(2026);
  expect(await screen.findByText("The tax office accepted only a part")).toBeVisible();
});

it("leads from a changed accepted form to support", async () => {
  const filer = await server.createFiler();
  await createBlockedCorrection(server, filer);
  await renderApp(server, { filer });
  await pressButton("Continue return");
  await pressButton("Ask support");
  await waitFor(() => expect(screen).toHavePathname("/threads/support"));
});

it("lets an agent allow a correction", async () => {
  const { id } = await createBlockedCorrection(server, await server.createFiler());
  const agent = await signInStaff(server, "agent");
  await renderApp(server, {
    filer: agent,
    initialUrl: `/open?account=${agent.session.user.id}&path=/support-cases/${id}`,
  });
  await pressButton("Allow a correction");
  await typeText("Reason", "The revenue was wrong");
  await pressButton("Allow");
  expect(await screen.findByText("A corrected version may replace it")).toBeVisible();
});

it("ends a refused refund when the agent records the transfer", async () => {
  const [filer, agent] = [await server.createFiler(), await signInStaff(server, "agent")];
  await createRefusedRefund(server, filer, agent);
  await renderApp(server, { filer: agent });
  await selectOption("tab", "Open cases, 1 open case");
  await pressButton(new RegExp(filer.session.user.email));
  await typeText("Reference of the transfer", "Erstatto 4711");
  await pressButton("Record the transfer");
  expect(await screen.findByText("Nothing is stuck")).toBeVisible();
});

async function renderPaidCase() {
  const [filer, agent] = [await server.createFiler(), await signInStaff(server, "agent")];
  const { id } = await filer.createPlannedReturn(400_00);
  await payFee(filer, id);
  await renderApp(server, {
    filer: agent,
    initialUrl: `/open?account=${agent.session.user.id}&path=/support-cases/${id}`,
  });
  return filer;
}

it("shows a prepaid return as ready to file", async () => {
  await renderPaidCase();
  expect(await screen.findByRole("heading", { name: "Ready to file" })).toBeVisible();
});

it("lets an agent write to a filer who has not written", async () => {
  const filer = await renderPaidCase();
  await pressButton("Write to the customer");
  await typeText("Message", "Your payment has arrived.");
  await pressButton("Send");
  await screen.findByText("Sent");
  expect(await listMessages(filer, filer.session.user.id)).toMatchObject([{ body: "Your payment has arrived." }]);
});
