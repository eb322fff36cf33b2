import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { runningServer } from "./running-server";

const server = await runningServer();
afterAll(server.close);

const search = (q, language = "en") => server.get(`/places/search?${new URLSearchParams({ q, language })}`);

test.each([
  ["paris", "Paris", "Île-de-France"],
  ["  PARIS ", "Paris", "Île-de-France"],
  ["Paris, Texas, USA", "Paris", "Texas"],
  ["springfield il", "Springfield", "Illinois"],
  ["Springfield, MA", "Springfield", "Massachusetts"],
  ["london ont", "London", "Ontario"],
  ["cordoba españa", "Córdoba", "Andalusia"],
  ["sao paulo", "São Paulo", "São Paulo"],
  ["munchen", "Munich", "Bavaria"],
  ["Мюнхен", "Munich", "Bavaria"],
  ["Londres", "London", "England"],
  ["Nueva York", "New York City", "New York"],
  ["new y", "New York City", "New York"],
  ["york", "York", "England"],
  ["saint louis", "St. Louis", "Missouri"],
  ["lodz", "Łódź", expect.any(String)],
  ["東京", "Tokyo", "Tokyo"],
])("%s puts %s first", async (query, name, region) => expect((await search(query))[0]).toMatchObject({ name, region }));

test("names the country in the language asked for, and the town as it was typed in it", async () => {
  expect((await search("мюнхен", "ru"))[0]).toMatchObject({ name: "Мюнхен", country: "Германия" });
  expect((await search("münchen", "de"))[0]).toMatchObject({ name: "München", country: "Deutschland" });
  expect((await search("sao paulo", "pt"))[0]).toMatchObject({ name: "São Paulo", country: "Brasil" });
});

test("quotes and operators are text", async () => {
  expect(await search('"paris"')).toEqual(await search("paris"));
  for (const query of ["paris OR london", "%", "*", "' or 1=1 --", "name:paris"])
    expect(await search(query)).toEqual([]);
});

test("any text gets a short list of distinct towns", async () => {
  const text = fc.string({ unit: "binary", minLength: 1, maxLength: 20 }).filter((query) => query.trim() !== "");
  const property = fc.asyncProperty(fc.oneof(text, fc.stringMatching(/^[a-z]{1,3}( [a-z]{1,2})?$/)), async (query) => {
    const ids = (await search(query, "de")).map(({ providerId }) => providerId);
    expect(ids.length).toBeLessThanOrEqual(10);
    expect(new Set(ids).size).toBe(ids.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
