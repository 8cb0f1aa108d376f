import { screen, waitFor } from "@testing-library/react-native";

import type { DeviceServices } from "@/lib/device/types";

import { TEST_PASSWORD, type TestFiler } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();

const fetchSchedule = async (filer: TestFiler) => (await filer.http.get("/me/deletion")).data.schedule;

async function openConfirmation(filer: TestFiler) {
  const device = await renderApp(server, { filer });
  await selectOption("tab", "Settings");
  await pressButton(/Delete account/);
  await pressButton("Continue");
  return device;
}

async function shareExport(downloadForSharing: DeviceServices["downloadForSharing"]) {
  await renderApp(server, { filer: await server.createFiler(), device: createDevice({ downloadForSharing }) });
  await selectOption("tab", "Settings");
  await pressButton(/Export my data/);
  await pressButton("Create export");
  await pressButton("Save or share");
}

it("removes all data from the device when the deletion is requested", async () => {
  const device = await openConfirmation(await server.createFiler());
  await typeText("Password", TEST_PASSWORD);
  await pressButton("Delete my account");
  await screen.findByText("Create account");
  await waitFor(() => expect([...device.items.keys()].filter((key) => !key.endsWith("preferences"))).toEqual([]));
});

it("offers a password reset where the deletion asks for the password", async () => {
  await openConfirmation(await server.createFiler());
  await pressButton("Forgot password?");
  expect(await screen.findByRole("button", { name: "Send code" })).toBeVisible();
});

it("cancels a pending deletion from Home", async () => {
  const filer = await server.createFiler();
  await filer.http.post("/me/deletion", { password: TEST_PASSWORD });
  await renderApp(server, { filer });
  await pressButton("Cancel deletion");
  await waitFor(async () => expect(await fetchSchedule(filer)).toBeNull());
});

it("says that the export needs more free space", async () => {
  await shareExport(async () => "noSpace");
  expect(await screen.findByText(/^This phone needs \d+ KB of free space/)).toBeVisible();
});

it("says that the download of the export was interrupted", async () => {
  await shareExport(() => Promise.reject(new Error("connection lost")));
  expect(await screen.findByText(/^The download was interrupted/)).toBeVisible();
});
