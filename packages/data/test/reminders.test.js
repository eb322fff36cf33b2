import { expect, test } from "vitest";
import { sampleProfile } from "../../../tools/src/simulation";
import { databaseWith } from "../../../tools/src/sqlite";
import { changeEntries, readEntries } from "../src";
import { answerReminder } from "../src/reminders";

const EVENING = new Date("2026-07-01T20:05");
const none = { day: "2026-07-01", severity: 0, deliveredAt: 1 };
const newDiary = () => databaseWith({ profile: sampleProfile() });
const stored = async (db) => (await readEntries(db)).map(({ loggedAt, severity }) => [loggedAt.slice(0, 16), severity]);

test.each([
  ["that evening", EVENING, "2026-07-01T20:05"],
  ["next morning", new Date("2026-07-02T07:10"), "2026-07-01T20:00"],
])("a button tapped %s logs the reminder's day once, and records nothing else", async (_, now, loggedAt) => {
  const db = await newDiary();
  await Promise.all([answerReminder(db, none, now), answerReminder(db, none, now)]);
  expect(await stored(db)).toEqual([[loggedAt, 0]]);
  expect(await readEntries(db)).toMatchObject([{ symptoms: {}, medication: null, impact: null, ill: null }]);
});

test("a tap that is reported again does not undo an Undo, but a new reminder can be answered", async () => {
  const db = await newDiary();
  await (await answerReminder(db, none, EVENING)).undo();
  expect(await answerReminder(db, none, EVENING)).toBeNull();
  expect(await stored(db)).toEqual([]);
  await answerReminder(db, { ...none, deliveredAt: 2 }, EVENING);
  expect(await stored(db)).toHaveLength(1);
});

test("the other button corrects the entry, and its Undo brings the first number back", async () => {
  const db = await newDiary();
  await answerReminder(db, none, EVENING);
  const { undo } = await answerReminder(db, { ...none, severity: 1 }, EVENING);
  await answerReminder(db, none, EVENING);
  expect(await stored(db)).toEqual([["2026-07-01T20:05", 1]]);
  await undo();
  expect(await stored(db)).toEqual([["2026-07-01T20:05", 0]]);
});

test("an entry that was moved to another day is left alone", async () => {
  const db = await newDiary();
  const { entry } = await answerReminder(db, none, EVENING);
  await changeEntries(db, [{ id: entry.id, loggedAt: "2026-06-30T20:00:00+02:00" }], EVENING);
  await answerReminder(db, { ...none, severity: 1, deliveredAt: 2 }, EVENING);
  expect(await stored(db)).toEqual([
    ["2026-06-30T20:00", 0],
    ["2026-07-01T20:05", 1],
  ]);
});
