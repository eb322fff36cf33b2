import { newId, putMedicines } from "@allergy-diary/data";
import {
  addDays,
  dayOf,
  type DaySpan,
  hasGoodDates,
  labelKey,
  labelProblem,
  LIMITS,
  type Medicine,
  replacedOn,
  stoppedAfter,
  tidyCourses,
  tidyLabel,
} from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { EditorButtons, useSheetWriter } from "~/components/log/record-editor";
import { Field, FieldError } from "~/components/ui/field";
import { Sheet } from "~/components/ui/sheet";
import { showToast, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useMedicines } from "~/hooks/use-medicines";
import { haptics } from "~/lib/haptics";
import { closeUnsaved } from "./close-unsaved";
import { CourseList } from "./course-list";
import { KindChoice } from "./kind-choice";
import { RenameQuestion } from "./rename-question";
import { VerdictRow } from "./verdict";

interface MedicineFormProps {
  original?: Medicine;
  /** From the first day to the last on which an entry names it. */
  recorded?: DaySpan | null;
}

export function MedicineForm({ original, recorded }: MedicineFormProps) {
  const { t } = useTranslation(["treatments", "settings", "log"]);
  const db = useDatabase();
  const today = useToday();
  const { byId } = useMedicines();
  const write = useSheetWriter();
  const [id] = useState(() => original?.id ?? newId());
  // As they were on opening, so that the medicine being saved is not its own namesake.
  const [others] = useState(() => [...byId.values()].filter((other) => other.id !== id));
  const [initial] = useState({ name: original?.name ?? "", kind: original?.kind, courses: original?.courses ?? [] });
  const [draft, setDraft] = useState(initial);
  const [wasRefused, setWasRefused] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const change = (fields: Partial<typeof draft>) => setDraft((current) => ({ ...current, ...fields }));

  const { kind, courses } = draft;
  const name = tidyLabel(draft.name);
  const namesake = name === initial.name ? undefined : others.find((other) => labelKey(other.name) === labelKey(name));
  // Adding a removed medicine again brings it back, so that its past and future days count together.
  const isTaken = namesake && (original !== undefined || !namesake.removed);
  const problem = labelProblem(draft.name, LIMITS.medicineLength) ?? (isTaken ? "taken" : null);
  const errors = {
    empty: wasRefused && t("nameMissing"),
    tooLong: t("log:tags.tooLong", { limit: LIMITS.medicineLength }),
    taken: t(namesake?.removed ? "takenByRemoved" : "taken"),
  };
  const areDatesGood = courses.every((course) => initial.courses.includes(course) || hasGoodDates(course, today));
  // An earlier version removed a daily medicine without ending its course.
  const pastCourses = namesake ? stoppedAfter(namesake.courses, dayOf(namesake.updatedAt ?? today)) : [];
  const medicine: Medicine | undefined =
    !problem && kind && areDatesGood
      ? {
          id,
          ...(original ?? namesake),
          name,
          kind,
          courses: tidyCourses([...pastCourses, ...courses]),
          removed: false,
        }
      : undefined;
  const put = (...medicines: Medicine[]) => putMedicines(db, medicines);

  const hasPast = Boolean(recorded) || initial.courses.some(({ from }) => from === null || from < today);
  const needsAsking = hasPast && labelKey(name) !== labelKey(initial.name);

  /** Where it is removed or replaced, today stays its day only if it is already recorded. */
  const lastDay = recorded?.to === today ? today : addDays(today, -1);

  function submit() {
    if (!medicine) {
      setWasRefused(true);
      return haptics.refused();
    }
    if (!needsAsking) return write(() => put(medicine));
    Keyboard.dismiss();
    setIsAsking(true);
  }

  function replace(before: Medicine, after: Medicine) {
    const next = { id: newId(), name, kind: after.kind, removed: false };
    write(() => put(...replacedOn({ ...before, courses: after.courses }, next, addDays(lastDay, 1))));
  }

  function remove(stored: Medicine) {
    write(async () => {
      const [removed] = await put({ ...stored, courses: stoppedAfter(stored.courses, lastDay), removed: true });
      showToast(t("settings:removed", { name: stored.name }), {
        actions: [undoAction(() => put({ ...stored, updatedAt: removed?.updatedAt }))],
      });
    });
  }

  return (
    <>
      <Sheet
        full
        isCovered={isAsking}
        title={t(original ? "medicine.edit" : "medicine.add")}
        onClose={() => closeUnsaved(name, draft !== initial && !needsAsking && medicine && (() => put(medicine)))}
        pinned={
          <Field
            hideLabel
            autoFocus={!original}
            label={t("medicine.name")}
            placeholder={t("medicine.name")}
            value={draft.name}
            onChangeText={(typed) => change({ name: typed })}
            returnKeyType="done"
            error={problem && errors[problem]}
          />
        }
        footer={
          <>
            <FieldError message={wasRefused && (kind ? !areDatesGood && t("log:blocked") : t("kindMissing"))} />
            <EditorButtons onSave={submit} onRemove={original && (() => remove(original))} />
          </>
        }
      >
        <CourseList
          courses={courses}
          stored={initial.courses}
          firstRecorded={recorded?.from}
          onChange={(changed) => change({ courses: changed })}
        />
        <KindChoice kind={kind} onChange={(chosen) => change({ kind: chosen })} />
        {original && <VerdictRow kind="medicine" id={id} />}
      </Sheet>
      {isAsking && original && medicine && (
        <RenameQuestion
          before={initial.name}
          after={name}
          onCorrect={() => write(() => put(medicine))}
          onReplace={() => replace(original, medicine)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
