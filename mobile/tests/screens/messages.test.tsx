import { screen, waitFor } from "@testing-library/react-native";

import { getSampleFile } from "../../../dev/testing/documents";
import { listMessages, postMessage } from "../../../dev/testing/messages";
import { createPremiumReturn, signInStaff, TestAdvisor } from "../../../dev/testing/staff";
import { createSampleAnswers, TEST_PASSWORD, type TestFiler } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createPickedFile, setNextPick } from "../support/documents";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function openSupportThread(filer: TestFiler) {
  const device = await renderApp(server, { filer });
  await selectOption("tab", "Messages");
  await pressButton(/^Erstatto support/);
  await screen.findByText("How can we help?");
  return device;
}

async function sendText(text: string) {
  await typeText("Message", text);
  await pressButton("Send");
}

it.each([
  ["advisor", "Queue"],
  ["agent", /^Inbox/],
] as const)("opens the console of the %s at the start", async (role, tabName) => {
  await renderApp(server, { filer: await signInStaff(server, role) });
  expect(await screen.findByRole("tab", { name: tabName, selected: true })).toBeOnTheScreen();
});

it("counts a reply on the tab until it is read", async () => {
  const filer = await server.createFiler();
  const threadId = filer.session.user.id;
  await postMessage(filer, threadId, "Hello");
  await renderApp(server, { filer });
  await postMessage(await signInStaff(server, "agent"), threadId, "How can I help?");

  await selectOption("tab", "Messages, 1 unread message");
  await pressButton(/^Erstatto support/);
  await screen.findByText("Max Mustermann");
  await pressButton("Back");

  expect(await screen.findByLabelText("Messages")).toBeOnTheScreen();
});

it("shows a change to a return after its socket event", async () => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn(createSampleAnswers(600_00));
  await renderApp(server, { filer });
  await screen.findAllByText("€600.00");
  await filer.saveAnswers(id, createSampleAnswers(700_00));
  expect(await screen.findAllByText("€700.00")).not.toHaveLength(0);
});

it("keeps text above 5,000 characters and does not send it", async () => {
  await openSupportThread(await server.createFiler());
  await typeText("Message", "a".repeat(5003));
  expect(screen.getByText("The limit is 5,000 characters. This is 3 over.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("disables Send while the attachment is being prepared", async () => {
  const device = await openSupportThread(await server.createFiler());
  await typeText("Message", "See the attachment");
  setNextPick(device, [createPickedFile(getSampleFile("receipt.jpg"), { encodeJpeg: () => new Promise(() => {}) })]);

  await pressButton("Attach a file");
  await pressButton(/PDF or file/);

  await screen.findByText("Getting the file from your phone");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("names why a file was refused and lets the user delete its message", async () => {
  const device = await openSupportThread(await server.createFiler());
  setNextPick(device, [createPickedFile(getSampleFile("password.pdf", "Statement.pdf"))]);
  await pressButton("Attach a file");
  await pressButton(/PDF or file/);
  await pressButton("Send");
  await screen.findByText(/^Not sent. This PDF has a password/);

  await pressButton(/Statement/);
  await pressButton("Delete message");

  expect(await screen.findByText("How can we help?")).toBeOnTheScreen();
});

it("closes the open thread of an advisor who loses access to the return", async () => {
  const filer = await server.createFiler();
  const taxReturn = await createPremiumReturn(filer, 900_00);
  await postMessage(filer, taxReturn.id, "Confidential");
  const advisor = await TestAdvisor.signIn(server);
  await renderApp(server, { filer: advisor.user });
  await selectOption("tab", /^Messages/);
  await pressButton(/Confidential/);
  await screen.findByText("Open return");

  await advisor.declineReturn(taxReturn, "No capacity");

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
  expect(screen.queryByText("Confidential")).toBeNull();
});

it("sends a message that was waiting at a 401 after the same user signs in again", async () => {
  const filer = await server.createFiler();
  await openSupportThread(filer);
  await server.setSwitches({ isOffline: true });
  await sendText("Still there");
  await server.setSwitches({ forcedStatusCode: 401 });
  await screen.findByText(/Your session has ended/);
  await server.setSwitches({});

  await typeText("Email", filer.session.user.email);
  await typeText("Password", TEST_PASSWORD);
  await pressButton("Sign in");

  await waitFor(async () => expect(await listMessages(filer, filer.session.user.id)).toHaveLength(1));
});

it("warns of an unsent message at sign-out and then erases it", async () => {
  const device = await openSupportThread(await server.createFiler());
  await server.setSwitches({ isOffline: true });
  await sendText("Offline");
  await pressButton("Back");
  await selectOption("tab", "Settings");
  await pressButton("Sign out");
  await screen.findByText("1 message has not been sent and is lost if you sign out.");

  await pressButton("Sign out and discard");

  await waitFor(() => expect([...device.items.keys()].filter((key) => !key.endsWith("preferences"))).toEqual([]));
});

it("returns to Welcome when the server ends the session's socket", async () => {
  const filer = await server.createFiler();
  await openSupportThread(filer);
  await filer.http.post("/auth/logout");
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
