import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { NO_DETAILS } from "../../src";
import { briefInput, dueMorning, dueWeekly, fillPlaceholders } from "../../src/brief";

const HOME = { lat: 49.6, lon: 6.1 };
const TRIP = { lat: 41.4, lon: 2.2 };
const stored = (date, place, grass) => ({
  date,
  ...place,
  pollen: { tree: 1, grass, weed: 2, mould: null },
  dominant: "grass",
  aqi: 40,
  tempMaxC: 24,
  tempMinC: 13,
  humidityPct: 61,
  precipMm: 0,
  windKph: 12,
  dustMiteRisk: 4,
  source: { pollen: "forecast", weather: "forecast", air: "forecast" },
  fetchedAt: `${date}T07:00:00+02:00`,
});
const entry = (loggedAt, severity, fields) => ({
  id: `secret-${loggedAt}`,
  loggedAt,
  severity,
  ...NO_DETAILS,
  symptoms: { cough: 2 },
  medication: true,
  medicines: ["secret-spray"],
  impact: ["sleep"],
  tagAnswers: { "secret-1": false },
  note: "secret note",
  ...fields,
});
const diary = (diaryInBriefs) => ({
  profile: {
    id: "secret-profile",
    sensitivities: ["grass"],
    homeLat: HOME.lat,
    homeLon: HOME.lon,
    homeName: "Secret town",
    pastHomes: [],
    language: "de",
    diaryInBriefs,
  },
  tags: [
    { id: "secret-1", label: "Secret unused", isDefault: false },
    { id: "secret-2", label: "Secret Anna's cat", isDefault: false },
    { id: "pets", label: "Pets", isDefault: true },
    { id: "dust", label: "Secret attic", isDefault: false },
  ],
  entries: [
    entry("2026-06-16T23:30:00-07:00", 2, { triggerTags: ["secret-2", "pets", "gone"] }),
    entry("2026-06-16T08:00:00-07:00", 4, TRIP),
  ],
  conditions: new Map([stored("2026-06-16", TRIP, 9), stored("2026-06-17", HOME, 7)].map((day) => [day.date, day])),
  units: "metric",
  analysis,
});
const analysis = {
  unlocked: true,
  findings: [
    { kind: "tag", factor: "Secret attic", tagId: "dust", effect: 1.26, evidence: "strong", daysWith: 9 },
    { kind: "condition", factor: "wind>20", tagId: null, effect: 1, evidence: "hint" },
  ],
  betterDays: [{ kind: "condition", factor: "rain>1", tagId: null, effect: -1.5, evidence: "likely" }],
  outlook: [
    { day: "2026-06-16", severity: 1 },
    { day: "2026-06-17", severity: 2.7 },
  ],
};
const MORNING = { kind: "morning", periodStart: "2026-06-17" };

describe("a brief's input", () => {
  test("holds each day's highest severity, codes, placeholders and backed findings", () => {
    const { request, labels } = briefInput(MORNING, diary(true));
    expect(request.days.find(({ offset }) => offset === -1)).toMatchObject({
      severity: 4,
      tags: ["own:1", "pets"],
      conditions: { pollen: { grass: 9 } },
    });
    expect(request.outlook).toBe(2.7);
    expect(request.findings).toEqual([
      { kind: "tag", factor: "own:2", effect: 1.3, evidence: "strong" },
      { kind: "condition", factor: "rain>1", effect: -1.5, evidence: "likely" },
    ]);
    expect([...labels.values()]).toEqual(["Secret Anna's cat", "Secret attic"]);
    expect(JSON.stringify(request)).not.toMatch(/secret|2026|49\.6|41\.4|cough|medic|sleep/i);
  });

  test("with the diary switched out, is that of an empty diary", () => {
    const empty = { ...diary(true), entries: [], tags: [], analysis: null };
    expect(briefInput(MORNING, diary(false))).toEqual(briefInput(MORNING, empty));
  });

  test("leaves the morning's own entries out", () => {
    const entries = [...diary(true).entries, entry("2026-06-17T06:00:00+02:00", 5)];
    expect(briefInput(MORNING, { ...diary(true), entries })).toEqual(briefInput(MORNING, diary(true)));
  });

  test("sends a day with a cold as a day without an entry, and a day that was no cold as it is", () => {
    const withIll = (ill) => ({
      ...diary(true),
      entries: [...diary(true).entries, entry("2026-06-16T12:00:00-07:00", 1, { ill })],
    });
    for (const period of [MORNING, { kind: "weekly", periodStart: "2026-06-15" }]) {
      expect(briefInput(period, withIll(true))).toEqual(briefInput(period, { ...diary(true), entries: [] }));
      expect(briefInput(period, withIll(false))).toEqual(briefInput(period, diary(true)));
    }
  });

  test("gives the outlook of the day on Home's card, where the place's date is not the phone's", () => {
    const conditions = new Map([["2026-06-17", stored("2026-06-16", TRIP, 9)]]);
    expect(briefInput(MORNING, { ...diary(true), conditions }).request.outlook).toBe(1);
  });

  test("says when a finding rests on the typical season", () => {
    const findings = [{ kind: "condition", factor: "grass>6", effect: 2, evidence: "likely", estimated: true }];
    const { request } = briefInput(MORNING, { ...diary(true), analysis: { ...analysis, findings } });
    expect(request.findings[0]).toEqual(findings[0]);
  });

  test("counts a week from the Monday after it, with the week before", () => {
    const { request } = briefInput({ kind: "weekly", periodStart: "2026-06-15" }, diary(true));
    expect([request.days[0].offset, request.days.at(-1).offset]).toEqual([-14, -1]);
    expect(request.days.filter(({ severity }) => severity !== null).map(({ offset }) => offset)).toEqual([-6]);
  });
});

describe("filling placeholders", () => {
  test("puts each label in as it is", () => {
    const labels = new Map([
      ["own:1", "$& own:12"],
      ["own:12", "Cat"],
    ]);
    expect(fillPlaceholders("At 2.5, “own:1”. Or “own:12”! Or “own:9”.", labels)).toBe(
      "At 2.5, “$& own:12”. Or “Cat”! Or “…”.",
    );
  });

  test("ends on a whole sentence within the limit", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), fc.string({ minLength: 1, maxLength: 30 }), (count, label) => {
        const filled = fillPlaceholders("Worse with “own:1”. ".repeat(count), new Map([["own:1", label]]));
        expect([...filled].length).toBeLessThanOrEqual(1200);
        expect(filled.endsWith("”.")).toBe(true);
      }),
      { seed: 7 },
    );
  });
});

describe("what is due", () => {
  test("the morning brief, from the brief time on the device's clock", () => {
    expect(dueMorning({ briefTime: "07:00" }, new Date(2026, 5, 17, 6, 59))).toBeNull();
    expect(dueMorning({ briefTime: "07:00" }, new Date(2026, 5, 17, 7, 0))).toEqual(MORNING);
    expect(dueMorning({ briefTime: "07:00" }, new Date(2026, 5, 17, 23, 59))).toEqual(MORNING);
  });

  test("the weekly brief, from Monday, for the Monday to Sunday before", () => {
    expect(dueWeekly({ diaryInBriefs: true }, "2026-06-01", new Date(2026, 5, 21, 23, 59)).periodStart).toBe(
      "2026-06-08",
    );
    expect(dueWeekly({ diaryInBriefs: true }, "2026-06-01", new Date(2026, 5, 22, 0, 0)).periodStart).toBe(
      "2026-06-15",
    );
    expect(dueWeekly({ diaryInBriefs: true }, "2026-06-22", new Date(2026, 5, 28))).toBeNull();
  });

  test("with the diary switched out, the weekly brief, from the Monday after onboarding", () => {
    const profile = { diaryInBriefs: false, disclaimerAcceptedAt: "2026-06-17T08:00:00+02:00" };
    expect(dueWeekly(profile, "2020-01-01", new Date(2026, 5, 21))).toBeNull();
    expect(dueWeekly(profile, null, new Date(2026, 5, 22)).periodStart).toBe("2026-06-15");
    expect(dueWeekly(profile, null, new Date(2025, 5, 23)).periodStart).toBe("2025-06-16");
  });
});
