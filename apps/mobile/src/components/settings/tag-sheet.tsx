import { putTag } from "@allergy-diary/data";
import { labelProblem, LIMITS, type Tag, tidyLabel } from "@allergy-diary/domain";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EditorButtons, useRecordEditor } from "~/components/log/record-editor";
import { Field } from "~/components/ui/field";
import { Sheet } from "~/components/ui/sheet";
import { useDatabase } from "~/hooks/use-database";
import { type NamedTag, useTags } from "~/hooks/use-tags";
import { useRecordKey } from "~/lib/navigation";

function TagForm({ tag: { name, ...tag } }: { tag: NamedTag }) {
  const { t } = useTranslation(["settings", "log"]);
  const db = useDatabase();
  const { findByName } = useTags();
  const [typed, setTyped] = useState(name);
  const { save, remove } = useRecordEditor((changed: Tag) => putTag(db, changed));

  const label = tidyLabel(typed);
  const namesake = label !== name && findByName(typed);
  const problem =
    labelProblem(typed) ?? (namesake && namesake.id !== tag.id && (namesake.removed ? "takenByRemoved" : "taken"));

  function rename() {
    // A renamed default tag becomes the person's own, and is no longer translated.
    if (!problem) save(label === name ? tag : { ...tag, label, isDefault: false });
  }

  return (
    <Sheet full title={t("tags.edit")} footer={<EditorButtons onSave={rename} onRemove={() => remove(tag, name)} />}>
      <Field
        label={t("tags.name")}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={rename}
        error={
          problem === "tooLong" ? t("log:tags.tooLong", { limit: LIMITS.tagLength }) : problem && t(`tags.${problem}`)
        }
      />
    </Sheet>
  );
}

export function TagSheet() {
  const id = useRecordKey();
  const { query, byId } = useTags();
  const tag = id && byId.get(id);
  if (query.isPending) return null;
  return tag ? <TagForm tag={tag} /> : <Redirect href="/tags" />;
}
