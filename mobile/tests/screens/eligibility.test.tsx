import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, renderApp, selectOption } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function selectCorporation(device = createDevice()) {
  const filer = await server.createFiler();
  await renderApp(server, { filer, device });
  await pressButton("Start return");
  await selectOption("checkbox", "A job");
  await selectOption("checkbox", "Corporation");
  return filer;
}

it("blocks a corporation and creates no return", async () => {
  const filer = await selectCorporation();

  expect(screen.getByText("Erstatto cannot prepare this return")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Start 2026 return" })).toBeNull();
  expect(await filer.listReturns()).toEqual([]);
});

it("exports the answers of a blocked case", async () => {
  const shareTextFile = jest.fn();
  await selectCorporation(createDevice({ shareTextFile }));

  await pressButton("Export my answers");

  await waitFor(() =>
    expect(shareTextFile).toHaveBeenCalledWith("Erstatto-2026.txt", expect.stringContaining("A job, Corporation")),
  );
});

it("offers to open the return of a year that has one", async () => {
  const filer = await server.createFiler();
  await filer.createReturn();
  await renderApp(server, { filer });
  await pressButton("Start return");

  await selectOption("radio", "2026");

  expect(screen.getByRole("button", { name: "Open 2026 return" })).toBeVisible();
});

it("unticks the income types when the user has none of them", async () => {
  await selectCorporation();

  await selectOption("checkbox", "No taxable income");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
});
