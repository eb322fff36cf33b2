import { savedPlacesQuery } from "@allergy-diary/data/places";
import type { Point } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useHomePlace } from "~/components/places/use-home-place";
import { showToast } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { currentLocation, requestLocationPermission } from "~/lib/location";
import type { Mark } from "./labels";

/** Where the person is and lives, and the places that the map marks. */
export function useWhereabouts() {
  const { t } = useTranslation("map");
  const home = useHomePlace();
  const saved = useQuery(savedPlacesQuery(useDatabase())).data;
  const [answer, setLocation] = useState<Point | null>();
  const location = answer ?? null;
  useEffect(() => void currentLocation().then(setLocation), []);

  const marks = useMemo(() => {
    const all: Mark[] = (saved ?? []).map(({ name, lat, lon }) => ({ kind: "saved", name, lat, lon }));
    if (home) all.unshift({ kind: "home", name: home.name, lat: home.lat, lon: home.lon });
    if (location) all.push({ kind: "location", name: "", ...location });
    return all;
  }, [home, saved, location]);

  /** Asks for permission if need be, and falls back on home. */
  const locate = useCallback(async () => {
    const found = (await requestLocationPermission().catch(() => false)) ? await currentLocation() : null;
    setLocation(found);
    if (!found) showToast(t(home ? "noLocationSoHome" : "noLocation"));
    return found ?? home;
  }, [home, t]);

  return { location, isLocating: answer === undefined, home, marks, locate };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
