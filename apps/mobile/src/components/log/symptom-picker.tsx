import { type EntryDetails, nextRating, type Rating, type Symptom } from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { useRowCounter } from "./use-chip-layout";

type Felt = Pick<EntryDetails, "symptoms" | "ill">;

export function useSymptomRows(symptoms: readonly Symptom[]) {
  const { t } = useTranslation(["log", "common"]);
  const names = symptoms.map((symptom) => t(`common:symptom.${symptom}`));
  return useRowCounter()([...names, t("symptoms.restZero"), t("cold.name")]);
}

interface SymptomPickerProps {
  offered: readonly Symptom[];
  felt: Felt;
  onChange: (felt: Partial<Felt>) => void;
}

export function SymptomPicker({ offered, felt: { symptoms: ratings, ill }, onChange }: SymptomPickerProps) {
  const { t } = useTranslation(["log", "common"]);
  const hint = t("symptoms.hint");
  // Unticking a cold leaves it unrecorded, unless the person had said no.
  const [notIll] = useState(ill === false ? false : null);

  // Switching "Nothing else" off takes back only the zeros that it set, never one set by hand or stored earlier.
  const [zeroed, setZeroed] = useState<Symptom[]>([]);
  const unrated = offered.filter((symptom) => ratings[symptom] === undefined);
  const restAreZero = unrated.length === 0 && zeroed.length > 0;

  function rate(some: Symptom[], rating: Rating | undefined) {
    const changed = { ...ratings, ...Object.fromEntries(some.map((symptom) => [symptom, rating])) };
    onChange({ symptoms: Object.fromEntries(Object.entries(changed).filter(([, value]) => value !== undefined)) });
  }
  function rateByHand(symptom: Symptom, rating: Rating | undefined) {
    setZeroed(zeroed.filter((other) => other !== symptom));
    rate([symptom], rating);
  }
  function toggleRest() {
    setZeroed(restAreZero ? [] : [...zeroed, ...unrated]);
    if (restAreZero) rate(zeroed, undefined);
    else rate(unrated, 0);
  }

  function chip(symptom: Symptom) {
    const [name, rating] = [t(`common:symptom.${symptom}`), ratings[symptom]];
    const isRated = rating !== undefined;
    return (
      <Chip
        key={symptom}
        label={name}
        selected={Boolean(rating)}
        badge={rating}
        aria-checked={isRated}
        aria-label={
          isRated
            ? t("symptoms.rated", { name, rating, word: t(`common:rating.${rating}`) })
            : t("symptoms.unrated", { name })
        }
        accessibilityHint={hint}
        onPress={() => rateByHand(symptom, nextRating(rating))}
        onLongPress={() => rateByHand(symptom, rating === 0 && !zeroed.includes(symptom) ? undefined : 0)}
      />
    );
  }

  return (
    <Section dense label={t("symptoms.label")} aside={t("symptoms.tapAgain")}>
      <ChipRow label={t("symptoms.label")}>
        {offered.map(chip)}
        <Chip
          label={t("symptoms.restZero")}
          selected={restAreZero}
          disabled={unrated.length === 0 && !restAreZero}
          onPress={toggleRest}
        />
        <Chip label={t("cold.name")} selected={ill === true} onPress={() => onChange({ ill: ill ? notIll : true })} />
      </ChipRow>
    </Section>
  );
}
