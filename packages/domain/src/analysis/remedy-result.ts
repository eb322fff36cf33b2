import { COMPARED_DAYS, type Tally } from "./tally";
import type { TreatmentResult } from "./treatment-verdict";

export const REMEDY_DAYS = COMPARED_DAYS;

const asStretch = (tally: Tally) => ({ ...tally, medicineDays: tally.asNeededDays });
export type Stretch = ReturnType<typeof asStretch>;

/** The earlier shape of a verdict, until its readers have moved to `Analysis.treatments`. */
export const asRemedyResult = ({
  id,
  label,
  from,
  until,
  verdict,
  reason,
  before,
  during,
  likeDays,
}: TreatmentResult) => ({
  ...{ id, label, from, until, verdict },
  lacking: reason === "fewBefore" ? ("before" as const) : reason === "fewDuring" ? ("after" as const) : null,
  before: before && asStretch(before),
  after: during && asStretch(during),
  sameWeeks: likeDays && { before: asStretch(likeDays.earlier), after: asStretch(likeDays.later) },
});
export type RemedyResult = ReturnType<typeof asRemedyResult>;
