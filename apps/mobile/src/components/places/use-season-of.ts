import { seasonQuery } from "@allergy-diary/data/forecast";
import type { Place } from "@allergy-diary/domain/places";
import { useQueries } from "@tanstack/react-query";
import { api } from "~/session/api";

/** The twelve months of a place that may not be there, once they have arrived. */
export const useSeasonOf = (place: Place | null) =>
  useQueries({ queries: (place ? [place] : []).map(({ providerId }) => seasonQuery(api, providerId)) })[0]?.data;
