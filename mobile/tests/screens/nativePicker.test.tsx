// The adapter for the phone's pickers, with the Expo modules mocked.
import { Directory, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { writeFile } from "@/lib/device/nativeFiles";
import { nativePicker } from "@/lib/device/nativePicker";
import type { PickedFile } from "@/lib/device/types";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const writeCacheFile = (name: string) => writeFile(new Directory(Paths.cache), name, Uint8Array.of(1, 2, 3));

function mockManipulator(size: { width: number; height: number }) {
  const outputFile = writeCacheFile("output.jpg");
  const image = { ...size, saveAsync: async () => outputFile, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { resize: context.resize, outputFile };
}

async function takePhoto() {
  const [photo] = (await nativePicker.pickFiles("camera", false)) as PickedFile[];
  return photo;
}

beforeEach(() => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (launchCameraAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: writeCacheFile("photo.heic").uri }] });
});

it("reports denied camera access", async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
  expect(await nativePicker.pickFiles("camera", false)).toBe("cameraDenied");
});

it("returns no file when the user cancels", async () => {
  (launchCameraAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativePicker.pickFiles("camera", false)).toEqual([]);
});

it("returns no file for an interrupted pick that failed", async () => {
  (getPendingResultAsync as jest.Mock).mockResolvedValue({ code: "ERR_FAILED", message: "" });
  expect(await nativePicker.takeInterruptedPick()).toEqual([]);
});

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 3000 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 3000 }]]],
  [{ width: 800, height: 600 }, []],
])("limits the long side of a photo of %j", async (size, expectedCalls) => {
  const { resize } = mockManipulator(size);
  await (await takePhoto()).encodeJpeg(3000);
  expect(resize.mock.calls).toEqual(expectedCalls);
});

it("leaves no encoded copy in the cache", async () => {
  const { outputFile } = mockManipulator({ width: 800, height: 600 });
  await (await takePhoto()).encodeJpeg(3000);
  expect(outputFile.exists).toBe(false);
});
