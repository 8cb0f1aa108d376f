// The client keeps the process.nextTick that it finds at its import, which must not be the fake one of renderRouter.
import "socket.io-client";

import { act, configure, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { toast } from "sonner-native";

import { AppProviders } from "@/components/app/AppProviders";
import { createSessionStore } from "@/lib/store/sessionStore";

import type { TestFiler, TestServer } from "../../../dev/testing/testServer";

import { createDevice, type Device } from "./device";

configure({ asyncUtilTimeout: 20_000 });
// A toast's timer outlives the app, and would keep the Jest worker from exiting.
afterEach(() => void toast.dismiss());

interface RenderOptions {
  filer?: TestFiler;
  device?: Device;
  /** The link that starts the app. */
  initialUrl?: string;
}

/** Starts the app on Home, signed in as filer, or on Welcome without one. */
export async function renderApp(
  server: TestServer,
  { filer, device = createDevice(), initialUrl }: RenderOptions = {},
) {
  if (filer) await createSessionStore(device.services.keychain).getState().startSession(filer.session, false);
  renderRouter(`${__dirname}/../../app`, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={device.services} apiUrl={server.url}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter installs fake timers, under which no HTTP response arrives.
  jest.useRealTimers();
  await act(async () => undefined);
  // Responses and socket events update the app whenever they arrive, which no act() scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return device;
}

/** A new question page ignores touches until its transition has ended. */
async function pressElement(role: string, options: { name: string | RegExp; disabled?: boolean }) {
  const element = await waitFor(() => {
    // toHaveLength would print the whole element tree on each failed attempt, which takes seconds.
    expect(screen.UNSAFE_queryAllByProps({ "aria-busy": true, pointerEvents: "none" }).length).toBe(0);
    return screen.getByRole(role, options);
  });
  fireEvent.press(element);
}

export async function pressButton(name: string | RegExp) {
  await pressElement("button", { name, disabled: false });
}

/** The deadline card on Home starts with the year too. */
export async function pressReturnRow(year: number) {
  await pressButton(new RegExp(`^${year}(?! return)`));
}

export async function selectOption(role: "radio" | "checkbox" | "tab", name: string | RegExp) {
  await pressElement(role, { name });
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function answerInput(label: string, text: string) {
  await typeText(label, text);
  await pressButton("Continue");
}
