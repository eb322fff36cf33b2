import fc from "fast-check";
import { addDays, IMPACTS, LANGUAGES, labelKey, MEDICINE_KINDS, SENSITIVITIES, SOURCES, SYMPTOMS } from "../../src";
import { backupSchema } from "../../src/backup";

const record = (shape, constraints) => fc.record(shape, { noNullPrototype: true, ...constraints });
const orNull = (arbitrary) => fc.option(arbitrary);
const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
const awkward = fc.constantFrom('"', "\\", "}", "'", "\n", "\0", "\u2028", "\ud83e", "🤧", "ё");
const text = (maxLength) =>
  fc.string({ unit: fc.oneof(fc.string({ unit: "binary", minLength: 1, maxLength: 1 }), awkward), maxLength });
const id = (prefix) => fc.nat(30).map((number) => `${prefix}${number}`);
const day = (span) => fc.nat(span).map((offset) => addDays("2016-01-01", offset));
const timestamp = fc
  .tuple(day(4000), fc.constantFrom("00:00:00", "12:30:15.250", "23:59:59"), fc.constantFrom("Z", "+14:00", "-09:30"))
  .map(([date, time, offset]) => `${date}T${time}${offset}`);
const point = record({ lat: tenths(-90, 90), lon: tenths(-180, 180) });
const index = orNull(tenths(0, 10));
const source = orNull(fc.constantFrom(...SOURCES));

const profile = record({
  id: id("p"),
  sensitivities: fc.subarray([...SENSITIVITIES]),
  homeLat: tenths(-90, 90),
  homeLon: tenths(-180, 180),
  homeName: text(20),
  pastHomes: fc.array(record({ until: day(4000), lat: tenths(-90, 90), lon: tenths(-180, 180) }), { maxLength: 2 }),
  language: fc.constantFrom(...LANGUAGES),
  briefTime: fc.constantFrom("00:00", "07:00", "23:59"),
  notifyBrief: fc.boolean(),
  notifyInsights: fc.boolean(),
  diaryInBriefs: fc.boolean(),
  restUntil: orNull(day(4000)),
  disclaimerAcceptedAt: timestamp,
});

const label = fc.oneof(
  fc.constantFrom("Cat", "cat", "Mowing", "Кошка"),
  text(29).map((rest) => `#${rest}`),
);

/** A few records with distinct ids and names, some of them changed since they were made. */
const named = (prefix, nameField, shape) =>
  fc
    .uniqueArray(
      record(
        { id: fc.nat(8).map((number) => prefix + number), [nameField]: label, ...shape, updatedAt: timestamp },
        { requiredKeys: ["id", nameField, ...Object.keys(shape)] },
      ),
      { selector: (item) => item.id, maxLength: 6 },
    )
    .filter((list) => new Set(list.map((item) => labelKey(item[nameField]))).size === list.length);

const tags = named("t", "label", { isDefault: fc.constant(false), removed: fc.boolean() });
const medicines = named("m", "name", {
  kind: fc.constantFrom(...MEDICINE_KINDS),
  courses: fc.subarray([
    { from: null, until: "2025-08-31" },
    { from: "2026-03-01", until: null },
  ]),
});
const remedies = named("r", "label", { from: day(2) });

const entry = (tagIds, medicineIds) =>
  fc
    .tuple(
      record({
        id: id("e"),
        loggedAt: timestamp,
        severity: fc.nat(5),
        symptoms: record(Object.fromEntries(SYMPTOMS.map((code) => [code, fc.nat(3)])), { requiredKeys: [] }),
        triggerTags: fc.subarray(tagIds),
        medication: orNull(fc.boolean()),
        medicines: fc.subarray(medicineIds),
        impact: orNull(fc.subarray([...IMPACTS])),
        ill: orNull(fc.boolean()),
        note: text(280),
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
      orNull(point),
      fc.subarray(tagIds),
    )
    .map(([fields, place, asked]) => ({
      ...fields,
      ...place,
      tagAnswers: Object.fromEntries(asked.map((tagId) => [tagId, fields.triggerTags.includes(tagId)])),
    }));

const idsOf = (list) => list.map((item) => item.id);

const conditions = record({
  date: day(5),
  lat: fc.constantFrom(49.6, -33.9),
  lon: fc.constant(6.1),
  pollen: record({ tree: index, grass: index, weed: index, mould: index }),
  aqi: orNull(fc.nat(500)),
  tempMaxC: orNull(tenths(-40, 50)),
  dustMiteRisk: index,
  source: record({ pollen: source, weather: source, air: source }),
  fetchedAt: timestamp,
});

const place = record({
  id: id("s"),
  name: text(20),
  lat: tenths(-90, 90),
  lon: tenths(-180, 180),
  providerId: id("g"),
  createdAt: timestamp,
});

const brief = record({
  id: id("b"),
  kind: fc.constantFrom("morning", "weekly"),
  periodStart: day(5),
  text: text(100),
  status: fc.constant("ready"),
  createdAt: timestamp,
});

/** Any diary that the app could hold. Ids, labels and days come from small sets, so that two diaries overlap. */
export const anyBackup = fc.tuple(tags, medicines).chain(([ownTags, ownMedicines]) =>
  record({
    exportedAt: timestamp,
    profile: fc
      .tuple(profile, fc.subarray(idsOf(ownTags)), fc.subarray(idsOf(ownTags)))
      .map(([fields, leftOutTags, tested]) => ({
        ...fields,
        leftOutTags,
        pastTagTests: tested.map((tagId) => ({ tagId, since: "2016-03-01", until: "2016-04-01" })),
      })),
    remedies,
    entries: fc.uniqueArray(entry(idsOf(ownTags), idsOf(ownMedicines)), { selector: (item) => item.id }),
    conditions: fc.uniqueArray(conditions, { selector: ({ date, lat }) => date + lat }),
    places: fc.uniqueArray(place, { selector: (item) => item.providerId, maxLength: 10 }),
    briefs: fc.uniqueArray(brief, { selector: ({ kind, periodStart }) => kind + periodStart }),
  }).map((rest) =>
    backupSchema.parse({ format: "allergy-diary", version: 3, tags: ownTags, medicines: ownMedicines, ...rest }),
  ),
);
