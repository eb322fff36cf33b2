import { dailyConditionsQuery, medicineDaysQuery } from "@allergy-diary/data";
import {
  type Conditions,
  type Day,
  type DaySpan,
  levelOf,
  meansOver,
  type Sensitivity,
  type Slots,
} from "@allergy-diary/domain";
import { scoreSource } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useDatabase } from "~/hooks/use-database";
import type { Levels } from "./plot-overlay";

const NO_DAYS: Day[] = [];

/** A week or month with any estimated day counts as an estimate. */
function levelsOver(slots: Slots, conditions: ReadonlyMap<Day, Conditions>, allergen: Sensitivity): Levels {
  const [known, estimated] = [new Map<Day, number>(), new Map<Day, number>()];
  for (const [day, readings] of conditions) {
    const level = levelOf(readings, allergen);
    if (level === null) continue;
    known.set(day, level);
    if (scoreSource(readings, { driver: allergen }) === "estimate") estimated.set(day, level);
  }
  const estimates = meansOver(slots, estimated);
  return meansOver(slots, known).map((value, index) =>
    value === null ? null : { value, isEstimate: estimates[index] !== null },
  );
}

/** What a plot shows beside the severities. Medicine days are marked only where a bar is one day. */
export function usePlotLayers(span: DaySpan, slots: Slots, allergen: Sensitivity | null) {
  const db = useDatabase();
  const medicine = useQuery({ ...medicineDaysQuery(db, span), enabled: slots.step === "day" });
  const conditions = useQuery({ ...dailyConditionsQuery(db, span), enabled: allergen !== null });
  const levels = useMemo(
    () => (allergen && conditions.data ? levelsOver(slots, conditions.data, allergen) : undefined),
    [slots, conditions.data, allergen],
  );
  const failed = [medicine, conditions].filter(({ isError }) => isError);
  return { medicineDays: medicine.data ?? NO_DAYS, levels, failed };
}
