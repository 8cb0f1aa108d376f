import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { signInStaff } from "../../../dev/testing/staff";
import { createSampleAnswers, TEST_PASSWORD, type TestFiler } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();

const createLink = ({ session }: TestFiler, path: string) =>
  `/open?account=${session.user.id}&path=${encodeURIComponent(path)}`;
const waitForPathname = (pathname: string) => waitFor(() => expect(screen).toHavePathname(pathname));

it("opens a link after sign-in", async () => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn(createSampleAnswers());
  await renderApp(server, { initialUrl: createLink(filer, `/returns/${id}/review`) });
  await screen.findByText("Sign in to open the link.");
  await typeText("Email", filer.session.user.email);
  await typeText("Password", TEST_PASSWORD);
  await pressButton("Sign in");
  await screen.findByText("Mustermann");
  expect(screen).toHavePathname(`/returns/${id}/review`);
});

it("leads Home from a link that arrives on another screen", async () => {
  const filer = await server.createFiler();
  await renderApp(server, { filer });
  await selectOption("tab", "Deadlines");
  await pressButton(/^Start \d+ return/);
  act(() => router.navigate(createLink(filer, "/threads/support")));
  await waitForPathname("/threads/support");
  await pressButton("Back");
  await waitForPathname("/");
  expect(router.canGoBack()).toBe(false);
});

it("opens an agent's link above the inbox", async () => {
  const agent = await signInStaff(server, "agent");
  const path = `/support-threads/${(await server.createFiler()).session.user.id}`;
  await renderApp(server, { filer: agent, initialUrl: createLink(agent, path) });
  await waitForPathname(path);
  await pressButton("Back");
  await waitForPathname("/inbox");
});

it("opens Deadlines from the reminder that started the app", async () => {
  const filer = await server.createFiler();
  const device = createDevice();
  device.services.reminders.addTapListener = (listener) => {
    listener({ account: filer.session.user.id, path: "/deadlines" });
    return () => undefined;
  };
  await renderApp(server, { filer, device });
  await waitForPathname("/deadlines");
});

it("explains a link for another account", async () => {
  const initialUrl = createLink(await signInStaff(server, "advisor"), "/queue");
  await renderApp(server, { filer: await server.createFiler(), initialUrl });
  expect(await screen.findByText("This link is for another account")).toBeVisible();
});

it("explains a link to a deleted return", async () => {
  const filer = await server.createFiler();
  await renderApp(server, { filer, initialUrl: createLink(filer, `/returns/${crypto.randomUUID()}/notice`) });
  expect(await screen.findByText("This return is gone")).toBeVisible();
});

it.each(["//example.org", "/unknown-screen"])("explains a link to %s and leads Home", async (path) => {
  const filer = await server.createFiler();
  await renderApp(server, { filer, initialUrl: createLink(filer, path) });
  await screen.findByText("This link leads nowhere");
  await pressButton("Back to Home");
  expect(await screen.findByText("No returns yet")).toBeVisible();
});
