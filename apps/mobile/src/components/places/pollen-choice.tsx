import { POLLEN_TYPES, type PollenType } from "@allergy-diary/domain";
import { pollenAmong } from "@allergy-diary/domain/places";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "~/components/ui/chip";
import { useProfile } from "~/hooks/use-profile";

type Choice = "mine" | "all" | PollenType;

/** Which pollen a season is shown for: the person's own (all, if they have none) or one type. */
export function usePollenChoice() {
  const { sensitivities } = useProfile();
  const mine = pollenAmong(sensitivities);
  const overall: Choice = mine.length > 0 ? "mine" : "all";
  const [chosen, choose] = useState<Choice>(overall);
  const types = chosen === "mine" ? mine : chosen === "all" ? POLLEN_TYPES : [chosen];
  const omitsDustMite = chosen === overall && sensitivities.includes("dustMite");
  return { options: [overall, ...POLLEN_TYPES], chosen, choose, types, omitsDustMite };
}

export function PollenChoice({ options, chosen, choose }: ReturnType<typeof usePollenChoice>) {
  const { t } = useTranslation(["places", "common"]);
  const nameOf = (option: Choice) =>
    option === "mine" || option === "all" ? t(`season.${option}`) : t(`common:allergen.${option}`);
  return <ChipChoice label={t("season.pollen")} options={options} value={chosen} nameOf={nameOf} onChange={choose} />;
}
