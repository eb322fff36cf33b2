import { readdirSync, readFileSync } from "node:fs";

const flatten = (value, path) =>
  typeof value === "string"
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(inner, `${path}.${key}`));

function readTexts(language) {
  const folder = new URL(`../../packages/locales/src/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith(".json"));
  return Object.fromEntries(
    files.flatMap((file) =>
      flatten(JSON.parse(readFileSync(new URL(file, folder), "utf8")), file.replace(".json", "")),
    ),
  );
}

const read = {};

/** A language's texts by full key, as in `texts("de")["common.actions.back"]`. */
export const texts = (language) => (read[language] ??= readTexts(language));

/** The English texts on the page that the language words differently. */
export async function untranslated(page, language) {
  const own = new Set(Object.values(texts(language)));
  const english = new Set(Object.values(texts("en")).filter((text) => !own.has(text)));
  const shown = await page.evaluate(() =>
    JSON.stringify(
      [...document.querySelectorAll("#root *")].flatMap((element) => [element.textContent, element.ariaLabel]),
    ),
  );
  return [...new Set(JSON.parse(shown).filter((text) => english.has(text)))];
}
