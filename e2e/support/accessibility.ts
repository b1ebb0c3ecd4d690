import type { Page } from "@playwright/test";
import axe from "axe-core";

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** react-native-web removes the role from a modal that another one covers, but not aria-modal. */
const COVERED_MODAL_SELECTOR = "[aria-modal]:not([role])";

/** Returns one line for each element that violates a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async ({ exclude, runOnly }) =>
      (await window.axe.run({ exclude }, { runOnly, resultTypes: ["violations"] })).violations,
    { exclude: COVERED_MODAL_SELECTOR, runOnly: WCAG_TAGS },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}
