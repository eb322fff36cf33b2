import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { sampleEntry } from "../../../tools/src/simulation";
import * as domain from "../src";

const SEEDED = { seed: 22, numRuns: 300 };
const DAY = "2026-06-30";
const NO_TESTS = { tagTest: null, pastTagTests: [] };
const daily = (id, from = null, until = null) => ({ id, name: id, kind: "other", courses: [{ from, until }] });
const applied = (entries, changes) =>
  entries.map((entry) => ({ ...entry, ...changes.find(({ id }) => id === entry.id) }));
const summaryOf = (entries) => domain.summariseDays(entries)[0];

const details = fc
  .record({
    medicines: fc.subarray(["spray", "tablet", "reliever"]),
    medication: fc.constantFrom(null, false),
    cat: fc.constantFrom(undefined, "ticked", true, false),
    ill: fc.constantFrom(null, true, false),
  })
  .map(({ medicines, medication, cat, ill }) => ({
    medicines,
    medication: medicines.length > 0 || medication,
    triggerTags: cat ? ["cat"] : [],
    tagAnswers: typeof cat === "boolean" ? { cat } : {},
    ill,
  }));
const anyDay = fc
  .array(details, { minLength: 1, maxLength: 3 })
  .map((all) => all.map((some, hour) => sampleEntry(`${DAY}T0${hour}:00:00Z`, 1, some)));
const answer = fc.constantFrom(true, false, null);

describe("whatever a day held, it then says the answer", () => {
  test("about a tag", () =>
    fc.assert(
      fc.property(anyDay, answer, (entries, yes) => {
        const { tagAnswers } = summaryOf(applied(entries, domain.answerChanges(entries, "cat", yes)));
        expect(tagAnswers.cat ?? null).toBe(yes);
      }),
      SEEDED,
    ));

  test("about a cold", () =>
    fc.assert(
      fc.property(anyDay, answer, (entries, ill) => {
        expect(summaryOf(applied(entries, domain.coldChanges(entries, ill))).ill).toBe(ill);
      }),
      SEEDED,
    ));

  test("about the usual medicines, and keeps the others", () =>
    fc.assert(
      fc.property(anyDay, fc.option(fc.subarray(["spray", "tablet"])), (entries, taken) => {
        const others = summaryOf(entries).medicineIds.filter((id) => id === "reliever");
        const after = summaryOf(applied(entries, domain.usualChanges(entries, ["spray", "tablet"], taken)));
        const named = [...others, ...(taken ?? [])];
        expect([...after.medicineIds].sort()).toEqual(named.sort());
        expect(after.medication).toBe(named.length > 0 || (taken && false));
      }),
      SEEDED,
    ));
});

test("a day is asked about the tests that covered it, and the medicines then in course", () => {
  const tests = {
    tagTest: { tagId: "cat", since: "2026-06-20" },
    pastTagTests: [{ tagId: "cat", since: "2026-06-01", until: "2026-06-10" }],
  };
  const medicines = [daily("summer", "2026-06-10", "2026-06-19"), { ...daily("gone"), removed: true }];
  const keysOn = (day) =>
    domain.questionsOn({ day, entries: [sampleEntry(`${day}T09:00:00Z`, 1)] }, tests, medicines).map(({ key }) => key);
  expect(["2026-05-31", "2026-06-10", "2026-06-19", "2026-06-20"].map(keysOn)).toEqual([
    ["cold"],
    ["cold", "tag cat", "medicines"],
    ["cold", "medicines"],
    ["cold", "tag cat"],
  ]);
  expect(domain.questionsOn({ day: DAY, entries: [] }, NO_TESTS, [daily("spray")])).toEqual([]);
});

describe("courses", () => {
  const dayAt = (step) => domain.addDays("2026-06-01", step);
  const DAYS = domain.eachDay(dayAt(-2), dayAt(32));
  const step = fc.integer({ min: 0, max: 20 });
  const anyCourses = fc.array(
    fc.tuple(fc.option(step), fc.option(fc.integer({ min: 0, max: 10 }))).map(([from, length]) => ({
      from: from === null ? null : dayAt(from),
      until: length === null ? null : dayAt((from ?? 0) + length),
    })),
    { maxLength: 4 },
  );
  const daysOf = (courses) => DAYS.filter((day) => domain.isInCourse({ courses }, day));

  test("tidying, starting and stopping change no other day", () =>
    fc.assert(
      fc.property(anyCourses, step.map(dayAt), (courses, day) => {
        const before = daysOf(courses);
        const tidy = domain.tidyCourses(courses);
        expect(tidy.flatMap((course) => daysOf([course]))).toEqual(before);
        expect(daysOf(domain.startedOn(courses, day))).toEqual(DAYS.filter((it) => it >= day || before.includes(it)));
        expect(daysOf(domain.stoppedAfter(courses, day))).toEqual(before.filter((it) => it <= day));
      }),
      SEEDED,
    ));

  test("made daily after 36 days of taking it as needed, a medicine was as needed on each of them", () => {
    const medicine = { kind: "antihistamine", courses: domain.startedOn([], "2026-07-01") };
    expect(domain.eachDay("2026-05-26", DAY).filter((day) => domain.isAsNeeded(medicine, day))).toHaveLength(36);
    expect(domain.isAsNeeded(medicine, "2026-07-01")).toBe(false);
  });

  test("a new dose takes over the course, and the days before keep the old one", () => {
    expect(domain.replacedOn(daily("10 mg", "2026-05-01"), { id: "20 mg" }, "2026-07-01")).toMatchObject([
      { id: "10 mg", removed: true, courses: [{ from: "2026-05-01", until: DAY }] },
      { id: "20 mg", courses: [{ from: "2026-07-01", until: null }] },
    ]);
  });

  test.each([
    ["2026-07-01", null, { from: "future", until: null }],
    ["0202-06-01", "0202-06-02", { from: "longAgo", until: "longAgo" }],
    ["2026-06-02", "2026-06-01", { from: null, until: "beforeStart" }],
    [null, DAY, { from: null, until: null }],
  ])("from %s until %s has the problems %j", (from, until, problems) => {
    expect(domain.dateProblems({ from, until }, DAY)).toEqual(problems);
  });
});
