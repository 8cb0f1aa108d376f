import { join } from "node:path";

import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";
import { listLayoutProblems } from "./layoutProblems";

const LOCALES = { en: "en-GB", de: "de-DE" };
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const ANIMATION_DURATION_MS = 600;
const THEME_CHANGE_DURATION_MS = 100;
const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");

type CaptureScreen = (app: AppDriver, name: string) => Promise<void>;

/** Each call starts in the theme that the previous one left, which saves one change. */
async function captureThemes({ page, language }: AppDriver, name: string, width: number): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  expect.soft(await page.evaluate(listLayoutProblems), `layout of ${name}`).toEqual([]);
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  const [firstTheme, secondTheme] = isDark ? (["dark", "light"] as const) : (["light", "dark"] as const);
  const getPath = (theme: string): string => join(OUTPUT_DIRECTORY, `${language}-${theme}-${width}`, `${name}.png`);
  await page.screenshot({ path: getPath(firstTheme) });
  await page.emulateMedia({ colorScheme: secondTheme });
  await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
  await page.screenshot({ path: getPath(secondTheme), animations: "disabled" });
}

/** Defines the tests per language and phone. captureScreen writes screenshots/<language>-<theme>-<width>/<name>.png. */
export function describeVariants(defineTests: (captureScreen: CaptureScreen) => void): void {
  for (const [language, locale] of Object.entries(LOCALES)) {
    for (const { viewport, insets } of PHONES) {
      test.describe(`${language}-${viewport.width}`, () => {
        test.use({ locale, viewport });

        test.beforeEach(async ({ page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        });

        defineTests((app, name) => captureThemes(app, name, viewport.width));
      });
    }
  }
}
