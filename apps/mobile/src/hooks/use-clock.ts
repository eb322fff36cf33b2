import { localDay } from "@allergy-diary/domain";
import { useClockStore } from "~/stores/clock-store";

/** The present, to the minute. */
export const useNow = () => useClockStore(({ now }) => now);

export const useToday = () => useClockStore(({ now }) => localDay(now));
