// What the browser preview cannot show: Android's back button, iOS's modals, screen readers and system settings.
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, AppState, BackHandler, Dimensions, Keyboard, Platform } from "react-native";

import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();
const itOnIos = Platform.OS === "ios" ? it : it.skip;
const announce = jest.mocked(
  Platform.OS === "ios"
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);

const listAnnouncements = () => announce.mock.calls.map(([text]) => text);

async function openHome(device = createDevice()) {
  const filer = await server.createFiler();
  await filer.createReturn();
  await renderApp(server, { filer, device });
  await screen.findByText("Your returns");
}

async function openSourceSheet(device = createDevice()) {
  await openHome(device);
  await selectOption("tab", /Documents/);
  await pressButton("Choose file");
}

async function openPayment() {
  const filer = await server.createFiler();
  await filer.createPlannedReturn(400_00);
  await renderApp(server, { filer });
  await pressButton("Continue return");
}

beforeEach(() => jest.clearAllMocks());

describe("the source sheet", () => {
  itOnIos("opens the picker only after its own dismissal", async () => {
    const device = createDevice();
    const pickFiles = jest.spyOn(device.services.picker, "pickFiles");
    await openSourceSheet(device);

    fireEvent.press(screen.getByRole("button", { name: /Photo library/ }));

    expect(pickFiles).not.toHaveBeenCalled();
    await waitFor(() => expect(pickFiles).toHaveBeenCalledTimes(1));
  });

  it("is replaced by a progress notice while the pick runs", async () => {
    const device = createDevice();
    jest.spyOn(device.services.picker, "pickFiles").mockReturnValue(new Promise(() => undefined));
    await openSourceSheet(device);
    await pressButton(/Photo library/);
    expect(await screen.findByText("Getting the file from your phone")).toBeVisible();
    expect(screen.queryByText("Add documents")).toBeNull();
  });

  it("closes on the screen reader's escape gesture", async () => {
    await openSourceSheet();
    fireEvent(screen.getByText("Add documents"), "accessibilityEscape");
    expect(screen.queryByText("Add documents")).toBeNull();
  });
});

it("returns from the code step of a password reset on the hardware back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp(server);
  await pressButton("Sign in");
  await typeText("Email", "filer@example.org");
  await pressButton(/Forgot/);
  await pressButton(/have a code/);

  // React Native calls the newest listener first.
  act(() => void addListener.mock.lastCall![1]({} as never));

  expect(screen.getByRole("button", { name: /have a code/ })).toBeVisible();
});

it("closes the keyboard when a password reset is submitted", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderApp(server, { initialUrl: "/password-reset" });
  await pressButton("Send code");
  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

describe("large text", () => {
  const defaultWindow = Dimensions.get("window");
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, width: 390, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it("makes the footer of sign-up point to an invalid input", async () => {
    await renderApp(server, { initialUrl: "/sign-up" });
    await pressButton("Create account");
    expect(await screen.findByText("Please check the marked fields.")).toBeVisible();
  });
});

describe("a payment with invalid inputs", () => {
  it("closes the keyboard", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await openPayment();
    await pressButton("Order and pay");
    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });

  it("keeps the error of the empty input that loses the focus", async () => {
    await openPayment();
    await pressButton("Order and pay");
    await screen.findByText("Please check the marked fields.");
    await act(async () => fireEvent(screen.getByLabelText("Card number"), "blur"));
    expect(screen.getByLabelText("Card number").props.accessibilityHint).toMatch(/card number/);
  });
});

describe("screen reader announcements", () => {
  it("name the invalid input", async () => {
    await renderApp(server, { initialUrl: "/sign-in" });
    await pressButton("Sign in");
    await waitFor(() => expect(listAnnouncements()).toContainEqual(expect.stringMatching(/^Email: /)));
  });

  it("report a lost connection once, however many screens are mounted", async () => {
    const networkListeners: ((isConnected: boolean) => void)[] = [];
    const device = createDevice({
      addNetworkListener(listener) {
        networkListeners.push(listener);
        return () => undefined;
      },
    });
    await openHome(device);
    act(() => router.push("/eligibility"));

    act(() => networkListeners.forEach((listener) => listener(false)));

    expect(listAnnouncements().filter((text) => /offline/i.test(text))).toHaveLength(1);
  });

  itOnIos("include the text of a toast", async () => {
    await openHome();
    act(() => router.push("/profile/taxId"));
    await typeText("Tax ID", "86095742719");
    await pressButton("Save");
    await waitFor(() => expect(announce).toHaveBeenCalledWith("Your details are saved", { queue: true }));
  });
});

describe("the system language", () => {
  it("is the first of the phone's languages that the app has", async () => {
    await renderApp(server, { device: createDevice({ getLanguageCodes: () => ["tr", "de", "en"] }) });
    expect(await screen.findByRole("button", { name: "Anmelden" })).toBeVisible();
  });

  it("is read again when the app returns to the foreground", async () => {
    const getLanguageCodes = jest.fn(() => ["en"]);
    await renderApp(server, { device: createDevice({ getLanguageCodes }) });
    await screen.findByRole("button", { name: "Sign in" });

    getLanguageCodes.mockReturnValue(["de"]);
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")));

    expect(await screen.findByRole("button", { name: "Anmelden" })).toBeVisible();
  });
});
