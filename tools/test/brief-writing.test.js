import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { databaseWith } from "@allergy-diary/tools/sqlite";
import { startStandIn } from "@allergy-diary/tools/stand-in";
import { afterAll, beforeEach, expect, test } from "vitest";
import { changeProfile, readRecords } from "@allergy-diary/data";
import { createApiClient } from "@allergy-diary/data/api";
import { reopenBrief, writeDueBriefs } from "@allergy-diary/data/briefs";

const backend = await startStandIn();
const WEDNESDAY = new Date(2026, 6, 1, 12);
const MORNING = { kind: "morning", periodStart: "2026-07-01" };
const api = createApiClient({ baseUrl: backend.url });

afterAll(() => backend.close());
beforeEach(() => {
  backend.reset();
  backend.setNow(WEDNESDAY);
});

const open = (profile, rest) => databaseWith({ profile: sampleProfile(profile), ...rest });
const run = (db, link, now = WEDNESDAY) =>
  writeDueBriefs(db, { api, isOnline: () => true, pause: async () => {}, ...link }, now);
const sent = () => backend.requests.filter(({ path }) => path === "/briefs").map(({ body }) => body);
const stored = (db) => readRecords(db, "briefs");

test("a brief is written once, with today's conditions, however many runs overlap", async () => {
  const db = await open();
  await Promise.all([run(db), run(db)]);
  await run(db);
  expect(sent()).toHaveLength(1);
  expect(sent()[0].days.find(({ offset }) => offset === 0).conditions.pollen.grass).toBe(5);
  expect(await stored(db)).toMatchObject([{ ...MORNING, status: "ready", writer: "phrases", language: "en" }]);
});

test("nothing is due before the brief time, or without a home", async () => {
  await run(await open({ briefTime: "12:01" }));
  await run(await open({ homeLat: null, homeLon: null }));
  expect(backend.requests).toEqual([]);
});

test("the weekly brief covers the Monday to Sunday before, and is not written again that week", async () => {
  const entries = ["06-22", "06-28", "06-29"].map((day, n) => sampleEntry(`2026-${day}T20:00:00+02:00`, n + 1));
  const db = await open({ briefTime: "23:00" }, { entries });
  await run(db);
  await run(db, {}, new Date(2026, 6, 5, 12));
  const logged = (request) => request.days.flatMap(({ offset, severity }) => (severity ? [[offset, severity]] : []));
  expect(sent().map(logged)).toEqual([
    [
      [-7, 1],
      [-1, 2],
    ],
  ]);
  expect(await stored(db)).toMatchObject([{ kind: "weekly", periodStart: "2026-06-22", status: "ready" }]);
});

test.each([
  ["a 500", { status: 500 }, 3],
  ["a timeout", { delayMs: 2000 }, 3],
  ["a dropped connection", { reply: "drop" }, 3],
  ["a hotel's login page", { reply: "garbage" }, 3],
  ["a refusal", { status: 400 }, 1],
])("after %s the brief has failed, until it is tried again", async (_, fault, requests) => {
  const db = await open();
  const link = fault.delayMs && { api: createApiClient({ baseUrl: backend.url, briefTimeoutMs: 500 }) };
  backend.fail("/briefs", fault);
  await run(db, link);
  await run(db, link);
  expect(sent()).toHaveLength(requests);
  expect(await stored(db)).toMatchObject([{ status: "failed" }]);

  backend.recover();
  await reopenBrief(db, MORNING);
  await run(db);
  expect(await stored(db)).toMatchObject([{ status: "ready" }]);
});

test("the second retry can still succeed", async () => {
  const db = await open();
  backend.fail("/briefs", { status: 503, times: 2 });
  await run(db);
  expect(await stored(db)).toMatchObject([{ status: "ready" }]);
});

test("it stays pending while offline, also if the connection goes midway or in the background", async () => {
  const db = await open();
  await run(db, { isOnline: () => false });
  expect(backend.requests).toEqual([]);
  backend.fail("/briefs", { reply: "drop" });
  await run(db, { isOnline: () => sent().length === 0 });
  await run(db, { unattended: true });
  expect(sent()).toHaveLength(2);
  expect(await stored(db)).toMatchObject([{ status: "pending" }]);
});

test("no brief is written on conditions that could not be fetched", async () => {
  const db = await open();
  backend.fail("/conditions");
  await run(db);
  expect(sent()).toEqual([]);
  expect(await stored(db)).toMatchObject([{ status: "failed" }]);
});

test("a change of language asks again, even if the brief time has been moved later", async () => {
  const db = await open();
  await run(db);
  await changeProfile(db, { language: "de", briefTime: "18:00" });
  await run(db);
  expect(await stored(db)).toMatchObject([{ language: "de", text: "Stand-in morning brief (de)." }]);
});

test("a diary switched out of briefs between two tries is not sent again", async () => {
  const db = await open({}, { entries: [sampleEntry("2026-06-30T20:00:00+02:00", 4)] });
  backend.fail("/briefs", { status: 500, times: 1 });
  await run(db, { pause: () => changeProfile(db, { diaryInBriefs: false }) });
  expect(sent().map(({ days }) => days.some(({ severity }) => severity !== null))).toEqual([true, false]);
});
