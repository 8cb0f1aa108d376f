import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const OUTBOX_DIRECTORY = join(__dirname, "../mail-outbox");

/** Returns the code of the newest mail to email that has one. All development servers share the outbox. */
export function findMailedCode(email: string): string | undefined {
  const fileNames = existsSync(OUTBOX_DIRECTORY) ? readdirSync(OUTBOX_DIRECTORY) : [];
  return fileNames
    .sort()
    .map((name) => readFileSync(join(OUTBOX_DIRECTORY, name), "utf8"))
    .filter((mail) => mail.includes(email))
    .flatMap((mail) => mail.match(/^\d{4} \d{4}(?=\s)/m) ?? [])
    .at(-1);
}
