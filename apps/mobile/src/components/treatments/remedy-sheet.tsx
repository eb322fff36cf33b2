import { deleteRemedy, newId, putRemedy, remediesQuery } from "@allergy-diary/data";
import { hasGoodDates, labelKey, labelProblem, LIMITS, type Remedy, tidyLabel } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DateFields } from "~/components/log/date-fields";
import { EditorButtons, useSheetWriter } from "~/components/log/record-editor";
import { Field } from "~/components/ui/field";
import { SwitchRow } from "~/components/ui/row";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { showToast, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useMedicines } from "~/hooks/use-medicines";
import { haptics } from "~/lib/haptics";
import { useRecordKey } from "~/lib/navigation";
import { closeUnsaved } from "./close-unsaved";
import { VerdictRow } from "./verdict";

function RemedyForm({ stored }: { stored: Remedy | undefined }) {
  const { t } = useTranslation(["treatments", "settings", "log"]);
  const db = useDatabase();
  const today = useToday();
  const write = useSheetWriter();
  const medicines = useMedicines().current;
  const [initial] = useState(() => stored ?? { id: newId(), label: "", from: today, until: null });
  const [draft, setDraft] = useState<Remedy>(initial);
  const [wasRefused, setWasRefused] = useState(false);

  const label = tidyLabel(draft.label);
  const isMedicine = label !== initial.label && medicines.some(({ name }) => labelKey(name) === labelKey(label));
  const problem = labelProblem(draft.label, LIMITS.remedyLength) ?? (isMedicine ? "isMedicine" : null);
  const errors = {
    empty: wasRefused && t("nameMissing"),
    tooLong: t("log:tags.tooLong", { limit: LIMITS.remedyLength }),
    isMedicine: t("remedy.isMedicine"),
  };
  const isValid = !problem && hasGoodDates(draft, today);
  const change = (fields: Partial<Remedy>) => setDraft((current) => ({ ...current, ...fields }));
  const put = (remedy: Remedy) => putRemedy(db, remedy, new Date());

  function save() {
    if (isValid) return write(() => put(draft));
    setWasRefused(true);
    haptics.refused();
  }

  function remove() {
    write(async () => {
      await deleteRemedy(db, initial.id);
      showToast(t("settings:removed", { name: initial.label }), { actions: [undoAction(() => put(initial))] });
    });
  }

  return (
    <Sheet
      full
      title={t(initial.label ? "remedy.edit" : "remedy.add")}
      onClose={() => closeUnsaved(label, draft !== initial && isValid && (() => put(draft)))}
      footer={<EditorButtons onSave={save} onRemove={initial.label ? remove : undefined} />}
    >
      <Field
        label={t("remedy.name")}
        placeholder={t("remedy.example")}
        value={draft.label}
        onChangeText={(typed) => change({ label: typed })}
        error={problem && errors[problem]}
      />
      <SwitchRow
        bare
        title={t("remedy.ended")}
        value={draft.until !== null}
        onChange={(ended) => change({ until: ended ? today : null })}
      />
      <DateFields dates={draft} onChange={change} />
      {stored && <VerdictRow kind="remedy" id={stored.id} />}
    </Sheet>
  );
}

/** Edits the route's remedy, or adds one. */
export function RemedySheet() {
  const { t } = useTranslation("treatments");
  const key = useRecordKey();
  const query = useQuery(remediesQuery(useDatabase()));
  if (query.data || !key) return <RemedyForm key={key} stored={query.data?.find(({ id }) => id === key)} />;
  return query.isError ? (
    <Sheet title={t("remedy.edit")}>
      <PendingView reads={[query]} />
    </Sheet>
  ) : null;
}
