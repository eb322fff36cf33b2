import { MEDICINE_KINDS, type MedicineKind } from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { OptionRow, Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";

/** A medicine that has its kind shows only that, until it is tapped. */
export function KindChoice({ kind, onChange }: { kind?: MedicineKind; onChange: (kind: MedicineKind) => void }) {
  const { t } = useTranslation(["treatments", "common"]);
  const [isOpen, setIsOpen] = useState(kind === undefined);
  if (kind && !isOpen) {
    return (
      <Card flush>
        <Row title={t("kind")} detail={t(`common:medicineKind.${kind}`)} onPress={() => setIsOpen(true)} />
      </Card>
    );
  }
  return (
    <Section label={t("kind")} aside={t("kindHint")}>
      <View role="radiogroup" aria-label={t("kind")} className="gap-1.5">
        {MEDICINE_KINDS.map((option) => (
          <OptionRow
            key={option}
            role="radio"
            title={t(`common:medicineKind.${option}`)}
            detail={t(`examples.${option}`)}
            selected={option === kind}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Section>
  );
}
