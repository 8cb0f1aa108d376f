// Renders the phone app in a browser, with stand-ins for the phone.
import "@expo/metro-runtime";

import { AppRoot } from "@/components/app/AppRoot";
import { registerRootComponent } from "expo";
import { router } from "expo-router";

import { browserPicker, downloadFile, downloadForSharing, openBrowserDirectory } from "./browserFiles";
import { createFakeDeviceServices } from "./fakeDeviceServices";

const services = createFakeDeviceServices(localStorage, {
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  copyText: (text) => navigator.clipboard.writeText(text),
  addNetworkListener(listener) {
    const controller = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: controller.signal });
    window.addEventListener("offline", () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
  picker: browserPicker,
  openDirectory: openBrowserDirectory,
  downloadForSharing,
  shareTextFile: async (fileName, content) => downloadFile(fileName, content, "text/plain"),
  shareFile: async (fileName, bytes, mime) => downloadFile(fileName, new Uint8Array(bytes), mime),
});

// A multiline input grows with its text on a phone.
document.head.insertAdjacentHTML("beforeend", "<style>textarea { field-sizing: content; }</style>");

// The end-to-end tests start their server on a free port and name it in localStorage.
const apiUrl = localStorage.getItem("apiUrl") ?? process.env.EXPO_PUBLIC_API_URL ?? "";

// The screenshots open some hundred questions, which would take too long with a restart for each.
Object.assign(globalThis, { router });

registerRootComponent(() => <AppRoot services={services} apiUrl={apiUrl} />);
