// What the native projects are generated from, as Expo's own tools report it.
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import appConfig from "../../app.json";
import { dependencies } from "../../package.json";

const APP_DIRECTORY = join(__dirname, "../..");

function runTool(scriptName: string, ...toolArguments: string[]) {
  const options = { cwd: APP_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1" }, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(process.execPath, [require.resolve(scriptName), ...toolArguments, "--json"], options));
}

/** Introspection omits the manifests that the build merges in. */
function listLibraryPermissions(packageName: string): string[] {
  const [packagePath] = require.resolve
    .paths(packageName)!
    .map((directory) => join(directory, packageName, "package.json"))
    .filter(existsSync);
  const path = join(dirname(packagePath), "android/src/main/AndroidManifest.xml");
  const manifestText = existsSync(path) ? readFileSync(path, "utf8") : "";
  return [...manifestText.matchAll(/<uses-permission[^>]*android:name="(.*?)"/g)].map(([, name]) => name);
}

const { ios, android } = runTool("expo/bin/cli", "config", "--type", "introspect")._internal.modResults;
const { manifest } = android.manifest;
const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

it("declares only the Android permissions that are used", () => {
  const entries: Record<string, string>[] = manifest["uses-permission"].map(({ $ }: { $: object }) => $);
  const removedNames = entries.filter((entry) => entry["tools:node"] === "remove").map((e) => e["android:name"]);
  const names = [...entries.map((e) => e["android:name"]), ...Object.keys(dependencies).flatMap(listLibraryPermissions)]
    .filter((name) => !removedNames.includes(name))
    .map((name) => name.replace("android.permission.", ""));
  expect([...new Set(names)].sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "DETECT_SCREEN_CAPTURE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CALENDAR",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

it("declares only the iOS permissions that are used", () => {
  expect([...purposeKeys].sort()).toEqual([
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

it("has no library's default as a purpose string", () => {
  expect(purposeKeys.filter((key) => !ios.infoPlist[key].startsWith("Erstatto"))).toEqual([]);
});

it("has each purpose string in German", () => {
  expect(Object.keys(appConfig.expo.locales.de.ios).sort()).toEqual([...purposeKeys].sort());
});

it("has no iOS entitlement", () => {
  expect(ios.entitlements).toEqual({});
});

it("refuses cleartext connections to the internet on iOS", () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it("turns off backup and device transfer on Android", () => {
  expect(manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

it("links the backup exclusion on iOS", () => {
  const { modules } = runTool("expo/bin/autolinking", "resolve", "--platform", "apple");
  expect(modules).toContainEqual(expect.objectContaining({ appDelegateSubscribers: ["BackupExclusionSubscriber"] }));
});

it.each([
  ["production", "https://api.example.org", true],
  ["production", "http://api.example.org", false],
  ["production", "", false],
  ["development", "http://127.0.0.1:8000", true],
] as const)("in %s, bundling with the API address '%s' starts: %s", (NODE_ENV, EXPO_PUBLIC_API_URL, isAccepted) => {
  const env = { ...process.env, NODE_ENV, EXPO_PUBLIC_API_URL };
  expect(spawnSync(process.execPath, ["metro.config.js"], { cwd: APP_DIRECTORY, env }).status === 0).toBe(isAccepted);
});
