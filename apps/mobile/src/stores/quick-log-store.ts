import { type Day, localDay } from "@allergy-diary/domain";
import { create } from "zustand";

interface QuickLogState {
  /** The day of the newest entry, which Home may ask about, and the day on which that entry was made. */
  lastLogged: { day: Day; on: Day } | null;
}

export const useQuickLogStore = create<QuickLogState>(() => ({ lastLogged: null }));

export const noteLoggedDay = (day: Day) => useQuickLogStore.setState({ lastLogged: { day, on: localDay(new Date()) } });
