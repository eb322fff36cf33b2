import { z } from "zod";
import { characterCount } from "./text";
import {
  IMPACTS,
  LANGUAGES,
  LIMITS,
  MEDICINE_KINDS,
  RATINGS,
  SENSITIVITIES,
  SEVERITIES,
  SOURCES,
  SYMPTOMS,
  UNIT_SYSTEMS,
} from "./vocabulary";

const id = z.string().min(1);
const timestamp = z.iso.datetime({ offset: true });
const clockTime = z.iso.time({ precision: -1 });
const day = z.iso.date();
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const reading = z.number().nullable().default(null);
const index = z.number().min(0).max(10).nullable().default(null);
const source = z.enum(SOURCES).nullable().default(null);
/** The ids that a record has in other diaries, where a restore matched it by name. */
const sameAs = z.array(id).optional();
const textUpTo = (limit: number) =>
  z.string().refine((text) => characterCount(text) <= limit, `Too long: at most ${limit} characters`);

export const isTimestamp = (text: string) => timestamp.safeParse(text).success;

export const profileSchema = z.object({
  id,
  sensitivities: z.array(z.enum(SENSITIVITIES)),
  homeLat: latitude.nullable().default(null),
  homeLon: longitude.nullable().default(null),
  homeName: z.string().nullable().default(null),
  /** Oldest first. Each was home on the days before its `until`. */
  pastHomes: z.array(z.object({ until: day, lat: latitude, lon: longitude })).default([]),
  language: z.enum(LANGUAGES),
  briefTime: clockTime.default("07:00"),
  notifyBrief: z.boolean(),
  notifyInsights: z.boolean(),
  notifyReminder: z.boolean().default(false),
  reminderTime: clockTime.default("20:00"),
  diaryInBriefs: z.boolean().default(true),
  extraSymptoms: z.boolean().default(false),
  /** Null follows the phone. */
  units: z.enum(UNIT_SYSTEMS).nullable().default(null),
  /** The tag that the app asks about after each day's first log. */
  tagTest: z.object({ tagId: id, since: day }).nullable().default(null),
  /** The stretches in which a tag was asked about before, oldest first. `until` is the last day. */
  pastTagTests: z.array(z.object({ tagId: id, since: day, until: day })).default([]),
  /** The tags that the doctor's report leaves out. */
  leftOutTags: z.array(id).default([]),
  /** The daily notifications rest on the days before this one. */
  restUntil: day.nullable().default(null),
  disclaimerAcceptedAt: timestamp,
});
export type Profile = z.infer<typeof profileSchema>;

/** All that an entry can say beyond its severity. A field at its default is not recorded. */
export const entryDetailsSchema = z.object({
  symptoms: z.partialRecord(z.enum(SYMPTOMS), z.literal(RATINGS)).default({}),
  triggerTags: z.array(id).default([]),
  /** The person's yes or no for each tag that the app asked about. A yes is in `triggerTags` too. */
  tagAnswers: z.record(id, z.boolean()).default({}),
  /** False is the person's "none". */
  medication: z.boolean().nullable().default(null),
  /** What was taken, where the person said which. */
  medicines: z.array(id).default([]),
  /** An empty list says that nothing was affected. */
  impact: z.array(z.enum(IMPACTS)).nullable().default(null),
  /** A cold or flu. False is the person's "no". */
  ill: z.boolean().nullable().default(null),
  note: textUpTo(LIMITS.noteLength).default(""),
});
export type EntryDetails = z.infer<typeof entryDetailsSchema>;

export const entrySchema = z.object({
  id,
  loggedAt: timestamp,
  severity: z.literal(SEVERITIES),
  ...entryDetailsSchema.shape,
  lat: latitude.optional(),
  lon: longitude.optional(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Entry = z.infer<typeof entrySchema>;

export const tagSchema = z.object({
  id,
  label: textUpTo(LIMITS.tagLength).min(1),
  isDefault: z.boolean(),
  /** A removed tag is no longer offered, but past entries keep it. */
  removed: z.boolean().default(false),
  /** Absent until the tag is first changed. */
  updatedAt: timestamp.optional(),
  sameAs,
});
export type Tag = z.infer<typeof tagSchema>;

/** A stretch in which a medicine is meant to be taken every day. */
export const courseSchema = z.object({
  /** Null when its start is not known. */
  from: day.nullable().default(null),
  /** Its last day, or null while it goes on. */
  until: day.nullable().default(null),
});
export type Course = z.infer<typeof courseSchema>;

export const medicineSchema = z.object({
  id,
  name: textUpTo(LIMITS.medicineLength).min(1),
  kind: z.enum(MEDICINE_KINDS),
  courses: z.array(courseSchema).default([]),
  /** A removed medicine is no longer offered, but past entries keep it. */
  removed: z.boolean().default(false),
  updatedAt: timestamp.optional(),
  sameAs,
});
export type Medicine = z.infer<typeof medicineSchema>;

export const remedySchema = z.object({
  id,
  label: textUpTo(LIMITS.remedyLength).min(1),
  from: day,
  /** Its last day, or null while it goes on. */
  until: day.nullable().default(null),
  updatedAt: timestamp.optional(),
  sameAs,
});
export type Remedy = z.infer<typeof remedySchema>;

export const conditionsSchema = z.object({
  date: day,
  lat: latitude,
  lon: longitude,
  pollen: z.object({ tree: index, grass: index, weed: index, mould: index }),
  dominant: z.string().nullable().default(null),
  aqi: reading,
  tempMaxC: reading,
  tempMinC: reading,
  humidityPct: reading,
  precipMm: reading,
  windKph: reading,
  dustMiteRisk: index,
  source: z.object({ pollen: source, weather: source, air: source }),
  fetchedAt: timestamp,
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const savedPlaceSchema = z.object({
  id,
  name: z.string(),
  region: z.string().nullable().default(null),
  country: z.string().nullable().default(null),
  lat: latitude,
  lon: longitude,
  providerId: id,
  createdAt: timestamp,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const briefSchema = z.object({
  id,
  kind: z.enum(["morning", "weekly"]),
  periodStart: day,
  text: z.string(),
  status: z.enum(["pending", "ready", "failed"]),
  language: z.enum(LANGUAGES).nullable().default(null),
  writer: z.enum(["model", "phrases"]).nullable().default(null),
  /** Stands for the facts that the text was written from, so that a change in them is noticed. */
  basis: z.string().nullable().default(null),
  createdAt: timestamp,
});
export type Brief = z.infer<typeof briefSchema>;
