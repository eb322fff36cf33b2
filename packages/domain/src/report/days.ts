import { type Day, dayOf } from "../calendar";
import { tookAsNeeded } from "../courses";
import { type DiaryDay, summariseDays } from "../diary-days";
import type { Entry, Medicine } from "../records";
import { isOneOf, type MedicineKind, type Symptom } from "../vocabulary";

export interface ReportDay extends DiaryDay {
  /** An entry says that medicine was taken, but not which. */
  hasUnnamedMedicine: boolean;
  /** The named medicines. */
  taken: Medicine[];
  /** Whether one was taken as needed. Null where the day does not say. */
  asNeeded: boolean | null;
  /** EAACI's combined symptom and medication score, 0–6. Null unless the day holds all that it is made from. */
  csms: number | null;
}

const CSMS_SYMPTOMS: Symptom[] = ["itchyNose", "sneezing", "runnyNose", "congestion", "itchyEyes", "wateryEyes"];
/** The score has no step for the other kinds. */
const CSMS_STEPS: Partial<Record<MedicineKind, number>> = { antihistamine: 1, nasalSteroid: 2, oralSteroid: 3 };

function csmsOf({ symptoms, medication }: DiaryDay, taken: readonly Medicine[]) {
  if (medication === null) return null;
  let sum = 0;
  for (const symptom of CSMS_SYMPTOMS) {
    const rating = symptoms[symptom];
    if (rating === undefined) return null;
    sum += rating;
  }
  return sum / CSMS_SYMPTOMS.length + Math.max(0, ...taken.map(({ kind }) => CSMS_STEPS[kind] ?? 0));
}

/** A day that names its medicines, or says none, says of every other medicine that it was not taken. */
const noOrUnknown = ({ medication }: DiaryDay, hasUnnamedMedicine: boolean) =>
  medication === null || hasUnnamedMedicine ? null : false;

/** The logged days, oldest first. */
export function reportDays(entries: readonly Entry[], medicines: readonly Medicine[]): ReportDay[] {
  const byId = new Map(medicines.map((medicine) => [medicine.id, medicine]));
  const isUnnamed = ({ medication, medicines: ids }: Entry) =>
    ids.length === 0 ? medication : ids.some((id) => !byId.has(id));
  const unnamed = new Set(entries.filter(isUnnamed).map(({ loggedAt }) => dayOf(loggedAt)));
  return summariseDays(entries).map((day) => {
    const hasUnnamedMedicine = unnamed.has(day.day);
    const taken = day.medicineIds.flatMap((id) => byId.get(id) ?? []);
    const asNeeded = tookAsNeeded(day, medicines) || noOrUnknown(day, hasUnnamedMedicine);
    return Object.assign(day, {
      hasUnnamedMedicine,
      taken,
      asNeeded,
      csms: hasUnnamedMedicine ? null : csmsOf(day, taken),
    });
  });
}

/** A day's yes or no, or null where it does not say. */
export type Answer = (day: ReportDay) => boolean | null;

export const had =
  (symptom: Symptom): Answer =>
  ({ symptoms }) =>
    symptoms[symptom] === undefined ? null : symptoms[symptom] > 0;

export const took =
  (isMeant: (medicine: Medicine, day: Day) => boolean): Answer =>
  (logged) =>
    logged.taken.some((medicine) => isMeant(medicine, logged.day)) || noOrUnknown(logged, logged.hasUnnamedMedicine);

export const tookKind = (kind: MedicineKind) => took((medicine) => medicine.kind === kind);

/** They are taken for an attack, so they stand with wheeze. */
export const RESCUE_KINDS = ["reliever", "oralSteroid"] as const;

export const isRescue = ({ kind }: Medicine) => isOneOf(RESCUE_KINDS, kind);
