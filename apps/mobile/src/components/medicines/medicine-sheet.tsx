import { newId, putMedicine } from "@allergy-diary/data";
import { labelKey, labelProblem, LIMITS, type Medicine, MEDICINE_KINDS, tidyLabel } from "@allergy-diary/domain";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EditorButtons, useRecordEditor } from "~/components/log/record-editor";
import { Field, FieldError } from "~/components/ui/field";
import { OptionRow, SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { useDatabase } from "~/hooks/use-database";
import { useMedicines } from "~/hooks/use-medicines";
import { haptics } from "~/lib/haptics";
import { useRecordKey } from "~/lib/navigation";

function MedicineForm({ original }: { original?: Medicine }) {
  const { t } = useTranslation(["medicines", "settings", "log", "common"]);
  const db = useDatabase();
  const { byId } = useMedicines();
  const { save, remove } = useRecordEditor((medicine: Medicine) => putMedicine(db, medicine));
  const [id] = useState(() => original?.id ?? newId());
  // As they were on opening, so that the medicine being saved is not its own namesake.
  const [others] = useState(() => [...byId.values()].filter((other) => other.id !== id));
  const [typed, setTyped] = useState(original?.name ?? "");
  const [kind, setKind] = useState(original?.kind);
  const [daily, setDaily] = useState(Boolean(original?.courses.length));
  const [wasRefused, setWasRefused] = useState(false);

  const name = tidyLabel(typed);
  const namesake =
    name === original?.name ? undefined : others.find((other) => labelKey(other.name) === labelKey(name));
  // Adding a removed medicine again brings it back, so that its past and future days count together.
  const isTaken = namesake && (original !== undefined || !namesake.removed);
  const problem = labelProblem(typed, LIMITS.medicineLength) ?? (isTaken ? "taken" : null);
  const errors = {
    empty: wasRefused && t("settings:tags.empty"),
    tooLong: t("log:tags.tooLong", { limit: LIMITS.medicineLength }),
    taken: t(namesake?.removed ? "takenByRemoved" : "taken"),
  };

  function submit() {
    const courses = daily ? [{ from: null, until: null }] : [];
    if (!problem && kind) return save({ id, ...(original ?? namesake), name, kind, courses, removed: false });
    setWasRefused(true);
    haptics.refused();
  }

  return (
    <Sheet
      full
      title={t(original ? "edit" : "add")}
      pinned={
        <Field
          hideLabel
          autoFocus={!original}
          autoCorrect={false}
          label={t("name")}
          placeholder={t("name")}
          value={typed}
          onChangeText={setTyped}
          returnKeyType="done"
          error={problem && errors[problem]}
        />
      }
      footer={
        <>
          <FieldError message={wasRefused && !kind && t("kindMissing")} />
          <EditorButtons onSave={submit} onRemove={original && (() => remove(original, original.name))} />
        </>
      }
    >
      <SwitchRow bare title={t("daily.title")} detail={t("daily.detail")} value={daily} onChange={setDaily} />
      <Section label={t("kind")} aside={t("kindHint")}>
        <View role="radiogroup" aria-label={t("kind")} className="gap-1.5">
          {MEDICINE_KINDS.map((option) => (
            <OptionRow
              key={option}
              role="radio"
              title={t(`common:medicineKind.${option}`)}
              detail={t(`examples.${option}`)}
              selected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}

/** A new medicine, or an edit of the one named. */
export function MedicineSheet() {
  const { t } = useTranslation("medicines");
  const id = useRecordKey();
  const { query, byId } = useMedicines();
  if (query.isPending) return null;
  if (!query.data) {
    return (
      <Sheet title={t("title")}>
        <PendingView reads={[query]} />
      </Sheet>
    );
  }
  const original = id ? byId.get(id) : undefined;
  return id && !original ? <Redirect href="/medicines" /> : <MedicineForm key={id} original={original} />;
}
