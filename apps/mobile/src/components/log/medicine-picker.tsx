import { type Day, type EntryDetails, isInCourse, withMedicines } from "@allergy-diary/domain";
import { router } from "expo-router";
import Pill from "lucide-react-native/icons/pill";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Divider, Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { useMedicines } from "~/hooks/use-medicines";
import { type Choice, ChoiceChips, ChoiceRows } from "./choice-rows";
import { OverForm } from "./over-form";

type Taken = Pick<EntryDetails, "medication" | "medicines">;

/** The form's medicines: those in course on `day` first, then the most used. */
export function useMedicineChoice(
  { medication, medicines }: Taken,
  day: Day,
  uses: Record<string, number>,
  onChange: (taken: Taken) => void,
) {
  const { t } = useTranslation(["treatments", "log"]);
  const { byId, current } = useMedicines();
  const inOrder = [...current].sort(
    (a, b) => Number(isInCourse(b, day)) - Number(isInCourse(a, day)) || (uses[b.id] ?? 0) - (uses[a.id] ?? 0),
  );
  // An edit keeps offering a removed medicine that the entry names.
  const [named] = useState(medicines);
  const choice: Choice = {
    offered: [...new Set([...inOrder.map(({ id }) => id), ...named])],
    selected: medicines,
    nameOf: (id) => byId.get(id)?.name,
    onChange: (selected) => onChange(withMedicines(selected)),
  };

  // Whoever adds a first medicine in answer to "Medicines taken" has taken it.
  const isAddingFirst = useRef(false);
  useEffect(() => {
    if (!isAddingFirst.current || !current[0]) return;
    isAddingFirst.current = false;
    choice.onChange([current[0].id]);
  });
  function addFirst() {
    isAddingFirst.current = true;
    router.navigate("/medicine");
  }

  // An entry can say yes without naming a medicine, also for someone who has some now.
  const hasNames = choice.offered.length > 0;
  const isUnnamed = medication === true && medicines.length === 0;
  const [wasUnnamed, setWasUnnamed] = useState(false);
  if (isUnnamed && hasNames && !wasUnnamed) setWasUnnamed(true);
  const answer = (label: string, value: boolean, selected: boolean) => ({
    label,
    selected,
    onPress: () => onChange({ medicines: [], medication: selected ? null : value }),
  });
  const answers = [
    ...(!hasNames || wasUnnamed ? [answer(t(hasNames ? "form.unnamed" : "log:yes"), true, isUnnamed)] : []),
    answer(t(hasNames ? "form.none" : "log:no"), false, medication === false),
  ];
  const labels = [
    ...choice.offered.map((id) => choice.nameOf(id) ?? ""),
    ...answers.map(({ label }) => label),
    t("log:more"),
  ];
  return { choice, answers, labels, hasNames, addFirst };
}

type Medicines = ReturnType<typeof useMedicineChoice>;

const Answers = ({ answers }: Pick<Medicines, "answers">) =>
  answers.map((answer) => <Chip key={answer.label} {...answer} />);

interface MedicinePickerProps {
  medicines: Medicines;
  rows: number;
  onMore: () => void;
}

export function MedicinePicker({
  medicines: { choice, answers, hasNames, addFirst },
  rows,
  onMore,
}: MedicinePickerProps) {
  const { t } = useTranslation("treatments");
  const label = t("form.label");
  return (
    <Section dense label={label}>
      {hasNames ? (
        <ChoiceRows
          label={label}
          choice={choice}
          rows={rows}
          fixed={answers.map((answer) => answer.label)}
          more={{ label: t("form.moreLabel"), onPress: onMore }}
        >
          <Answers answers={answers} />
        </ChoiceRows>
      ) : (
        <ChipRow label={label}>
          <Answers answers={answers} />
          <Chip role="button" icon={Plus} label={t("medicine.add")} onPress={addFirst} />
        </ChipRow>
      )}
    </Section>
  );
}

export function AllMedicines({ medicines, onClose }: { medicines: Medicines; onClose: () => void }) {
  const { t } = useTranslation("treatments");
  const { choice, answers } = medicines;
  return (
    <OverForm title={t("form.label")} onClose={onClose}>
      <ChipRow label={t("form.label")}>
        <ChoiceChips ids={[...new Set([...choice.offered, ...choice.selected])]} choice={choice} />
        <Answers answers={answers} />
      </ChipRow>
      <Card flush>
        <Row icon={Plus} title={t("medicine.add")} onPress={() => router.navigate("/medicine")} />
        <Divider />
        <Row icon={Pill} title={t("title")} onPress={() => router.navigate("/treatments")} />
      </Card>
    </OverForm>
  );
}
