import { forecastQuery } from "@allergy-diary/data/forecast";
import type { Point } from "@allergy-diary/domain";
import { daysAhead } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useNow } from "~/hooks/use-clock";
import { api } from "~/session/api";

/** The five days from a place's today; none until a first answer has come. */
export function useForecast(point: Point) {
  const query = useQuery(forecastQuery(api, point));
  const { data: answer, refetch } = query;
  const now = useNow();
  const days = useMemo(() => daysAhead(answer ?? [], now), [answer, now]);

  // Midnight at the place makes even a recent answer a day short.
  const today = days[0]?.date;
  const isBehind = today !== answer?.[0]?.date;
  useEffect(() => {
    if (isBehind) void refetch({ cancelRefetch: false });
  }, [isBehind, today, refetch]);

  return { query, days };
}
