import { dailyConditionsQuery, dayEntriesQuery } from "@allergy-diary/data";
import {
  addDays,
  capitalise,
  type Day,
  EMPTY_DRAFT,
  type Entry,
  eveningOf,
  isTimestamp,
  problemsOf,
  type Severity,
} from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DayQuestions } from "~/components/log/day-questions";
import { SeverityPicker } from "~/components/log/severity-picker";
import { useEntryDeleter } from "~/components/log/use-entry-actions";
import { useSeverityLogger } from "~/components/log/use-severity-logger";
import { Button } from "~/components/ui/button";
import { Icon } from "~/components/ui/icon";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useNow, useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useDayName } from "~/hooks/use-formats";
import { goBack, openFormFor, useRecordKey } from "~/lib/navigation";
import { DayConditions } from "./day-conditions";
import { EntryRow } from "./entry-row";
import { useEntryWords } from "./use-entry-words";

function DayPicker({ day }: { day: Day }) {
  const { t } = useTranslation("history");
  const log = useSeverityLogger();
  function pick(severity: Severity) {
    goBack();
    void log(severity, day);
  }
  return <SeverityPicker label={t("day.question")} onPick={pick} />;
}

function LoggedDay({ day, entries }: { day: Day; entries: Entry[] }) {
  const dayName = useDayName();
  const wordsOf = useEntryWords();
  const deleteEntry = useEntryDeleter();
  return (
    <>
      <View className="gap-2">
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            dayName={dayName(day)}
            wordsOf={wordsOf}
            showsWholeNote
            onDelete={deleteEntry}
          />
        ))}
      </View>
      <DayQuestions day={day} entries={entries} />
      <DayConditions day={day} />
    </>
  );
}

function Step({ by, disabled, onStep }: { by: -1 | 1; disabled?: boolean; onStep: (by: number) => void }) {
  const { t } = useTranslation("history");
  return (
    <Touchable
      repeatable
      aria-label={t(by < 0 ? "day.previous" : "day.next")}
      disabled={disabled}
      onPress={() => onStep(by)}
      className="items-center justify-center rounded-md"
    >
      <Icon of={by < 0 ? ChevronLeft : ChevronRight} size={22} colour="chalk" />
    </Touchable>
  );
}

function DayPages({ opened }: { opened: Day }) {
  const { t } = useTranslation("history");
  const [now, today, dayName] = [useNow(), useToday(), useDayName()];
  const [wanted, setWanted] = useState(opened);
  const db = useDatabase();
  const read = useQuery(dayEntriesQuery(db, wanted));
  // A logged day waits for its conditions too, so that the sheet opens at its full height.
  const conditions = useQuery({
    ...dailyConditionsQuery(db, { from: wanted, to: wanted }),
    enabled: Boolean(read.data?.length),
  });
  // A day stays until the next one is read, so that the sheet does not jump.
  const [shown, setShown] = useState<{ day: Day; entries: Entry[] }>();
  if (read.data && !conditions.isLoading && (read.data !== shown?.entries || wanted !== shown.day))
    setShown({ day: wanted, entries: read.data });

  if (read.isError) {
    return (
      <Sheet title={capitalise(dayName(wanted))}>
        <PendingView reads={[read]} />
      </Sheet>
    );
  }
  // The read takes a few milliseconds, so a spinner would only flash.
  if (!shown) return null;

  const { day, entries } = shown;
  const isLogged = entries.length > 0;
  const refusal = day === today ? undefined : problemsOf({ ...EMPTY_DRAFT, loggedAt: eveningOf(day) }, now).time;
  const step = (by: number) => setWanted(addDays(wanted, by));
  return (
    <Sheet
      title={capitalise(dayName(day))}
      footer={
        <>
          {!isLogged && !refusal && <DayPicker day={day} />}
          <View className="min-h-12 flex-row justify-between gap-2">
            <Step by={-1} onStep={step} />
            {!refusal && (
              <Button
                fill
                writes={false}
                look="secondary"
                label={t(isLogged ? "day.add" : "day.fullForm")}
                onPress={() => openFormFor(day)}
              />
            )}
            <Step by={1} disabled={wanted >= today} onStep={step} />
          </View>
        </>
      }
    >
      {isLogged ? (
        <LoggedDay day={day} entries={entries} />
      ) : refusal ? (
        <Text tone="soft">{t(refusal === "future" ? "day.notYet" : "day.tooOld")}</Text>
      ) : (
        // Conditions stay out of sight here, so that they do not colour what the person remembers.
        <Text tone="soft" className="min-h-10">
          {t("day.question")}
        </Text>
      )}
    </Sheet>
  );
}

/** A day's entries and conditions, or its severity to fill in. The arrows mend a tap that missed a thin bar. */
export function DaySheet() {
  const day = useRecordKey() ?? "";
  return isTimestamp(`${day}T00:00:00Z`) ? <DayPages key={day} opened={day} /> : <Redirect href="/" />;
}
