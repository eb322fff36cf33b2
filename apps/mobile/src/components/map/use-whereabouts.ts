import { savedPlacesQuery } from "@allergy-diary/data/places";
import { homeOf, type Point } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { currentLocation, requestLocationPermission } from "~/lib/location";
import type { Mark } from "./labels";

/** Where the person is and lives, and the places that the map marks. */
export function useWhereabouts() {
  const { t } = useTranslation("map");
  const profile = useProfile();
  const saved = useQuery(savedPlacesQuery(useDatabase())).data;
  /** Undefined until the phone has answered. */
  const [location, setLocation] = useState<Point | null>();
  useEffect(() => void currentLocation().then(setLocation), []);

  const marks = useMemo(() => {
    const home = homeOf(profile);
    const all: Mark[] = (saved ?? []).map(({ name, lat, lon }) => ({ kind: "saved", name, lat, lon }));
    if (home) all.unshift({ kind: "home", name: profile.homeName ?? "", ...home });
    if (location) all.push({ kind: "location", name: "", ...location });
    return all;
  }, [profile, saved, location]);

  /** Asks for permission if need be, and falls back on home. */
  async function locate() {
    const found = (await requestLocationPermission().catch(() => false)) ? await currentLocation() : null;
    setLocation(found);
    if (!found) showToast(t(homeOf(profile) ? "noLocationSoHome" : "noLocation"));
    return found ?? homeOf(profile);
  }

  return { location, home: homeOf(profile), marks, locate };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
