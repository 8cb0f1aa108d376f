import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

import { deleteIfPresent } from "./nativeFiles";
import type { FilePicker, PickedFile } from "./types";

const JPEG_QUALITY = 0.8;

async function encodeJpeg(uri: string, maxSidePixels: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const side = width > height ? "width" : "height";
  const isTooLarge = original[side] > maxSidePixels;
  const image = isTooLarge ? await context.resize({ [side]: maxSidePixels }).renderAsync() : original;
  try {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    // Each holds a decoded photo, which the garbage collector would free too late for a batch.
    new Set([context, original, image]).forEach((sharedObject) => sharedObject.release());
  }
}

function createPickedFile(uri: string, name: string | null, mime = "application/octet-stream"): PickedFile {
  const file = new File(uri);
  return {
    name,
    mime,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    encodeJpeg: (maxSidePixels) => encodeJpeg(uri, maxSidePixels),
    deleteCopy: () => deleteIfPresent(file),
  };
}

function convertPhotos(assets: ImagePickerAsset[] | null): PickedFile[] {
  return (assets ?? []).map(({ uri, mimeType }) => createPickedFile(uri, null, mimeType ?? "image/jpeg"));
}

async function takePhoto(): Promise<PickedFile[] | "cameraDenied"> {
  if (!(await requestCameraPermissionsAsync()).granted) return "cameraDenied";
  try {
    return convertPhotos((await launchCameraAsync()).assets);
  } catch (error) {
    // Before Android 10, launchCameraAsync asks for storage access as well.
    if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "cameraDenied";
    throw error;
  }
}

export const nativePicker: FilePicker = {
  async pickFiles(source, allowsMultiple) {
    if (source === "camera") return takePhoto();
    // The system's photo picker needs no permission.
    if (source === "library") {
      return convertPhotos((await launchImageLibraryAsync({ allowsMultipleSelection: allowsMultiple })).assets);
    }
    const { assets } = await getDocumentAsync({ type: ["application/pdf", "image/*"], multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, mimeType }) => createPickedFile(uri, name, mimeType));
  },
  async pickBankFile() {
    // No list of types: providers report CSV as text/comma-separated-values, as an Excel type or as plain bytes.
    const asset = (await getDocumentAsync({ type: "*/*" })).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, asset.mimeType) : null;
  },
  async takeInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? convertPhotos(result.assets) : [];
  },
};
