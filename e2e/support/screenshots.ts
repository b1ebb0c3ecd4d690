import path from "node:path";

import type { Page, ViewportSize } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import * as english from "../../apps/mobile/src/i18n/en";
import * as spanish from "../../apps/mobile/src/i18n/es";
import { REPOSITORY_DIRECTORY } from "../../dev/scripts/python";
import { findAccessibilityViolations } from "./accessibility";
import { expect, type OpenPhone, test } from "./fixtures";
import { enlargeText, restoreText } from "./text-scale";

const LANGUAGES = ["en", "es"] as const;
const THEMES = ["light", "dark"] as const;
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
/** Covers the layout pass after a change of theme or viewport. */
const LAYOUT_DELAY_MS = 250;

/** Limits a run to some of the variants, for example `en-light-390,es-dark-320`. */
const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(",");

export interface Scenario {
  /** Opens the app in the scenario's language. */
  openPhone: OpenPhone;
  /** The app's translations in that language, for locators. */
  t: TFunction;
  /** Saves the current screen in each theme and width, and scans it for accessibility. */
  capture: (page: Page, name: string) => Promise<void>;
}

interface Variant {
  id: string;
  theme: (typeof THEMES)[number];
  viewport: ViewportSize;
  textScale?: number;
}

/** Spanish has the longer text, so it is the language that gets these. */
const EXTRA_SPANISH_VARIANTS: Variant[] = [
  { id: "es-light-430", theme: "light", viewport: LARGE_VIEWPORT },
  { id: "es-light-390-text130", theme: "light", viewport: STANDARD_VIEWPORT, textScale: 1.3 },
];

function listVariants(language: string): Variant[] {
  const variants = THEMES.flatMap((theme) =>
    [STANDARD_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
      id: `${language}-${theme}-${viewport.width}`,
      theme,
      viewport,
    })),
  );
  return [...variants, ...(language === "es" ? EXTRA_SPANISH_VARIANTS : [])].filter(
    ({ id }) => selectedVariants?.includes(id) ?? true,
  );
}

async function captureVariants(page: Page, name: string, language: string): Promise<void> {
  const [scenarioFile = ""] = test.info().titlePath;
  const feature = path.parse(scenarioFile).name;
  for (const { id, theme, viewport, textScale } of listVariants(language)) {
    await page.emulateMedia({ colorScheme: theme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (textScale !== undefined) {
      await enlargeText(page, textScale);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, ".output/screenshots", feature, `${name}.${id}.png`),
      // A phone draws no focus ring.
      style: "* { outline: none !important; }",
    });
    if (textScale !== undefined) {
      await restoreText(page);
    }
    if (language === "en" && viewport === STANDARD_VIEWPORT) {
      expect.soft(await findAccessibilityViolations(page), `${name}.${id}`).toEqual([]);
    }
  }
}

/** Registers `run` once for each language. One scenario may capture several screens. */
export function defineScenario(title: string, run: (scenario: Scenario) => Promise<void>): void {
  for (const language of LANGUAGES.filter((candidate) => listVariants(candidate).length > 0)) {
    test(`${title} (${language})`, async ({ openPhone }) => {
      test.slow();
      const t = await createInstance().init({
        lng: language,
        resources: { en: { translation: { ...english } }, es: { translation: { ...spanish } } },
        interpolation: { escapeValue: false },
      });
      await run({
        t,
        openPhone: (account, options) => openPhone(account, { ...options, language }),
        capture: (page, name) => captureVariants(page, name, language),
      });
    });
  }
}
