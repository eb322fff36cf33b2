import { whereaboutsQuery } from "@allergy-diary/data/conditions";
import { forecastQuery } from "@allergy-diary/data/forecast";
import { homeOf, type Point } from "@allergy-diary/domain";
import { awayPoint, pointOnCard } from "@allergy-diary/domain/conditions";
import { useQueries, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { api } from "~/session/api";
import { nearestTown } from "~/lib/towns";
import { useHomePlace } from "./use-home-place";
import { usePlaceName } from "./use-place-name";

/** A place's forecast as far as it has arrived, without asking for it. */
export function useCachedForecast(point: Point | null) {
  const queries = (point ? [point] : []).map((place) => ({ ...forecastQuery(api, place), enabled: false }));
  return useQueries({ queries })[0]?.data;
}

/** The point whose forecast Home shows, and the phone's fix if that is away from home. */
function useShownPoint() {
  const home = homeOf(useProfile());
  const today = useToday();
  const whereabouts = useQuery(whereaboutsQuery(useDatabase())).data;
  const away = whereabouts ? awayPoint(whereabouts, home, today) : null;
  const point = pointOnCard(home, away, useCachedForecast(away) !== undefined);
  return { point, fix: (point === away && away && whereabouts?.latest) || null };
}

export function useShownPlace() {
  const { point, fix } = useShownPoint();
  const homeName = useHomePlace()?.name;
  const awayName = usePlaceName(useMemo(() => fix && { ...fix, name: nearestTown(fix).name }, [fix]));
  return point && { ...point, name: (fix ? awayName : homeName) ?? "", isHome: !fix };
}
