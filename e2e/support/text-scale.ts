import type { Page } from "@playwright/test";

const SCALED_ATTRIBUTE = "data-scaled-text";
const STYLE_ID = "scaled-text";

/**
 * Multiplies each text's font size and line height by `textScale`, as the phone's setting does.
 * The browser has no `maxFontSizeMultiplier`, so text that a phone caps, such as initials and tab
 * labels, grows too.
 */
export async function enlargeText(page: Page, textScale: number): Promise<void> {
  // `fontScale` is always 1 in the browser. A window narrower by the same factor selects the
  // layouts that `useIsNarrow` selects on the phone.
  await page.evaluate((scale) => {
    const width = window.innerWidth / scale;
    Object.defineProperty(window.visualViewport, "width", { value: width, configurable: true });
    window.visualViewport?.dispatchEvent(new Event("resize"));
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, textScale);

  await page.evaluate(
    ({ scale, attribute, styleId }) => {
      const textElements = [...document.body.querySelectorAll("*")].filter(
        (element) =>
          element.matches("input, textarea") ||
          [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
      );
      const rules = textElements.map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.setAttribute(attribute, String(index));
        return `[${attribute}="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      });
      const style = document.createElement("style");
      style.id = styleId;
      style.textContent = rules.join("\n");
      document.head.append(style);
    },
    { scale: textScale, attribute: SCALED_ATTRIBUTE, styleId: STYLE_ID },
  );
}

/** Undoes `enlargeText`. */
export async function restoreText(page: Page): Promise<void> {
  await page.evaluate((styleId) => {
    document.getElementById(styleId)?.remove();
    Reflect.deleteProperty(window.visualViewport ?? {}, "width");
    window.visualViewport?.dispatchEvent(new Event("resize"));
  }, STYLE_ID);
}
