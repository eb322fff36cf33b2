import { type Point, roundPoint } from "@allergy-diary/domain";
import { FORECAST_DAYS, type ForecastDay, renewForecast } from "@allergy-diary/domain/places";
import { type QueryClient, queryOptions } from "@tanstack/react-query";
import type { ApiClient } from "../api";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const PLACE_DATA = ["remote", "place"];
const FORECASTS = [...PLACE_DATA, "forecast"];

/** The five days from today at a place. */
export function forecastQuery(api: ApiClient, point: Point) {
  return queryOptions({
    queryKey: [...FORECASTS, roundPoint(point)],
    async queryFn({ client, queryKey, signal }) {
      // The library's own retry pauses while the app is offline or hidden, and would hold up a job that awaits it.
      const ask = () => api.conditions(point, { days: FORECAST_DAYS }, signal);
      const answer = await ask().catch(ask);
      return renewForecast(client.getQueryData<ForecastDay[]>(queryKey) ?? [], answer);
    },
    retry: false,
    staleTime: HOUR_MS / 2,
    refetchInterval: HOUR_MS,
    gcTime: Infinity,
  });
}

/** When a forecast last arrived, for any place. */
export function lastForecastAt(client: QueryClient) {
  const forecasts = client.getQueryCache().findAll({ queryKey: FORECASTS });
  return Math.max(0, ...forecasts.map(({ state }) => state.dataUpdatedAt));
}

export function seasonQuery(api: ApiClient, providerId: string) {
  return queryOptions({
    queryKey: [...PLACE_DATA, "season", providerId],
    queryFn: ({ signal }) => api.season(providerId, signal),
    staleTime: DAY_MS,
    gcTime: Infinity,
  });
}

/** Drops what nothing holds on to and is over a day old, so that the cache is no record of where the phone has been. */
export function forgetPassingPlaces(client: QueryClient, now: Date) {
  client.removeQueries({
    queryKey: PLACE_DATA,
    predicate: (query) => query.getObserversCount() === 0 && +now - query.state.dataUpdatedAt > DAY_MS,
  });
}
