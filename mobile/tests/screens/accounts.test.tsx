import { screen, waitFor } from "@testing-library/react-native";

import { getAccountStorageName } from "@/lib/store/accountStore";

import { findMailedCode } from "../../../dev/testing/mails";
import { createSampleAnswers, TEST_PASSWORD, type TestFiler } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function signIn(email: string, password = TEST_PASSWORD) {
  await typeText("Email", email);
  await typeText("Password", password);
  await pressButton("Sign in");
}

async function signUp(email: string) {
  await pressButton("Create account");
  await typeText("Email", email);
  await typeText("Password (at least 8 characters)", TEST_PASSWORD);
  await pressButton("Create account");
}

async function answerFirstQuestion() {
  await pressButton("Continue return");
  await selectOption("radio", "Single");
}

/** The edit is pending when the 401 arrives. */
async function expireSessionWithPendingEdit(): Promise<TestFiler> {
  const filer = await server.createFiler();
  await filer.createReturn();
  await renderApp(server, { filer });
  await screen.findByText("Continue return");
  await server.setSwitches({ isOffline: true });
  await answerFirstQuestion();
  await server.setSwitches({ forcedStatusCode: 401 });
  await screen.findByText(/Your session has ended/);
  await server.setSwitches({});
  return filer;
}

it("opens Eligibility after sign-up", async () => {
  await renderApp(server);
  await signUp(" New.User@Example.org ");
  expect(await screen.findByText("Where did your money come from in 2026?")).toBeVisible();
});

it("carries a taken address from sign-up to sign-in", async () => {
  const { email } = (await server.createFiler()).session.user;
  await renderApp(server);
  await signUp(email);
  await screen.findByText(/already an account with this email/);
  await pressButton("Already have an account? Sign in");
  await screen.findByText("Welcome back");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
});

it("switches the language on Welcome", async () => {
  await renderApp(server, { device: createDevice({ getLanguageCodes: () => ["de"] }) });
  await pressButton("English");
  expect(await screen.findByRole("button", { name: "Create account" })).toBeVisible();
});

it("opens the empty Home after sign-in", async () => {
  const filer = await server.createFiler();
  await renderApp(server);
  await pressButton("Sign in");
  await signIn(filer.session.user.email);
  expect(await screen.findByText("No returns yet")).toBeVisible();
});

it("names a wrong password", async () => {
  await renderApp(server);
  await pressButton("Sign in");
  await signIn("filer@example.org", "wrong password");
  expect(await screen.findByText("Email or password is incorrect.")).toBeVisible();
});

it("sends the edits that were pending at a 401 after the same user signs in again", async () => {
  const filer = await expireSessionWithPendingEdit();
  await signIn(filer.session.user.email);
  await waitFor(async () => expect((await filer.listReturns())[0].answers.household?.maritalStatus).toBe("single"));
});

it("sends the edits that were pending at a 401 after a password reset", async () => {
  const filer = await expireSessionWithPendingEdit();
  const { email } = filer.session.user;
  await typeText("Email", email);
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await waitFor(() => expect(findMailedCode(server, email)).toBeDefined());
  await typeText("Code from the email", ` ${findMailedCode(server, email)} `);
  await typeText("New password (at least 8 characters)", TEST_PASSWORD);
  await pressButton("Save new password");
  await screen.findByText("Continue return");

  const otherDevice = await filer.addDevice();
  await waitFor(async () =>
    expect((await otherDevice.listReturns())[0].answers.household?.maritalStatus).toBe("single"),
  );
});

it("shows another user nothing of the expired account", async () => {
  await expireSessionWithPendingEdit();
  await signIn((await server.createFiler()).session.user.email);
  expect(await screen.findByText("No returns yet")).toBeVisible();
});

it("removes all data from the device at sign-out", async () => {
  const filer = await server.createFiler();
  await filer.createReturn(createSampleAnswers());
  const device = await renderApp(server, { filer });
  await screen.findByText("Continue return");
  await selectOption("tab", "Settings");
  await pressButton("Sign out");
  await screen.findByText("Create account");
  await waitFor(() => expect([...device.items.keys()].filter((key) => !key.endsWith("preferences"))).toEqual([]));
});

it("warns before a sign-out that would discard unsynced answers", async () => {
  const filer = await server.createFiler();
  await filer.createReturn();
  await renderApp(server, { filer });
  await screen.findByText("Continue return");
  await server.setSwitches({ isOffline: true });
  await answerFirstQuestion();
  await pressButton("Overview");
  await screen.findByText("Review and file");
  await pressButton("Back");
  await selectOption("tab", "Settings");
  await pressButton("Sign out");
  expect(await screen.findByText("Some answers are only on this phone")).toBeOnTheScreen();
});

it("switches the language in Settings", async () => {
  await renderApp(server, { filer: await server.createFiler() });
  await selectOption("tab", "Settings");
  await selectOption("radio", "Deutsch");
  expect(await screen.findByText("Abmelden")).toBeVisible();
});

it("revokes the token at sign-out", async () => {
  const filer = await server.createFiler();
  await renderApp(server, { filer });
  await selectOption("tab", "Settings");
  await pressButton("Sign out");
  await waitFor(() => expect(filer.listReturns()).rejects.toMatchObject({ status: 401 }));
});

it("reloads the returns after the user resets unreadable device storage", async () => {
  const filer = await server.createFiler();
  await filer.createReturn();
  const device = createDevice();
  const name = getAccountStorageName(filer.session.user.id);
  await device.services.keychain.setItem(`${name}.key`, await device.services.cipher.generateKey());
  await device.services.storage.setItem(name, btoa("damaged ciphertext of some length"));
  await renderApp(server, { filer, device });

  await pressButton("Reset data on this phone");
  await pressButton(/^Reset$/);

  expect(await screen.findByText("Continue return")).toBeVisible();
});
