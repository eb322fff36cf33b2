import { changeEntries, spanEntriesQuery } from "@allergy-diary/data";
import {
  addDays,
  coldChanges,
  type Day,
  daysBetween,
  hasGoodDates,
  isTimestamp,
  summariseDays,
} from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { showToast, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useRecordKey } from "~/lib/navigation";
import { DateFields } from "./date-fields";
import { useSheetWriter } from "./record-editor";

const MOST_DAYS = 60;

function ColdForm({ day }: { day: Day }) {
  const { t } = useTranslation(["log", "common"]);
  const db = useDatabase();
  const formats = useFormats();
  const [span, setSpan] = useState({ from: addDays(day, -1), to: day });
  const dates = { from: span.from, until: span.to };
  const isValid = hasGoodDates(dates, useToday());
  const isTooLong = isValid && daysBetween(span.from, span.to) >= MOST_DAYS;
  const read = useQuery({ ...spanEntriesQuery(db, span), enabled: isValid && !isTooLong });
  const entries = read.data ?? [];

  const write = useSheetWriter();
  const mark = (ill: boolean) =>
    write(async () => {
      const undo = await changeEntries(db, coldChanges(entries, ill), new Date());
      showToast(`${t(ill ? "cold.name" : "cold.no")} · ${formats.span(span)}`, {
        topic: "answer",
        isLocal: true,
        actions: [undoAction(() => changeEntries(db, undo, new Date()))],
      });
    });
  const disabled = entries.length === 0;

  return (
    <Sheet
      title={t("cold.name")}
      footer={
        <>
          <Button label={t("cold.mark")} disabled={disabled} onPress={() => mark(true)} />
          <Button look="quiet" label={t("cold.no")} disabled={disabled} onPress={() => mark(false)} />
        </>
      }
    >
      <Text variant="detail" tone="soft">
        {t("cold.why")}
      </Text>
      <DateFields
        dates={dates}
        onChange={(change) => setSpan("from" in change ? { ...span, ...change } : { ...span, to: change.until })}
      />
      <FieldError message={isTooLong && t("cold.tooLong", { limit: MOST_DAYS })} />
      {read.isError ? (
        <PendingView reads={[read]} />
      ) : (
        <Text aria-live="polite" variant="control">
          {read.data
            ? t("cold.logged", { days: t("common:days", { count: summariseDays(entries).length }) })
            : "\u00a0"}
        </Text>
      )}
    </Sheet>
  );
}

/** Marks a run of logged days at once, at first the one that it opens on and the day before. */
export function ColdSheet() {
  const day = useRecordKey() ?? "";
  return isTimestamp(`${day}T00:00:00Z`) ? <ColdForm key={day} day={day} /> : <Redirect href="/" />;
}
