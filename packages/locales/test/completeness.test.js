import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";

const PLURAL = /_(zero|one|two|few|many|other)$/;
const folder = (language) => new URL(`../src/${language}/`, import.meta.url);

const flatten = (value, path = []) =>
  typeof value === "string"
    ? [[path.join("."), value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(inner, [...path, key]));
const read = (language, file) => new Map(flatten(JSON.parse(readFileSync(new URL(file, folder(language)), "utf8"))));
const placeholders = (text) => [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort();

// Spanish, Portuguese and French keep "many" for millions, which no count here reaches.
const pluralForms = (language) => (language === "ru" ? ["one", "few", "many", "other"] : ["one", "other"]);

describe.each(readdirSync(folder("en")).filter((file) => file.endsWith(".json")))("%s", (file) => {
  test.each(["en", "es", "pt", "fr", "de", "ru"])("%s has every key, plural form and placeholder", (language) => {
    const expected = [...read("en", file)].flatMap(([key, text]) =>
      PLURAL.test(key)
        ? pluralForms(language).map((form) => [key.replace(PLURAL, `_${form}`), placeholders(text)])
        : [[key, placeholders(text)]],
    );
    const actual = [...read(language, file)]
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [key, placeholders(text)]);
    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });
});
