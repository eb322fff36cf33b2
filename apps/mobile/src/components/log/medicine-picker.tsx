import { type EntryDetails, toggled, withMedicines } from "@allergy-diary/domain";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { useMedicines } from "~/hooks/use-medicines";
import { ICON, useRowCounter, useShownChips } from "./use-chip-layout";

type Taken = Pick<EntryDetails, "medication" | "medicines">;

function useFixedLabels() {
  const { t } = useTranslation("medicines");
  return [t("form.none"), ICON];
}

/** The rows that all of the person's medicines would take. */
export function useMedicineRows() {
  const names = useMedicines().current.map(({ name }) => name);
  return useRowCounter()([...names, ...useFixedLabels()]);
}

interface MedicinePickerProps {
  taken: Taken;
  rows: number;
  onChange: (taken: Taken) => void;
}

export function MedicinePicker({ taken: { medication, medicines }, rows, onChange }: MedicinePickerProps) {
  const { t } = useTranslation(["medicines", "log"]);
  const { byId, current } = useMedicines();
  const { shown, showRest } = useShownChips({
    ids: current.map(({ id }) => id),
    selected: medicines,
    nameOf: (id) => byId.get(id)?.name,
    fixed: useFixedLabels(),
    more: t("log:more"),
    rows,
  });

  // Whoever adds a medicine from here has taken it.
  const known = useRef(current);
  useEffect(() => {
    const added = current.filter(({ id }) => !known.current.some((other) => other.id === id)).map(({ id }) => id);
    known.current = current;
    if (added.length > 0) onChange(withMedicines([...new Set([...medicines, ...added])]));
  });

  // An entry can say yes without naming a medicine, also for someone who has some now.
  const isUnnamed = medication === true && medicines.length === 0;
  const [wasUnnamed, setWasUnnamed] = useState(false);
  if (isUnnamed && shown.length > 0 && !wasUnnamed) setWasUnnamed(true);

  const hasNames = shown.length > 0;
  const answer = (label: string, value: boolean, selected: boolean) => (
    <Chip
      label={label}
      selected={selected}
      onPress={() => onChange({ medicines: [], medication: selected ? null : value })}
    />
  );
  return (
    <Section dense label={t("form.label")}>
      <ChipRow label={t("title")}>
        {shown.map((id) => (
          <Chip
            key={id}
            label={byId.get(id)?.name ?? ""}
            selected={medicines.includes(id)}
            onPress={() => onChange(withMedicines(toggled(medicines, id)))}
          />
        ))}
        {showRest && <Chip role="button" label={t("log:more")} aria-label={t("form.moreLabel")} onPress={showRest} />}
        {(!hasNames || wasUnnamed) && answer(t(hasNames ? "form.unnamed" : "log:yes"), true, isUnnamed)}
        {answer(t(hasNames ? "form.none" : "log:no"), false, medication === false)}
        <Chip
          role="button"
          icon={Plus}
          label={hasNames ? "" : t("add")}
          aria-label={t("add")}
          onPress={() => router.navigate("/medicine")}
        />
      </ChipRow>
    </Section>
  );
}
