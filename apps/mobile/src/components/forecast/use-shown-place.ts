import { forecastQuery } from "@allergy-diary/data/forecast";
import { distanceKm, homeOf, SAME_AREA_KM } from "@allergy-diary/domain";
import { useQueries, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useProfile } from "~/hooks/use-profile";
import { api } from "~/lib/api";
import { currentLocation } from "~/lib/location";
import { nearestTown } from "~/lib/towns";

const IN_TOWN_KM = 15;

/** Where the phone is, named, if location is allowed and that is away from home. */
function useAwayPlace() {
  const home = homeOf(useProfile());
  const { data } = useQuery({
    queryKey: ["away", home],
    networkMode: "always",
    async queryFn() {
      const fix = await currentLocation();
      if (!fix || (home && distanceKm(home, fix) <= SAME_AREA_KM)) return null;
      return { ...fix, town: nearestTown(fix) };
    },
  });
  return data ?? null;
}

/** The place whose forecast Home shows. Home stands in until both a fix and the conditions there have arrived. */
export function useShownPlace() {
  const { t } = useTranslation(["forecast", "places"]);
  const profile = useProfile();
  const home = homeOf(profile);
  const away = useAwayPlace();
  const [awayForecast] = useQueries({ queries: (away ? [away] : []).map((point) => forecastQuery(api, point)) });

  if (away && (awayForecast?.data || !home)) {
    const { name, distanceKm } = away.town;
    return { ...away, name: distanceKm > IN_TOWN_KM ? t("near", { name }) : name, isHome: false };
  }
  return home && { ...home, name: profile.homeName ?? t("places:home.title"), isHome: true };
}
