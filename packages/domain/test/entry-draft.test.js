import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { sampleEntry } from "../../../tools/src/simulation";
import * as domain from "../src";

const { answerChanges, draftOf, EMPTY_DRAFT, labelProblem, likelyTimeOf, problemsOf, repeated, timestampAt } = domain;
const NOW = new Date("2026-07-01T12:00:00-04:00");

beforeEach(() => vi.stubEnv("TZ", "America/New_York"));
afterEach(() => vi.unstubAllEnvs());

describe("a mistyped year", () => {
  const problemAt = (wallClock, original) =>
    problemsOf({ ...EMPTY_DRAFT, loggedAt: timestampAt(wallClock) }, NOW, original).time;

  test.each([
    ["0002-01-04T03:54", "tooOld"],
    ["0202-01-04T03:54", "tooOld"],
    ["1850-01-04T03:54", "tooOld"],
    ["2062-01-04T03:54", "future"],
    ["20261-01-04T03:54", "invalid"],
    ["2026-02-30T03:54", "invalid"],
  ])("%s is refused as %s", (wallClock, problem) => expect(problemAt(wallClock)).toBe(problem));

  test("must be mended, to as much as a year before the entry was made", () => {
    const entry = sampleEntry("0002-01-04T03:54:00-04:56", 2, { createdAt: "2025-01-05T08:00:00-05:00" });
    expect(problemsOf(draftOf(entry), NOW, entry).time).toBe("tooOld");
    expect(likelyTimeOf(entry, NOW)).toBe("2025-01-04T03:54:00.000-05:00");
    expect(problemAt("2025-01-04T03:54", entry)).toBeUndefined();
  });

  test.each([
    ["2027-06-30T08:00:00-04:00", "2026-06-30T08:00:00.000-04:00"],
    ["2026-08-01T08:00:00-04:00", "2026-07-01T12:00:00.000-04:00"],
    ["2028-02-29T08:00:00-05:00", "2026-07-01T12:00:00.000-04:00"],
  ])("a clock that said %s suggests %s", (loggedAt, suggestion) => {
    expect(likelyTimeOf(sampleEntry(loggedAt, 2), NOW)).toBe(suggestion);
  });
});

test("the day before is offered from midnight until 04:00", () => {
  const offer = (time) => domain.endOfDayBefore(new Date(`2026-07-02T${time}`));
  expect([offer("00:00"), offer("03:59")]).toEqual(Array(2).fill("2026-07-01T23:59:00.000-04:00"));
  expect([offer("04:00"), offer("23:59")]).toEqual([null, null]);
});

describe("same as last time", () => {
  const last = sampleEntry("2026-06-30T09:00:00-04:00", 4, {
    symptoms: { cough: 3, itchyNose: 1 },
    triggerTags: ["dust", "cat", "gone"],
    tagAnswers: { cat: true },
    medication: true,
    medicines: ["pill", "gone"],
    impact: [],
    note: "Attic",
  });
  const isOffered = (id) => !["gone", "itchyNose"].includes(id);

  test("repeats neither the note, nor answers, nor what is no longer offered", () => {
    const details = {
      symptoms: { cough: 3 },
      triggerTags: ["dust"],
      medication: true,
      medicines: ["pill"],
      impact: [],
    };
    expect(repeated(EMPTY_DRAFT, last, isOffered)).toEqual({ ...EMPTY_DRAFT, severity: 4, ...details });
    expect(repeated(EMPTY_DRAFT, { ...last, medicines: ["gone"] }, isOffered).medication).toBeNull();
  });

  test("wipes nothing that was filled in", () => {
    const filled = { severity: 0, symptoms: { cough: 0 }, medication: false, impact: ["sleep"], note: "Mine" };
    const draft = { ...EMPTY_DRAFT, ...filled, triggerTags: ["pets"] };
    expect(repeated(draft, last, isOffered)).toEqual({ ...draft, triggerTags: ["pets", "dust"] });
  });
});

test.each([true, false])("the answer %s is what the day then says, whatever was ticked", (yes) => {
  const entries = ["08", "20"].map((hour) => sampleEntry(`2026-06-30T${hour}:00:00Z`, 1, { triggerTags: ["cat"] }));
  const changes = answerChanges(entries, "cat", yes);
  const answered = entries.map((entry) => ({ ...entry, ...changes.find(({ id }) => id === entry.id) }));
  expect(domain.summariseDays(answered)).toMatchObject([{ tagAnswers: { cat: yes }, tagIds: yes ? ["cat"] : [] }]);
});

test("ticks and answers stay consistent", () => {
  const details = { ...EMPTY_DRAFT, tagAnswers: { cat: true, dog: false, hay: false } };
  expect(domain.withTags(details, ["dog"]).tagAnswers).toEqual({ dog: true, hay: false });
});

describe("tags", () => {
  const defaults = domain.DEFAULT_TAGS.map((id) => ({ id, label: id, isDefault: true }));
  const own = { id: "own", label: "Bedding", isDefault: false };

  test.each(["\u200b", "\u200d \ufe0f", "\u3164", "\u2800", "\u202e", "\0"])("%j is no name", (label) => {
    expect(labelProblem(label)).toBe("empty");
  });

  test("invisible marks make no second tag, and an emoji keeps its joiners", () => {
    expect(domain.labelKey("\ufeffC\u200ba\u00adt\t")).toBe("cat");
    expect(domain.tidyLabel("🐈‍⬛\u200b")).toBe("🐈‍⬛");
  });

  test("a default is told from an own tag of the same name", () => {
    const names = domain.tagNames([...defaults, own], domain.capitalise);
    expect([names.get("own"), names.get("bedding"), names.get("dust")]).toEqual(["Bedding", "Bedding (2)", "Dust"]);
  });

  test("the most used lead, then the person's own, then the defaults that suit them", () => {
    const first = (sensitivities, uses = {}) =>
      domain
        .orderTags([...defaults, own], uses, sensitivities)
        .slice(0, 4)
        .map(({ id }) => id);
    expect(first(["dustMite"])).toEqual(["own", "bedding", "dampRoom", "sleepingAway"]);
    expect(first(["grass"], { smoke: 1 })).toEqual(["smoke", "own", "outdoors", "pets"]);
  });
});
