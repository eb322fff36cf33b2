import type { Day } from "../calendar";
import type { Severity, Symptom } from "../vocabulary";
import type { Factor } from "./factors";
import type { Unlock } from "./unlock";

/** Weakest first. */
export const EVIDENCE = ["hint", "likely", "strong"] as const;
export type Evidence = (typeof EVIDENCE)[number];

export interface Comparison {
  /** Mean severity with the factor minus without, unrounded. */
  effect: number;
  meanWith: number;
  meanWithout: number;
  daysWith: number;
  daysWithout: number;
}

/** Mean ratings, 0–3. */
export interface SymptomChange {
  symptom: Symptom;
  meanWith: number;
  meanWithout: number;
}

/** Something else that tended to come on a finding's days. */
export type Companion = Factor & {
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
  nextStep: NextStep;
}

export type Finding = Factor &
  Comparison & {
    evidence: Evidence;
    /** Rests on pollen that is typical for the season, so it is never more than a hint. */
    estimated: boolean;
    detail: FindingDetail;
  };

export interface OutlookDay {
  day: Day;
  /** The severity to expect, 0–5, to one decimal. */
  severity: number;
}

/** What could be checked, which says why a list is short or empty. */
export interface Coverage {
  /** Families and tags with enough days on both sides. */
  compared: number;
  daysWithoutConditions: number;
  /** Weather and dust mite could not be checked, because their values are estimates. */
  weatherOnlyEstimated: boolean;
  allDaysAlike: boolean;
  /** The largest rise that stayed below the rule's threshold. */
  closest: (Factor & Comparison) | null;
}

/** Plain JSON, so that it can be stored as it is. The lists are empty while locked. */
export interface Analysis extends Unlock {
  today: Day;
  /** The first and last logged day, and how many days were logged. Null for an empty diary. */
  span: { from: Day; to: Day; days: number } | null;
  /** What lines up with worse days, best backed first. */
  findings: Finding[];
  /** What lines up with better days; their effects are negative. */
  betterDays: Finding[];
  /** Today and the four days after. */
  outlook: OutlookDay[];
  /** Null while locked. */
  coverage: Coverage | null;
}

export const isBacked = ({ evidence }: Pick<Finding, "evidence">) => evidence !== "hint";
