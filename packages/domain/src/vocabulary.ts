export const POLLEN_TYPES = ["tree", "grass", "weed", "mould"] as const;
export type PollenType = (typeof POLLEN_TYPES)[number];

export const SENSITIVITIES = [...POLLEN_TYPES, "dustMite"] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const CORE_SYMPTOMS = [
  "sneezing",
  "itchyEyes",
  "congestion",
  "runnyNose",
  "cough",
  "wheeze",
  "skinItch",
] as const;
/** Offered only to those who switch them on, to complete the six standard symptoms. */
export const EXTRA_SYMPTOMS = ["itchyNose", "wateryEyes"] as const;
export const SYMPTOMS = [...CORE_SYMPTOMS, ...EXTRA_SYMPTOMS] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const SEVERITIES = [0, 1, 2, 3, 4, 5] as const;
export type Severity = (typeof SEVERITIES)[number];

export const RATINGS = [0, 1, 2, 3] as const;
export type Rating = (typeof RATINGS)[number];

/** What a day's symptoms can get in the way of. `work` includes school. */
export const IMPACTS = ["sleep", "work", "activities"] as const;
export type Impact = (typeof IMPACTS)[number];

export const MEDICINE_KINDS = [
  "antihistamine",
  "nasalSteroid",
  "oralSteroid",
  "reliever",
  "preventer",
  "immunotherapy",
  "other",
] as const;
export type MedicineKind = (typeof MEDICINE_KINDS)[number];

export const UNIT_SYSTEMS = ["metric", "us"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const LANGUAGES = ["en", "es", "pt", "fr", "de", "ru"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Weakest first. */
export const SOURCES = ["estimate", "forecast", "measured"] as const;
export type Source = (typeof SOURCES)[number];

export const BANDS = ["low", "moderate", "high", "veryHigh"] as const;
export type Band = (typeof BANDS)[number];

/** A default tag's id is its code, and its label is translated wherever it is shown. */
export const DEFAULT_TAGS = [
  "outdoors",
  "pets",
  "dust",
  "cleaning",
  "smoke",
  "openWindow",
  "exercise",
  "scent",
  "bedding",
  "dampRoom",
  "sleepingAway",
] as const;
export type DefaultTag = (typeof DEFAULT_TAGS)[number];

export const LIMITS = {
  noteLength: 280,
  tagLength: 30,
  medicineLength: 40,
  remedyLength: 40,
  briefLength: 1200,
  savedPlaces: 10,
} as const;

export const isOneOf = <T extends string>(options: readonly T[], value: unknown): value is T =>
  options.includes(value as T);

export const toggleSensitivity = (chosen: Sensitivity[], toggled: Sensitivity) =>
  SENSITIVITIES.filter((type) => chosen.includes(type) !== (type === toggled));
