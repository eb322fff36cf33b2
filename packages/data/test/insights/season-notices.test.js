import { eachDay } from "@allergy-diary/domain";
import { expect, test } from "vitest";
import { sampleEntry, sampleProfile } from "../../../../tools/src/simulation";
import { databaseWith } from "../../../../tools/src/sqlite";
import { changeProfile, putRecords, readProfile } from "../../src";
import {
  currentAnalysis,
  dismissQuestionOffer,
  dismissSeasonNews,
  questionOfferQuery,
  seasonNewsQuery,
  settleQuestionOffer,
  settleSeasonNotices,
} from "../../src/insights";

const entriesOf = (from, to, severityOn) =>
  eachDay(from, to).map((day) => sampleEntry(`${day}T20:00:00+02:00`, severityOn(day)));
const summer = (start = "2026-05-20") =>
  entriesOf("2026-04-01", "2026-08-15", (day) => (day >= start && day <= "2026-07-15" ? 3 : 0));

async function phoneWith(entries, profile) {
  const db = await databaseWith({ profile: sampleProfile(profile), entries });
  const scheduled = new Map();
  const notifier = {
    schedule: async (id, moment) => Boolean(scheduled.set(id, moment)),
    cancel: async (id) => void scheduled.delete(id),
  };
  /** Runs the job, and gives Home's news. */
  async function open(day) {
    await settleSeasonNotices(db, await currentAnalysis(db, day), notifier, new Date(`${day}T12:00`));
    return seasonNewsQuery(db, day).queryFn();
  }
  return { db, open, moments: () => [...scheduled.values()] };
}

test("the notice is left with the system months ahead, and follows the diary and the toggle", async () => {
  const { db, open, moments } = await phoneWith(summer());
  await open("2026-08-16");
  expect(moments()).toEqual([new Date("2027-04-29T07:00")]);
  await putRecords(db, "entries", summer("2026-05-10"));
  await open("2026-08-16");
  expect(moments()).toEqual([new Date("2027-04-19T07:00")]);
  await changeProfile(db, { notifyInsights: false });
  await open("2026-08-16");
  expect(moments()).toEqual([]);
});

test("a notice that has come is not sent again when a correction moves the season", async () => {
  const { db, open, moments } = await phoneWith(summer());
  await open("2026-08-16");
  await open("2027-04-30");
  await putRecords(db, "entries", summer("2026-05-28"));
  await open("2027-04-30");
  expect(moments()).toEqual([new Date("2027-04-29T07:00")]);
  await open("2027-08-01");
  expect(moments()).toEqual([new Date("2028-05-07T07:00")]);
});

test("Home has the summary once, and the start of the last season before the next", async () => {
  const { db, open } = await phoneWith(summer());
  const ended = await open("2026-08-16");
  expect(ended).toMatchObject({ kind: "ended", season: { from: "2026-05-20" } });
  await dismissSeasonNews(db, ended);
  await putRecords(
    db,
    "entries",
    entriesOf("2026-07-16", "2026-07-18", () => 3),
  );
  expect([await open("2026-08-17"), await open("2027-04-28")]).toEqual([null, null]);

  const coming = await open("2027-04-29");
  expect(coming).toMatchObject({ kind: "coming", coming: { last: { from: "2026-05-20" } } });
  await dismissSeasonNews(db, coming);
  expect(await open("2027-05-05")).toBeNull();
  expect(await open("2028-05-05")).toMatchObject({ kind: "coming" });
});

test.each([
  ["2027-05-10", "2027-04-29"],
  ["2026-08-16", "2026-08-16"],
  [null, null],
])("a rest until %s then ends on %s", async (restUntil, expected) => {
  const { db, open } = await phoneWith(summer(), { restUntil });
  await open("2026-08-16");
  expect((await readProfile(db)).restUntil).toBe(expected);
});

test("a daily question is offered from the third logged day to the eighth, unless it is dismissed", async () => {
  const { db } = await phoneWith([]);
  async function offerAfter(days) {
    await putRecords(db, "entries", summer().slice(0, days));
    await settleQuestionOffer(db, await currentAnalysis(db, "2026-04-12"));
    return questionOfferQuery(db).queryFn();
  }
  const offers = [await offerAfter(2), await offerAfter(3), await offerAfter(8), await offerAfter(9)];
  expect(offers).toEqual(["none", "open", "open", "none"]);
  await dismissQuestionOffer(db);
  expect(await offerAfter(9)).toBe("dismissed");
});
