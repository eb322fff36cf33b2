import { SENSITIVITIES, type Sensitivity } from "@allergy-diary/domain";
import Bed from "lucide-react-native/icons/bed";
import Droplets from "lucide-react-native/icons/droplets";
import Sprout from "lucide-react-native/icons/sprout";
import Tree from "lucide-react-native/icons/tree-deciduous";
import Wheat from "lucide-react-native/icons/wheat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OptionRow } from "~/components/ui/row";

const ICONS = { tree: Tree, grass: Wheat, weed: Sprout, mould: Droplets, dustMite: Bed };

/** With examples, since many people know when they suffer but not from what. */
export function SensitivityList({
  chosen,
  onToggle,
}: {
  chosen: Sensitivity[];
  onToggle: (type: Sensitivity) => void;
}) {
  const { t } = useTranslation(["onboarding", "common"]);
  return (
    <View role="group" aria-label={t("sensitivities.title")} className="gap-2">
      {SENSITIVITIES.map((type) => (
        <OptionRow
          key={type}
          role="checkbox"
          icon={ICONS[type]}
          title={t(`common:allergen.${type}`)}
          detail={t(`examples.${type}`)}
          selected={chosen.includes(type)}
          onPress={() => onToggle(type)}
        />
      ))}
    </View>
  );
}
