import { type Day, localDay } from "@allergy-diary/domain";
import { create } from "zustand";

interface QuickLogState {
  /** The days that got a new entry, which Home may ask about. Oldest first. */
  days: Day[];
  /** The day on which those entries were made. */
  on: Day | null;
}

export const useQuickLogStore = create<QuickLogState>(() => ({ days: [], on: null }));

export function noteLoggedDay(day: Day) {
  const today = localDay(new Date());
  useQuickLogStore.setState(({ days, on }) => ({
    days: [...new Set([day, ...(on === today ? days : [])])].sort(),
    on: today,
  }));
}
