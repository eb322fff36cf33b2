import { type Impact, IMPACTS } from "@allergy-diary/domain";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { useTextScale } from "~/lib/text-scale";

/** Null is not recorded, and an empty list is the person's "nothing". */
type Affected = Impact[] | null;

export function ImpactPicker({ affected, onChange }: { affected: Affected; onChange: (affected: Affected) => void }) {
  const { t } = useTranslation(["log", "common"]);
  const isTextLarge = useTextScale() > 1.1;
  const isNothing = affected?.length === 0;

  function toggle(tapped: Impact) {
    const rest = IMPACTS.filter((impact) => Boolean(affected?.includes(impact)) !== (impact === tapped));
    onChange(rest.length > 0 ? rest : null);
  }
  // The report's words for daily activities are too long for a chip in some languages.
  const nameOf = (impact: Impact) => t(impact === "activities" ? "impact.activities" : `common:impact.${impact}`);
  // Only a name of several words gives way, by taking a second line.
  const option = (name: string, selected: boolean, onPress: () => void) => (
    <View key={name} className={clsx("max-w-full grow", name.includes(" ") && "shrink")}>
      <Chip tight label={name} selected={selected} onPress={onPress} />
    </View>
  );

  return (
    <Section dense label={t("impact.label")}>
      <View
        role="group"
        aria-label={t("impact.label")}
        className={clsx("flex-row gap-x-1.5", isTextLarge && "flex-wrap")}
      >
        {IMPACTS.map((impact) => option(nameOf(impact), Boolean(affected?.includes(impact)), () => toggle(impact)))}
        {option(t("impact.nothing"), isNothing, () => onChange(isNothing ? null : []))}
      </View>
    </Section>
  );
}
