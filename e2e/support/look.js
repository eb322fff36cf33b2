import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Doubles the text, as the browser's text size does. Call it before the app opens. */
export function doubleTextSize(page) {
  return page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync("html { font-size: 200% }");
    document.adoptedStyleSheets = [sheet];
  });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    // Every rule still runs, but what passed is not described.
    .options({ resultTypes: ["violations"] })
    // Otherwise axe opens a page of its own each time, which only frames need.
    .setLegacyMode(page.frames().length === 1)
    .analyze();
  expect
    .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)))
    .toEqual([]);
}
