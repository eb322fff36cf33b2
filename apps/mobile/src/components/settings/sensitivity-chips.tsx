import { SENSITIVITIES, type Sensitivity } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "~/components/ui/chip";

export function SensitivityChips({
  chosen,
  onToggle,
}: {
  chosen: Sensitivity[];
  onToggle: (type: Sensitivity) => void;
}) {
  const { t } = useTranslation(["common", "settings"]);
  return (
    <ChipRow label={t("settings:sensitivities")}>
      {SENSITIVITIES.map((type) => (
        <Chip
          key={type}
          label={t(`allergen.${type}`)}
          selected={chosen.includes(type)}
          onPress={() => onToggle(type)}
        />
      ))}
    </ChipRow>
  );
}
