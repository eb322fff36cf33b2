import type { DiaryDay } from "../diary-days";
import type { Medicine } from "../records";
import type { Row } from "./timeline";

/**
 * The points that a medicine is assumed to take off a day. A diary cannot show this, since medicine is taken on bad
 * days: as a factor it would seem to cause them.
 */
export const MEDICINE_RELIEF = 0.7;

const isRegular = ({ daily, kind }: Medicine) => daily || kind === "preventer" || kind === "immunotherapy";

/** Whether the day had a medicine that is taken as needed. A regular one says nothing about any one day. */
export function wasTreated({ medication, medicineIds }: DiaryDay, medicines: readonly Medicine[]) {
  if (medicineIds.length === 0) return medication === true;
  return !medicineIds.every((id) => medicines.some((medicine) => medicine.id === id && isRegular(medicine)));
}

/** The severity to expect once this person has taken what they tend to take on such a day. */
export function afterMedicine(untreated: number, rows: readonly Row[]) {
  let [relief, weights] = [0, 1];
  for (const row of rows) {
    if (!row.logged) continue;
    const weight = Math.exp(-((row.untreated - untreated) ** 2));
    relief += weight * (row.untreated - row.logged.severity);
    weights += weight;
  }
  return untreated - relief / weights;
}
