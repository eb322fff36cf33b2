import { readWhereabouts } from "@allergy-diary/data/conditions";
import { forecastQuery } from "@allergy-diary/data/forecast";
import { homeOf, localDay, type Point } from "@allergy-diary/domain";
import { awayPoint, pointOnCard } from "@allergy-diary/domain/conditions";
import { daysAhead } from "@allergy-diary/domain/places";
import { api } from "~/session/api";
import type { Run } from "./job";

/** The place and the days that Home's card shows, from the card's own cache. It makes no request. */
export async function readHomeCard({ db, queryClient, profile }: Run) {
  const now = new Date();
  const answerAt = (point: Point | null) => point && queryClient.getQueryData(forecastQuery(api, point).queryKey);
  const home = homeOf(profile);
  const away = awayPoint(await readWhereabouts(db), home, localDay(now));
  const point = pointOnCard(home, away, Boolean(answerAt(away)));
  return { point, days: daysAhead(answerAt(point) ?? [], now) };
}
