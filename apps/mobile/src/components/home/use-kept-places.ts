import { forecastQuery, forgetPassingPlaces, seasonQuery } from "@allergy-diary/data/forecast";
import { savedPlacesQuery } from "@allergy-diary/data/places";
import { homeOf } from "@allergy-diary/domain";
import { idOfPoint } from "@allergy-diary/domain/places";
import { useQueries, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { api } from "~/session/api";

/** Holds home and the saved places in the offline cache, without asking for them, and lets the rest go. */
export function useKeptPlaces() {
  const client = useQueryClient();
  const today = useToday();
  const home = homeOf(useProfile());
  const { data: saved, isSuccess } = useQuery(savedPlacesQuery(useDatabase()));

  const points = [...(home ? [home] : []), ...(saved ?? [])];
  // Two towns can share a point, and a query may be listed only once.
  const forecasts = new Map(points.map((point) => [`${point.lat},${point.lon}`, forecastQuery(api, point)]));
  const ids = [...(home ? [idOfPoint(home)] : []), ...(saved ?? []).map(({ providerId }) => providerId)];
  const seasons = [...new Set(ids)].map((id) => seasonQuery(api, id));
  const hold = { enabled: false, notifyOnChangeProps: [] };
  useQueries({ queries: [...forecasts.values(), ...seasons].map((query) => ({ ...query, ...hold })) });

  useEffect(() => {
    if (isSuccess) forgetPassingPlaces(client, new Date());
  }, [client, isSuccess, today]);
}
