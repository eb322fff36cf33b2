import { POLLEN_TYPES, SENSITIVITIES, type Sensitivity } from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "~/components/ui/chip";
import { useProfile } from "~/hooks/use-profile";

type Choice = "mine" | "all" | Sensitivity;

/** What a season is shown for: the person's own allergens (all pollen, if they have none) or a single one. */
export function useAllergenChoice() {
  const { sensitivities } = useProfile();
  const overall: Choice = sensitivities.length > 0 ? "mine" : "all";
  const [single, setSingle] = useState<Sensitivity | null>(null);
  return {
    options: [overall, ...SENSITIVITIES] as Choice[],
    chosen: (single ?? overall) as Choice,
    choose: (choice: Choice) => setSingle(choice === "mine" || choice === "all" ? null : choice),
    types: single ? [single] : overall === "mine" ? sensitivities : POLLEN_TYPES,
  };
}

export function AllergenChoice({ options, chosen, choose }: ReturnType<typeof useAllergenChoice>) {
  const { t } = useTranslation(["places", "common"]);
  const nameOf = (option: Choice) =>
    option === "mine" || option === "all" ? t(`season.${option}`) : t(`common:allergen.${option}`);
  return <ChipChoice label={t("season.allergen")} options={options} value={chosen} nameOf={nameOf} onChange={choose} />;
}
