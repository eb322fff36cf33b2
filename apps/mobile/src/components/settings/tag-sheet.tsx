import { putTag, usePutTag } from "@allergy-diary/data";
import { labelProblem, LIMITS, tidyLabel } from "@allergy-diary/domain";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Field } from "~/components/ui/field";
import { Sheet } from "~/components/ui/sheet";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { type NamedTag, useTags } from "~/hooks/use-tags";
import { goBack, useRecordKey } from "~/lib/navigation";

function TagForm({ tag: { name, ...tag } }: { tag: NamedTag }) {
  const { t } = useTranslation(["settings", "log", "common"]);
  const db = useDatabase();
  const { mutate, isPending } = usePutTag(db);
  const { findByName } = useTags();
  const [typed, setTyped] = useState(name);

  const namesake = findByName(typed);
  const problem =
    labelProblem(typed) ?? (namesake && namesake.id !== tag.id && (namesake.removed ? "takenByRemoved" : "taken"));

  function rename() {
    if (problem) return;
    const label = tidyLabel(typed);
    // A renamed default tag becomes the person's own, and is no longer translated.
    mutate(label === name ? tag : { ...tag, label, isDefault: false }, {
      onSuccess: goBack,
      onError: showWriteFailure,
    });
  }

  function remove() {
    function onSuccess() {
      goBack();
      showToast(t("tags.removed"), { actions: [undoAction(() => putTag(db, tag))] });
    }
    mutate({ ...tag, removed: true }, { onSuccess, onError: showWriteFailure });
  }

  return (
    <Sheet
      full
      title={t("tags.edit")}
      footer={
        <View className="flex-row gap-2">
          <Button fill look="danger" label={t("tags.remove")} disabled={isPending} onPress={remove} />
          <Button fill label={t("common:actions.save")} disabled={isPending} onPress={rename} />
        </View>
      }
    >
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
