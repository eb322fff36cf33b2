import { type Point, roundPoint } from "@allergy-diary/domain";
import { FORECAST_DAYS, type ForecastDay } from "@allergy-diary/domain/places";
import { type QueryClient, queryOptions } from "@tanstack/react-query";
import type { ApiClient } from "../api";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const PLACE_DATA = ["remote", "place"];
const FORECASTS = [...PLACE_DATA, "forecast"];
const SEASONS = [...PLACE_DATA, "season"];
const FRESH_MS = HOUR_MS / 2;

/** The five days from today at a place, as the backend last gave them: a reading that it withdrew is gone. */
export function forecastQuery(api: ApiClient, point: Point) {
  return queryOptions({
    queryKey: [...FORECASTS, roundPoint(point)],
    queryFn({ signal }): Promise<ForecastDay[]> {
      // The library's own retry pauses while the app is offline or hidden, and would hold up a job that awaits it.
      const ask = () => api.conditions(point, { days: FORECAST_DAYS }, signal);
      return ask().catch(ask);
    },
    retry: false,
    staleTime: FRESH_MS,
    refetchInterval: HOUR_MS,
    gcTime: Infinity,
  });
}

/** When a forecast last arrived, for any place. One from a clock that was ahead must not hide the newer ones. */
export function lastForecastAt(client: QueryClient) {
  const forecasts = client.getQueryCache().findAll({ queryKey: FORECASTS });
  return Math.max(0, ...forecasts.map(({ state }) => state.dataUpdatedAt).filter((at) => at <= Date.now()));
}

export function seasonQuery(api: ApiClient, providerId: string) {
  return queryOptions({
    queryKey: [...SEASONS, providerId],
    queryFn: ({ signal }) => api.season(providerId, signal),
    staleTime: FRESH_MS,
    gcTime: Infinity,
  });
}

/** Asks again for the seasons that are in use, and for the others when they next are. */
export const renewSeasons = (client: QueryClient) => client.invalidateQueries({ queryKey: SEASONS });

/** Drops what nothing holds on to and is over a day old, so that the cache is no record of where the phone has been. */
export function forgetPassingPlaces(client: QueryClient, now: Date) {
  client.removeQueries({
    queryKey: PLACE_DATA,
    predicate: (query) => query.getObserversCount() === 0 && Math.abs(+now - query.state.dataUpdatedAt) > DAY_MS,
  });
}
