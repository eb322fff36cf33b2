import { clockDoubtQuery } from "@allergy-diary/data/clock";
import { useQuery } from "@tanstack/react-query";
import { useToday } from "./use-clock";
import { useDatabase } from "./use-database";

/** Set while the diary suggests that the device's clock is behind; null if not, and undefined until that is known. */
export const useClockDoubt = () => useQuery(clockDoubtQuery(useDatabase(), useToday())).data;
