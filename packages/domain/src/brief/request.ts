import type { Evidence } from "../analysis";
import type { Brief, Conditions } from "../records";
import type { Language, Sensitivity, UnitSystem } from "../vocabulary";

export type BriefReadings = Pick<Conditions, "pollen" | "source"> &
  Partial<Pick<Conditions, "aqi" | "tempMaxC" | "tempMinC" | "humidityPct" | "precipMm" | "windKph" | "dustMiteRisk">>;

export interface BriefFinding {
  kind: "condition" | "tag";
  factor: string;
  effect: number;
  evidence: Evidence;
  estimated?: boolean;
}

/** The contract's request. The backend words its facts, and the phone works out the same ones to notice a change. */
export interface BriefRequest {
  kind: Brief["kind"];
  language: Language;
  units?: UnitSystem;
  sensitivities: Sensitivity[];
  days: { offset: number; severity: number | null; tags: string[]; conditions: BriefReadings | null }[];
  outlook?: number | null;
  findings?: BriefFinding[];
}
