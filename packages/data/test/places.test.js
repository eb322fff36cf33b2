import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { sampleProfile } from "../../../tools/src/simulation";
import { databaseWith } from "../../../tools/src/sqlite";
import { forecastQuery, forgetPassingPlaces } from "../src/forecast";
import { deletePlace, keepPlace, readSavedPlaces, savePlace } from "../src/places";

const NOW = new Date("2026-07-01T12:00:00+02:00");
const town = (n) => ({ providerId: `${n}`, name: `Town ${n}`, region: null, country: "X", lat: 38.7167, lon: -9.1333 });
const diary = () => databaseWith({ profile: sampleProfile() });
const savedIds = async (db) => (await readSavedPlaces(db)).map(({ providerId }) => providerId);

test("ten places are kept, rounded and once each, also when saved all at once", async () => {
  const db = await diary();
  const results = await Promise.all([0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 9].map((n) => savePlace(db, town(n), NOW)));
  expect(results.slice(-3)).toEqual([true, false, true]);
  expect(await savedIds(db)).toEqual([..."0123456789"]);
  expect((await readSavedPlaces(db))[0]).toMatchObject({ lat: 38.7, lon: -9.1 });
});

test("a deleted place returns to its position", async () => {
  const db = await diary();
  for (const n of [0, 1, 2]) await savePlace(db, town(n), new Date(+NOW + n * 1000));
  const [first] = await readSavedPlaces(db);
  await deletePlace(db, "0");
  expect(await savedIds(db)).toEqual(["1", "2"]);
  await keepPlace(db, first);
  expect(await savedIds(db)).toEqual(["0", "1", "2"]);
});

test("the cache forgets a place after a day, unless something holds it", () => {
  const client = new QueryClient();
  const [held, passing, recent] = [1, 2, 3].map((lat) => forecastQuery(null, { lat, lon: 0 }));
  for (const [{ queryKey }, hours] of [
    [held, 99],
    [passing, 25],
    [recent, 23],
  ]) {
    client.setQueryData(queryKey, [], { updatedAt: +NOW - hours * 3_600_000 });
  }
  const release = new QueryObserver(client, { ...held, enabled: false }).subscribe(() => {});
  forgetPassingPlaces(client, NOW);
  release();
  expect([held, passing, recent].map(({ queryKey }) => client.getQueryData(queryKey))).toEqual([[], undefined, []]);
});
