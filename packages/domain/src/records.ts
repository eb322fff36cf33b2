import { z } from "zod";
import { characterCount } from "./text";
import { LANGUAGES, LIMITS, RATINGS, SENSITIVITIES, SEVERITIES, SOURCES, SYMPTOMS } from "./vocabulary";

const id = z.string().min(1);
const timestamp = z.iso.datetime({ offset: true });
const day = z.iso.date();
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const reading = z.number().nullable().default(null);
const index = z.number().min(0).max(10).nullable().default(null);
const source = z.enum(SOURCES).nullable().default(null);
const textUpTo = (limit: number) =>
  z.string().refine((text) => characterCount(text) <= limit, `Too long: at most ${limit} characters`);

export const profileSchema = z.object({
  id,
  sensitivities: z.array(z.enum(SENSITIVITIES)),
  homeLat: latitude.nullable().default(null),
  homeLon: longitude.nullable().default(null),
  homeName: z.string().nullable().default(null),
  /** Oldest first. Each was home on the days before its `until`. */
  pastHomes: z.array(z.object({ until: day, lat: latitude, lon: longitude })).default([]),
  language: z.enum(LANGUAGES),
  briefTime: z.iso.time({ precision: -1 }).default("07:00"),
  notifyBrief: z.boolean(),
  notifyInsights: z.boolean(),
  diaryInBriefs: z.boolean().default(true),
  disclaimerAcceptedAt: timestamp,
});
export type Profile = z.infer<typeof profileSchema>;

export const entrySchema = z.object({
  id,
  loggedAt: timestamp,
  severity: z.literal(SEVERITIES),
  symptoms: z.partialRecord(z.enum(SYMPTOMS), z.literal(RATINGS)).default({}),
  triggerTags: z.array(id).default([]),
  medication: z.boolean().default(false),
  note: textUpTo(LIMITS.noteLength).default(""),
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
});
export type Tag = z.infer<typeof tagSchema>;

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
  createdAt: timestamp,
});
export type Brief = z.infer<typeof briefSchema>;

/** What the analysis, the report and a brief's input are worked out from. */
export interface Diary {
  profile: Profile;
  tags: Tag[];
  entries: Entry[];
  conditions: Conditions[];
}
