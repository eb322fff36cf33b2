import { homeOf } from "@allergy-diary/domain";
import { idOfPoint, type Place } from "@allergy-diary/domain/places";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "~/hooks/use-profile";
import { usePlaceName } from "./use-place-name";

/** Home as a place, under the name to show for it; null until one is set. */
export function useHomePlace() {
  const { t } = useTranslation("places");
  const profile = useProfile();
  const point = useMemo(() => homeOf(profile), [profile]);
  const name = usePlaceName(point && { ...point, name: profile.homeName ?? t("home.title") });
  return useMemo(
    (): Place | null =>
      point && name !== undefined
        ? { ...point, name, providerId: idOfPoint(point), region: null, country: null }
        : null,
    [point, name],
  );
}
