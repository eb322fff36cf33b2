import { EMPTY_DRAFT } from "@allergy-diary/domain";
import { expect, test } from "vitest";
import { sampleEntry, sampleProfile } from "../../../tools/src/simulation";
import { databaseWith } from "../../../tools/src/sqlite";
import * as data from "../src";

const NOW = new Date("2026-07-01T12:00:00+02:00");
const diaryOf = (...entries) => databaseWith({ profile: sampleProfile(), entries });
const on = (day, details) => sampleEntry(`${day}T08:00:00+02:00`, 1, { id: day, ...details });

test.each([{ symptoms: { cough: 0 } }, { triggerTags: ["dust"] }, { medication: true }, { impact: [] }])(
  "the entry to repeat is the latest with details, such as %j, that is not in the future",
  async (details) => {
    const db = await diaryOf(
      on("2026-06-01", { symptoms: { sneezing: 1 } }),
      on("2026-06-02", details),
      on("2026-06-03", { note: "Only a note" }),
      on("2026-06-04", { triggerTags: ["pets"], tagAnswers: { pets: true } }),
      on("2026-06-05"),
      on("2027-06-30", { symptoms: { wheeze: 3 } }),
    );
    expect((await data.readLastDetailedEntry(db, NOW)).id).toBe("2026-06-02");
  },
);

test("a one-tap day is not repeated for its usual medicines or its 'none', but is for one taken as needed", async () => {
  const spray = { id: "spray", name: "Spray", kind: "other", courses: [{ from: "2026-06-03", until: "2026-06-04" }] };
  const taken = { medication: true, medicines: ["spray"] };
  const entries = [on("2026-06-02", taken), on("2026-06-03", taken), on("2026-06-04", taken)];
  const db = await databaseWith({
    profile: sampleProfile(),
    medicines: [spray],
    entries: [...entries, on("2026-06-05", { medication: false })],
  });
  expect((await data.readLastDetailedEntry(db, NOW)).id).toBe("2026-06-02");
});

test("a day follows a cold if the last logged day was one, up to a week before", async () => {
  const cold = { ill: true };
  const days = ["2026-06-02", "2026-06-03", "2026-06-17", "2026-06-28"];
  const db = await diaryOf(
    on("2026-06-01", cold),
    on("2026-06-10", cold),
    on("2026-06-20", cold),
    ...days.map((day) => on(day)),
  );
  const asked = await data.askedDaysQuery(db, days).queryFn();
  expect(asked.map(({ followsCold }) => followsCold)).toEqual([true, false, true, false]);
});

test("there is nothing to repeat in a diary of single taps and mistyped years", async () => {
  const db = await diaryOf(on("2026-06-05"), on("0002-06-05", { medication: true }));
  expect(await data.readLastDetailedEntry(db, NOW)).toBeNull();
});

test("taking a change back leaves later changes alone, and brings back no deleted entry", async () => {
  const db = await diaryOf(on("2026-06-01"));
  const undo = await data.changeEntries(
    db,
    [
      { id: "2026-06-01", medication: false },
      { id: "gone", severity: 5 },
    ],
    NOW,
  );
  await data.changeEntries(db, [{ id: "2026-06-01", severity: 4 }], NOW);
  await data.changeEntries(db, undo, NOW);
  expect(await data.readEntries(db)).toMatchObject([{ severity: 4, medication: null }]);
});

test("an entry that is refused stores none of its new tags", async () => {
  const db = await diaryOf();
  const draft = { ...EMPTY_DRAFT, severity: 1, loggedAt: "0002-01-04T03:54:00.000-04:56.03333333333336" };
  const tag = { id: "hay", label: "Hay", isDefault: false, removed: false };
  await expect(data.saveEntry(db, "new", draft, NOW, [tag])).rejects.toThrow();
  expect((await data.readTags(db)).map(({ id }) => id)).not.toContain("hay");
});

test("each tag's uses are counted", async () => {
  const db = await diaryOf(
    on("2026-06-01", { triggerTags: ["smoke"] }),
    on("2026-06-02", { triggerTags: ["smoke", "dust"] }),
  );
  expect((await data.usesQuery(db).queryFn()).tags).toEqual({ smoke: 2, dust: 1 });
});
