import { dayOf } from "../calendar";
import { type DiaryDay, summariseDays } from "../diary-days";
import type { Entry, Medicine } from "../records";
import type { MedicineKind, Symptom } from "../vocabulary";

export interface ReportDay extends DiaryDay {
  /** An entry says that medicine was taken, but not which. */
  hasUnnamedMedicine: boolean;
  /** EAACI's combined symptom and medication score, 0–6. Null unless the day holds all that it is made from. */
  csms: number | null;
}

const CSMS_SYMPTOMS: Symptom[] = ["itchyNose", "sneezing", "runnyNose", "congestion", "itchyEyes", "wateryEyes"];
/** The score has no step for the other kinds. */
const CSMS_STEPS: Partial<Record<MedicineKind, number>> = { antihistamine: 1, nasalSteroid: 2, oralSteroid: 3 };

function csmsOf({ symptoms, medication, medicineIds }: DiaryDay, stepOf: Map<string, number>) {
  if (medication === null) return null;
  let sum = 0;
  for (const symptom of CSMS_SYMPTOMS) {
    const rating = symptoms[symptom];
    if (rating === undefined) return null;
    sum += rating;
  }
  return sum / CSMS_SYMPTOMS.length + Math.max(0, ...medicineIds.map((id) => stepOf.get(id) ?? 0));
}

/** The logged days, oldest first. */
export function reportDays(entries: readonly Entry[], medicines: readonly Medicine[]): ReportDay[] {
  const stepOf = new Map(medicines.map(({ id, kind }) => [id, CSMS_STEPS[kind] ?? 0]));
  const isUnnamed = ({ medication, medicines: ids }: Entry) =>
    ids.length === 0 ? medication : ids.some((id) => !stepOf.has(id));
  const unnamed = new Set(entries.filter(isUnnamed).map(({ loggedAt }) => dayOf(loggedAt)));
  return summariseDays(entries).map((day) => {
    const hasUnnamedMedicine = unnamed.has(day.day);
    return Object.assign(day, { hasUnnamedMedicine, csms: hasUnnamedMedicine ? null : csmsOf(day, stepOf) });
  });
}
