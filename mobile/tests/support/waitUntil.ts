import { setTimeout as sleep } from "node:timers/promises";

export async function waitUntil(predicate: () => boolean) {
  const deadline = performance.now() + 20_000;
  while (!predicate()) {
    if (performance.now() > deadline) throw new Error(`${predicate} did not hold within 20 s`);
    await sleep(10);
  }
}
