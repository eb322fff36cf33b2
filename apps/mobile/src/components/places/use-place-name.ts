import type { NamedPoint } from "@allergy-diary/domain/places";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { nearestTown } from "~/lib/towns";

/** Rounding to 0.1° moves a town's own centre up to this far. */
const IN_TOWN_KM = 9;

/**
 * What to call a place. One that was found by location bears the nearest bundled town's name, and is "Near" it unless
 * it is the town itself. That word is never stored, so it follows the language.
 */
export function usePlaceName(place: NamedPoint | null | undefined) {
  const { t } = useTranslation("places");
  const { name, lat, lon } = place ?? {};
  const isOutside = useMemo(() => {
    if (lat === undefined || lon === undefined) return false;
    const town = nearestTown({ lat, lon });
    return town.name === name && town.distanceKm > IN_TOWN_KM;
  }, [name, lat, lon]);
  return name && isOutside ? t("near", { name }) : name;
}
