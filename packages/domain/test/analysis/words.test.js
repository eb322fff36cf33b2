import { expect, test } from "vitest";
import { analysisWords } from "../../src/analysis";

test("a tag is named as among the diary's tags, or by itself while those are unknown", () => {
  const names = new Map([["default-pets", "Pets (2)"]]);
  const words = analysisWords({ t: () => "Pets", number: String, tagName: (tagId) => names.get(tagId) });
  const pets = { kind: "tag", factor: "Pets", tagId: "default-pets", defaultTag: "pets" };
  expect(words.title(pets)).toBe("Pets (2)");
  names.clear();
  expect(words.title(pets)).toBe("Pets");
});
