import { SENSITIVITIES, type Sensitivity } from "@allergy-diary/domain";
import clsx from "clsx";
import Bed from "lucide-react-native/icons/bed";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Droplets from "lucide-react-native/icons/droplets";
import Sprout from "lucide-react-native/icons/sprout";
import Tree from "lucide-react-native/icons/tree-deciduous";
import Wheat from "lucide-react-native/icons/wheat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { selectableBox } from "~/components/ui/chip";
import { Icon } from "~/components/ui/icon";
import { RowBody } from "~/components/ui/row";
import { Touchable } from "~/components/ui/touchable";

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
      {SENSITIVITIES.map((type) => {
        const selected = chosen.includes(type);
        const [title, detail] = [t(`common:allergen.${type}`), t(`examples.${type}`)];
        return (
          <Touchable
            key={type}
            role="checkbox"
            aria-checked={selected}
            aria-label={`${title}, ${detail}`}
            onPress={() => onToggle(type)}
            className={clsx("flex-row items-center gap-3 rounded-lg border px-4 py-3", selectableBox(selected))}
          >
            <RowBody icon={ICONS[type]} title={title} detail={detail} />
            <Icon of={selected ? CircleCheck : Circle} size={22} colour={selected ? "chalk" : "faint"} />
          </Touchable>
        );
      })}
    </View>
  );
}
