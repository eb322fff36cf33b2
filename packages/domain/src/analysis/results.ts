import type { Day } from "../calendar";
import type { Sensitivity, Severity, Symptom } from "../vocabulary";
import type { ComingSeason } from "./coming-seasons";
import type { Factor, TagFactor } from "./factors";
import type { Lately } from "./lately";
import type { Comparison } from "./rule";
import type { Season } from "./seasons";
import type { LikeDays } from "./tally";
import type { TreatmentResult } from "./treatment-verdict";
import type { Unlock } from "./unlock";
import type { YearOfWeeks } from "./years";

/** Weakest first. */
export const EVIDENCE = ["hint", "likely", "strong"] as const;
export type Evidence = (typeof EVIDENCE)[number];

/** The one set of words for an allergen, a kind of weather or a tag. Wherever a subject is named, it has the same one. */
export type Verdict = Evidence | "worthATest" | "unclear" | "noSign" | "neverHigh" | "noData";

/** Of the days on which any symptom was rated, those on which this one was noted. One that was not rated is unknown. */
export interface SymptomChange {
  symptom: Symptom;
  notedWith: number;
  ratedWith: number;
  notedWithout: number;
  ratedWithout: number;
}

/** Something else that tended to come on a finding's days. */
export type Companion = Factor & {
  estimated: boolean;
  daysTogether: number;
  /** Days with the finding's factor but without this one. */
  daysApart: number;
  hardToTellApart: boolean;
};

/** What would settle a finding. `daysApart` means days without its first companion. */
export type NextStep = "settled" | "realReadings" | "daysApart" | "anotherSpell" | "moreWith" | "moreWithout";

export interface FindingDetail {
  /** How many of the compared days had each severity. */
  severityCounts: { with: number[]; without: number[] };
  latestDays: { day: Day; severity: Severity; present: boolean }[];
  /** Those that moved most with the severity. Null when too few days have rated symptoms. */
  symptoms: SymptomChange[] | null;
  companions: Companion[];
  /** How many of the compared days had a medicine that is taken as needed. */
  medicineDays: { with: number; without: number };
  /** Null for a tag that is not backed, which only its test can settle. */
  nextStep: NextStep | null;
}

export type HintReason = "untested" | "testUnclear" | "testNoSign" | "noRelief" | "oneRun" | "sharedDays" | "chance";

/**
 * Which days stand behind a finding that the rule misses: those without another trigger, those on which the tag's
 * question was answered, or all of them, with a difference of less than a point.
 */
export type Mask = { days: "apart"; from: Factor & { estimated: boolean } } | { days: "answered" } | { days: "all" };

export type Finding = Factor &
  Comparison & {
    evidence: Evidence;
    verdict: Verdict;
    /** Null unless it is a hint. */
    whyHint: HintReason | null;
    /** Rests on pollen that is typical for the season, so it is at most likely. */
    estimated: boolean;
    /** A tag whose grade comes from the answers to its test. */
    tested: boolean;
    /** Null when the rule lists it. */
    mask: Mask | null;
    detail: FindingDetail;
  };

export interface SensitivityLine {
  sensitivity: Sensitivity;
  status: "backed" | "noSign" | "unclear" | "neverHigh" | "noData";
  verdict: Verdict;
  /** Its finding's grade, if it has one. */
  evidence: Evidence | null;
  /** The status rests on the typical season. */
  estimated: boolean;
  /** The logged days that it rests on, and how many of them had the allergen. */
  days: number;
  daysRaised: number;
}

/** A tag that the app asks about, or once did. Only the days with an answer count. */
export type TagTest = TagFactor & {
  running: boolean;
  result: "backed" | "noSign" | "unclear";
  verdict: Verdict;
  daysYes: number;
  daysNo: number;
  /** Null until there is a day with each answer. */
  comparison: Comparison | null;
  /** Plenty of answers, but nearly all the same. */
  oneSided: boolean;
  /** Roughly how many more answers it takes; 0 once there is a result. */
  answersNeeded: number;
};

export interface OutlookDay {
  day: Day;
  /** The severity to expect, 0–5, to one decimal. */
  severity: number;
  /** The day has no pollen reading or forecast, so the typical season stands in. */
  estimated: boolean;
}

/** What could be checked, which says why a list is short or empty. */
export interface Coverage {
  /** Families and tags with enough days on both sides. */
  compared: number;
  daysWithoutConditions: number;
  /** Logged days whose pollen is the typical season's. */
  seasonalDays: number;
  /** Weather and dust mite could not be checked, because their values are estimates. */
  weatherOnlyEstimated: boolean;
  allDaysAlike: boolean;
  /** The largest rise that came near the rule's threshold. */
  closest: (Factor & Comparison & { estimated: boolean }) | null;
}

/** Plain JSON, so that it can be stored as it is. While it is locked, there are no findings and no outlook. */
export interface Analysis extends Unlock {
  today: Day;
  /** The first and last day that was analysed, and how many were. Colds are not. Null where there is none. */
  span: { from: Day; to: Day; days: number } | null;
  coldDays: number;
  lately: Lately | null;
  /** What lines up with worse days, best backed first. */
  findings: Finding[];
  /** What the model backs but the rule misses. */
  maskedFindings: Finding[];
  /** What lines up with better days; their effects are negative. */
  betterDays: Finding[];
  /** One for each stated sensitivity. */
  sensitivities: SensitivityLine[];
  /** The running test first. */
  tagTests: TagTest[];
  /** The remedies in the diary's order, and then the medicines that have a course with a start. */
  treatments: TreatmentResult[];
  /** The person's own, oldest first. */
  seasons: Season[];
  /** Each season's dates in two years running, oldest first. */
  yearOnYear: LikeDays[];
  /** Soonest first. */
  comingSeasons: ComingSeason[];
  years: YearOfWeeks[];
  /** Today and the four days after. */
  outlook: OutlookDay[];
  /** Null while locked. */
  coverage: Coverage | null;
}

export const isBacked = ({ evidence }: Pick<Finding, "evidence">) => evidence !== "hint";
