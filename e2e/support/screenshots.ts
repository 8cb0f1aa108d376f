import { join } from "node:path";

import type { AppDriver } from "./AppDriver";
import { test } from "./fixtures";

const VARIANTS = [
  {
    name: "en-light-390",
    locale: "en-GB",
    colorScheme: "light",
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  {
    name: "de-dark-390",
    locale: "de-DE",
    colorScheme: "dark",
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  {
    name: "de-light-320",
    locale: "de-DE",
    colorScheme: "light",
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
] as const;
const ANIMATION_DURATION_MS = 600;

type CaptureScreen = (app: AppDriver, name: string) => Promise<void>;

/** Defines the tests once per variant. captureScreen writes screenshots/<variant>/<name>.png. */
export function describeVariants(defineTests: (captureScreen: CaptureScreen) => void): void {
  for (const { name: variantName, insets, ...options } of VARIANTS) {
    test.describe(variantName, () => {
      test.use(options);

      test.beforeEach(async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      });

      defineTests(async ({ page }, name) => {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: join(__dirname, "../../screenshots", variantName, `${name}.png`) });
      });
    });
  }
}
