import { changeProfile, deleteEntry, putRecords, putTag, readProfile, readRecords } from "@allergy-diary/data";
import { createApiClient } from "@allergy-diary/data/api";
import { keepBrief, readDuePeriod, reopenBrief } from "@allergy-diary/data/briefs";
import { currentAnalysis } from "@allergy-diary/data/insights";
import { localDay } from "@allergy-diary/domain";
import { daysAhead } from "@allergy-diary/domain/places";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { databaseWith } from "@allergy-diary/tools/sqlite";
import { startStandIn } from "@allergy-diary/tools/stand-in";
import { afterAll, beforeEach, describe, expect, test } from "vitest";

const backend = await startStandIn();
const WEDNESDAY = new Date(2026, 6, 1, 12);
const MORNING = { kind: "morning", periodStart: "2026-07-01" };
const api = createApiClient({ baseUrl: backend.url });

afterAll(() => backend.close());
beforeEach(() => {
  backend.reset();
  backend.setNow(WEDNESDAY);
});

const open = (profile, rest) => databaseWith({ ...rest, profile: sampleProfile(profile) });
const sent = () => backend.requests.filter(({ path }) => path === "/briefs").map(({ body }) => body);
const stored = (db) => readRecords(db, "briefs");
const entryOn = (day, severity, fields) => sampleEntry(`2026-${day}T09:00:00+02:00`, severity, fields);

async function run(db, { kind = "morning", now = WEDNESDAY, ...changes } = {}) {
  const link = {
    api,
    isOnline: () => true,
    isShown: () => true,
    pause: async () => {},
    unitsOf: ({ units }) => units ?? "metric",
    forecast: async () => daysAhead(await api.conditions({ lat: 49.6, lon: 6.1 }, { days: 5 }), now),
    analysis: () => currentAnalysis(db, localDay(now)),
    ...changes,
  };
  const period = await readDuePeriod(db, kind, await readProfile(db), now);
  if (period) await keepBrief(db, link, period, now);
}

test("a brief is written once, with the card's conditions", async () => {
  const db = await open();
  await run(db);
  await run(db);
  expect(sent()).toHaveLength(1);
  expect(sent()[0].days.find(({ offset }) => offset === 0).conditions.pollen.grass).toBe(5);
  expect(await stored(db)).toMatchObject([{ ...MORNING, status: "ready", writer: "phrases", language: "en" }]);
});

test("nothing is due before the brief time", async () => {
  await run(await open({ briefTime: "12:01" }));
  expect(backend.requests).toEqual([]);
});

test("the weekly brief covers the Monday to Sunday before, and is not written again that week", async () => {
  const db = await open({}, { entries: ["06-22", "06-28", "06-29"].map((day, n) => entryOn(day, n + 1)) });
  await run(db, { kind: "weekly" });
  await run(db, { kind: "weekly", now: new Date(2026, 6, 5, 12) });
  const logged = ({ days }) => days.flatMap(({ offset, severity }) => (severity ? `${offset}: ${severity}` : []));
  expect(sent().map(logged)).toEqual([["-7: 1", "-1: 2"]]);
  expect(await stored(db)).toMatchObject([{ kind: "weekly", periodStart: "2026-06-22", status: "ready" }]);
});

describe("a failure", () => {
  test.each([
    ["a 500", { status: 500 }, 3],
    ["a timeout", { delayMs: 2000 }, 3],
    ["a dropped connection", { reply: "drop" }, 3],
    ["a hotel's login page", { reply: "garbage" }, 3],
    ["a refusal", { status: 400 }, 1],
  ])("by %s stands until the brief is tried again", async (_, fault, requests) => {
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

  test("can be made up by the second retry", async () => {
    const db = await open();
    backend.fail("/briefs", { status: 503, times: 2 });
    await run(db);
    expect(await stored(db)).toMatchObject([{ status: "ready" }]);
  });

  test("leaves it pending while offline, also if the connection goes midway or in the background", async () => {
    const db = await open();
    await run(db, { isOnline: () => false });
    expect(sent()).toEqual([]);
    backend.fail("/briefs", { reply: "drop" });
    await run(db, { isOnline: () => sent().length === 0 });
    await run(db, { isUnattended: true });
    expect(sent()).toHaveLength(2);
    expect(await stored(db)).toMatchObject([{ status: "pending" }]);
  });

  test("of the forecast leaves the morning brief unwritten", async () => {
    await expect(run(await open(), { forecast: async () => [] })).rejects.toThrow("forecast");
    expect(sent()).toEqual([]);
  });

  test("does not send a diary again that was switched out before the retry", async () => {
    const db = await open({}, { entries: [entryOn("06-30", 4)] });
    backend.fail("/briefs", { status: 500, times: 1 });
    await run(db, { pause: () => changeProfile(db, { diaryInBriefs: false }) });
    expect(sent().map(({ days }) => days.some(({ severity }) => severity !== null))).toEqual([true, false]);
  });
});

describe("a change in the facts", () => {
  const WEEK = [2, 2, 5, 5, 5, 1].map((severity, n) =>
    entryOn(`06-${22 + n}`, severity, { triggerTags: severity === 5 ? ["cat"] : [] }),
  );
  const CAT = { id: "cat", label: "Cat", isDefault: false };

  test.each([
    ["morning", "the forecast", () => backend.setConditions({ pollen: { grass: 9.9 } })],
    ["morning", "the sensitivities", (db) => changeProfile(db, { sensitivities: [] })],
    [
      "morning",
      "the language, after a later brief time",
      (db) => changeProfile(db, { language: "de", briefTime: "18:00" }),
    ],
    ["morning", "the units", (db) => changeProfile(db, { units: "us" })],
    ["morning", "yesterday", (db) => putRecords(db, "entries", [entryOn("06-30", 4)])],
    ["weekly", "Sunday", (db) => putRecords(db, "entries", [entryOn("06-28", 5)])],
    ["weekly", "a deleted day", (db) => deleteEntry(db, WEEK[0].id)],
    ["weekly", "a named tag", (db) => putTag(db, { ...CAT, label: "Dog" })],
    ["weekly", "the diary's switch", (db) => changeProfile(db, { diaryInBriefs: false })],
  ])("marks the %s brief for %s, and has it written when next shown", async (kind, _, change) => {
    const db = await open({}, { entries: WEEK, tags: [CAT] });
    backend.setBrief("Old.");
    await run(db, { kind });
    backend.setBrief("New.");
    await change(db);
    await run(db, { kind, isShown: () => false });
    await run(db, { kind, isOnline: () => false });
    expect(await stored(db)).toMatchObject([{ status: "pending", text: "Old." }]);
    await run(db, { kind });
    expect(await stored(db)).toMatchObject([{ status: "ready", text: "New." }]);
    expect(sent()).toHaveLength(2);
  });

  test("that is undone, or that the brief does not state, sends nothing", async () => {
    const db = await open();
    await run(db);
    await changeProfile(db, { language: "de" });
    await run(db, { isShown: () => false });
    await changeProfile(db, { language: "en" });
    backend.setConditions({ tempMinC: 3, pollen: { tree: 9 } });
    await run(db);
    expect(await stored(db)).toMatchObject([{ status: "ready" }]);
    expect(sent()).toHaveLength(1);
  });

  test("counts for a finding that is gone", async () => {
    const db = await open({}, simulateDiary({ days: 150 }));
    await run(db, { kind: "weekly" });
    expect(sent()[0].findings).not.toEqual([]);
    await db.write("entries", "DELETE FROM entries WHERE day < '2026-06-15'");
    await run(db, { kind: "weekly" });
    expect(sent()).toHaveLength(2);
  });

  test("does not count for today's own entries, though they unlock Insights", async () => {
    const entries = [11, 13, 15, 18, 20, 23, 25, 28, 30].map((day) => entryOn(`06-${day}`, day % 4));
    const db = await open({}, { entries });
    await run(db);
    const today = entryOn("07-01", 5);
    await putRecords(db, "entries", [today]);
    await run(db);
    await run(db);
    await deleteEntry(db, today.id);
    await run(db);
    expect(sent()).toHaveLength(1);

    // The same unlock from an earlier day is news.
    await putRecords(db, "entries", [entryOn("06-12", 5)]);
    await run(db);
    expect(sent()[1].outlook).toEqual(expect.any(Number));
  });
});
