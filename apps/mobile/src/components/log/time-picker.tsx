import {
  clockTimeOf,
  dayBeforeTime,
  dayOf,
  earlierToday,
  localTimestamp,
  timestampAt,
  yesterdayEvening,
} from "@allergy-diary/domain";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "~/components/ui/chip";
import { FieldError } from "~/components/ui/field";
import { MomentPicker } from "~/components/ui/moment-picker";
import { useDayName, useFormats } from "~/hooks/use-formats";
import { OverForm } from "./over-form";

export function TimeChip({ loggedAt, onPress }: { loggedAt: string | null; onPress: () => void }) {
  const { t } = useTranslation("log");
  const [dayName, formats] = [useDayName(), useFormats()];
  const shown = loggedAt ? `${dayName(dayOf(loggedAt))}, ${formats.time(clockTimeOf(loggedAt))}` : t("time.now");
  return (
    <Chip role="button" icon={Clock} label={shown} aria-label={`${t("time.label")}, ${shown}`} onPress={onPress} />
  );
}

interface TimePickerProps {
  loggedAt: string | null;
  /** The time that the form opened with, whose time zone a picked time keeps. */
  initial: string | null;
  error?: string;
  onChange: (loggedAt: string | null) => void;
  onClose: () => void;
}

/** One of the usual times closes it at once. */
export function TimePicker({ loggedAt, initial, error, onChange, onClose }: TimePickerProps) {
  const { t } = useTranslation("log");
  const [now] = useState(() => new Date());
  const choices: [string, string | null][] = [
    [t("time.now"), null],
    [t("time.earlier"), earlierToday(now)],
    [t("time.yesterday"), dayBeforeTime(initial, now) ?? yesterdayEvening(now)],
  ];
  if (initial && initial !== loggedAt) choices.push([t("time.asBefore"), initial]);
  return (
    <OverForm title={t("time.label")} onClose={onClose}>
      <ChipRow role="radiogroup" label={t("time.label")}>
        {choices.map(([label, time]) => (
          <Chip
            key={label}
            role="radio"
            repeatable={false}
            label={label}
            selected={time === loggedAt}
            onPress={() => {
              onChange(time);
              onClose();
            }}
          />
        ))}
      </ChipRow>
      <MomentPicker
        mode="datetime"
        label={t("time.picker")}
        value={(loggedAt ?? localTimestamp(now)).slice(0, 16)}
        onChange={(wallClock) => onChange(timestampAt(wallClock, initial ?? undefined))}
      />
      <FieldError message={error} />
    </OverForm>
  );
}
