import { deleteRemedy, newId, putRemedy, remediesQuery } from "@allergy-diary/data";
import { type Day, LIMITS, type Remedy } from "@allergy-diary/domain";
import { remedyProblems } from "@allergy-diary/domain/analysis";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Field, FieldError } from "~/components/ui/field";
import { MomentPicker } from "~/components/ui/moment-picker";
import { SwitchRow } from "~/components/ui/row";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { goBack, useRecordKey } from "~/lib/navigation";

function DayField({
  error,
  ...picker
}: {
  label: string;
  value: Day;
  error: string | null;
  onChange: (day: Day) => void;
}) {
  return (
    <View className="gap-1.5">
      <Text variant="control" tone="soft">
        {picker.label}
      </Text>
      <MomentPicker mode="date" {...picker} />
      <FieldError message={error} />
    </View>
  );
}

function RemedyForm({ stored }: { stored: Remedy | undefined }) {
  const { t } = useTranslation(["remedies", "common"]);
  const db = useDatabase();
  const today = useToday();
  const [initial] = useState(() => stored ?? { id: newId(), label: "", from: today, until: null });
  const [draft, setDraft] = useState<Remedy>(initial);
  const [wasRefused, setRefused] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (write: () => Promise<unknown>) => write(),
    onSuccess: goBack,
    onError: showWriteFailure,
  });

  const problems = remedyProblems(draft, today);
  const isValid = Object.values(problems).every((problem) => problem === null);
  const message = (problem: (typeof problems)[keyof typeof problems]) =>
    problem && (wasRefused || problem !== "empty") ? t(`problem.${problem}`, { limit: LIMITS.remedyLength }) : null;
  const change = (fields: Partial<Remedy>) => setDraft((current) => ({ ...current, ...fields }));
  const put = (remedy: Remedy) => putRemedy(db, remedy, new Date());
  const save = () => (isValid ? mutate(() => put(draft)) : setRefused(true));

  function remove() {
    mutate(async () => {
      await deleteRemedy(db, initial.id);
      showToast(t("deleted"), { actions: [undoAction(() => put(initial))] });
    });
  }

  function close() {
    goBack();
    if (draft === initial || !isValid) return;
    const onPress = () => void put(draft).catch(showWriteFailure);
    showToast(t("unsaved"), { actions: [{ label: t("common:actions.save"), onPress }] });
  }

  return (
    <Sheet
      full
      title={t(stored ? "edit" : "add")}
      onClose={close}
      footer={
        <View className="flex-row gap-2">
          {stored && (
            <Button fill look="danger" label={t("common:actions.delete")} disabled={isPending} onPress={remove} />
          )}
          <Button fill label={t("common:actions.save")} disabled={isPending} onPress={save} />
        </View>
      }
    >
      <Field
        label={t("form.label")}
        placeholder={t("form.example")}
        value={draft.label}
        onChangeText={(label) => change({ label })}
        error={message(problems.label)}
      />
      <DayField
        label={t("form.from")}
        value={draft.from}
        error={message(problems.from)}
        onChange={(from) => change({ from })}
      />
      <SwitchRow
        bare
        title={t("form.ended")}
        value={draft.until !== null}
        onChange={(ended) => change({ until: ended ? today : null })}
      />
      {draft.until !== null && (
        <DayField
          label={t("form.until")}
          value={draft.until}
          error={message(problems.until)}
          onChange={(until) => change({ until })}
        />
      )}
    </Sheet>
  );
}

/** Edits the route's remedy, or adds one. */
export function RemedySheet() {
  const { t } = useTranslation("remedies");
  const key = useRecordKey();
  const query = useQuery(remediesQuery(useDatabase()));
  if (query.data || !key) return <RemedyForm key={key} stored={query.data?.find(({ id }) => id === key)} />;
  return query.isError ? (
    <Sheet title={t("edit")}>
      <PendingView reads={[query]} />
    </Sheet>
  ) : null;
}
