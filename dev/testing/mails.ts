import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { TestServer } from "./testServer";

/** Returns the code of the newest mail to email that has one. */
export function findMailedCode({ mailDirectory }: TestServer, email: string): string | undefined {
  return readdirSync(mailDirectory)
    .sort()
    .map((name) => readFileSync(join(mailDirectory, name), "utf8"))
    .filter((mail) => mail.includes(email))
    .flatMap((mail) => mail.match(/^\d{4} \d{4}(?=\s)/m) ?? [])
    .at(-1);
}
