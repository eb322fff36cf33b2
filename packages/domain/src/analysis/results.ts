import type { Day } from "../calendar";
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

export type Finding = Factor &
  Comparison & {
    evidence: Evidence;
    /** Rests on pollen that is typical for the season, so it is never more than a hint. */
    estimated: boolean;
  };

export interface OutlookDay {
  day: Day;
  /** The severity to expect, 0–5, to one decimal. */
  severity: number;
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
}

export const isBacked = ({ evidence }: Pick<Finding, "evidence">) => evidence !== "hint";
