import { screen } from "@testing-library/react-native";

import { createSampleAnswers, type TestFiler } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function openSettings(filer: TestFiler) {
  await renderApp(server, { filer });
  await selectOption("tab", "Settings");
}

it("replaces the IBAN of the selected return only", async () => {
  const filer = await server.createFiler();
  await filer.createReturn(createSampleAnswers(), 2025);
  await filer.createReturn(createSampleAnswers(), 2026);
  await openSettings(filer);

  await pressButton(/Bank account/);
  await typeText("IBAN", "de02 1203 0000 0000 2020 51");
  await selectOption("checkbox", /Also change for 2026/);
  await pressButton("Save");
  await screen.findByText("DE02 1203 0000 0000 2020 51");

  const ibans = (await filer.listReturns()).map(({ answers }) => answers.bankAccount?.iban);
  expect(ibans).toEqual(["DE02120300000000202051", createSampleAnswers().bankAccount?.iban]);
});

it("points to an invalid input from the form's footer", async () => {
  await openSettings(await server.createFiler());
  await pressButton("Change password");
  await pressButton("Save new password");
  expect(await screen.findByText("Please check the marked fields.")).toBeVisible();
});

it("names a wrong current password without signing out", async () => {
  await openSettings(await server.createFiler());
  await pressButton("Change password");
  await typeText("Current password", "wrong");
  await typeText("New password (at least 8 characters)", "a new long password");
  await pressButton("Save new password");
  expect(await screen.findByText("This password is incorrect.")).toBeVisible();
});

it("signs out another device", async () => {
  const filer = await server.createFiler();
  const otherDevice = await filer.addDevice("Pixel 9");
  await openSettings(filer);

  await pressButton("Signed-in devices");
  await pressButton(/Pixel 9/);
  await pressButton("Yes, sign out");
  await screen.findByText("You are signed in on this device only.");

  await expect(otherDevice.listReturns()).rejects.toMatchObject({ status: 401 });
});

it("shows the imprint offline before sign-up", async () => {
  await renderApp(server);
  await screen.findByText(/support@example.org/);
  await server.setSwitches({ isOffline: true });
  await pressButton("Legal notice");
  expect(await screen.findByText("Musterfirma GmbH")).toBeVisible();
});
