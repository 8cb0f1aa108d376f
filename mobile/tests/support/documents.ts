import type { PickedFile } from "@/lib/device/types";

import { getSampleFile, type SampleFile } from "../../../dev/testing/documents";

import type { Device } from "./device";

/** Whatever the file holds, it is encoded as the sample receipt. */
export function createPickedFile(
  { name, mimeType, buffer }: SampleFile,
  overrides: Partial<PickedFile> = {},
): PickedFile {
  return {
    name,
    mime: mimeType,
    sizeBytes: buffer.length,
    readBytes: async () => buffer,
    encodeJpeg: async () => getSampleFile("receipt.jpg").buffer,
    deleteCopy: () => undefined,
    ...overrides,
  };
}

export function setNextPick({ services }: Device, result: PickedFile[] | "cameraDenied") {
  jest.spyOn(services.picker, "pickFiles").mockResolvedValueOnce(result);
}

/** Returns the account's files as they are on the device. */
export async function readDeviceFiles({ services }: Device, userId: string): Promise<Buffer[]> {
  const directory = services.openDirectory(`account-${userId}`);
  const names = await directory.listNames();
  return Promise.all(names.map(async (name) => Buffer.from((await directory.readFile(name)) ?? [])));
}
