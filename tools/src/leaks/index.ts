import type { SentRequest } from "@allergy-diary/data/api";
import { IMPACTS, MEDICINE_KINDS } from "@allergy-diary/domain";
import type { Backup } from "@allergy-diary/domain/backup";
import { readdirSync } from "node:fs";
import { simulateDiary } from "../simulation";

/** It is in every note, own tag, medicine, remedy, id and home name of the marked diary. */
export const MARKER = "zebrafinch";

export const EXACT_HOME = { lat: 49.61167, lon: 6.13194 };
export const EXACT_TRIP = { lat: 48.85341, lon: 2.34887 };
export const EXACT_FIX = { latitude: 52.52437, longitude: 13.41053 };

const COURSE = { from: "2026-04-17", until: "2026-06-23" };
const COLD_DAY = "2026-06-28";

/** Four months with every kind of record, findings, a cold and a trip. Its coordinates are exact, as if rounding had failed. */
export function markedDiary(): Backup {
  const diary = simulateDiary({ days: 120, habits: "real" });
  const { tagTest } = diary.profile;
  const mark = (text: string) => `${MARKER}-${text}`;
  const { lat: homeLat, lon: homeLon } = EXACT_HOME;
  const saved = { providerId: "paris", name: "Paris", region: null, country: "France", createdAt: diary.exportedAt };
  return {
    ...diary,
    profile: {
      ...diary.profile,
      id: mark("profile"),
      homeName: mark("home"),
      homeLat,
      homeLon,
      tagTest: tagTest && { ...tagTest, tagId: mark(tagTest.tagId) },
    },
    medicines: diary.medicines.map((medicine, position) => ({
      ...medicine,
      id: mark(medicine.id),
      name: mark(medicine.name),
      courses: position === 0 ? [COURSE] : medicine.courses,
    })),
    remedies: diary.remedies.map((remedy) => ({ ...remedy, id: mark(remedy.id), label: mark(remedy.label) })),
    tags: diary.tags.map((tag) => ({ ...tag, id: mark(tag.id), label: mark(tag.label) })),
    entries: diary.entries.map((entry, position) => ({
      ...entry,
      ...(position % 20 === 0 ? EXACT_TRIP : EXACT_HOME),
      id: mark(entry.id),
      note: mark("note"),
      // Within the last week, which a brief tells of.
      ill: entry.loggedAt.startsWith(COLD_DAY) || null,
      triggerTags: entry.triggerTags.map(mark),
      medicines: entry.medicines.map(mark),
      tagAnswers: Object.fromEntries(Object.entries(entry.tagAnswers).map(([id, answer]) => [mark(id), answer])),
    })),
    // Left out, so that the app has to ask for the past.
    conditions: [],
    places: [{ ...saved, ...EXACT_TRIP, id: mark("place") }],
  };
}

/** These are codes, which can carry no marker. A reloaded page's path may name its screen, so paths are left out. */
const STAYS_ON_PHONE = new RegExp(
  `\\b(${[...IMPACTS, ...MEDICINE_KINDS].join("|")})\\b|\\b(ill|cold|flu)\\b|course|treatment|${COURSE.from}|${COURSE.until}|medic|impact|remed|tagAnswers`,
  "i",
);

/** What a request gives away that it must not; empty for a clean one. */
export function leaksIn({ url, body }: SentRequest, headers: object = {}): string[] {
  const { pathname, searchParams } = new URL(url);
  const everything = decodeURIComponent(url) + JSON.stringify(headers) + (body ?? "");
  const position = ["lat", "lon", "bbox"].map((name) => searchParams.get(name)).join();
  const rules = {
    "a marker": everything.toLowerCase().includes(MARKER),
    "an unrounded coordinate":
      /\.\d\d/.test(position) || /49\.61|6\.13\d|48\.85|2\.34\d|52\.52|13\.41/.test(everything),
    "a single past day": pathname === "/conditions" && !(searchParams.get("start") ?? "-01").endsWith("-01"),
    "a place, id, date or note in a brief": /"(lat|lon|id|date|note)"|\d{4}-\d\d-\d\d/.test(body ?? ""),
    "a treatment, cold, impact or answer": STAYS_ON_PHONE.test(searchParams.toString() + (body ?? "")),
    "a cookie, credential or referrer": Object.keys(headers).some((name) =>
      /^(cookie|authorization|referer)$/i.test(name),
    ),
  };
  return Object.entries(rules).flatMap(([leak, isPresent]) => (isPresent ? `${leak}: ${url}` : []));
}

/** The path of every screen, read from the routes folder, so that a new screen cannot be left out. */
export const screenPaths = (routesFolder: string) =>
  readdirSync(routesFolder, { recursive: true, encoding: "utf8" })
    .filter((file) => /(^|[\\/])[a-z][\w-]*\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)[\\/]|(index)?\.tsx$/g, "")}`)
    .sort();
