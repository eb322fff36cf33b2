import { earlierToday, localTimestamp, timestampAt, yesterdayEvening } from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "~/components/ui/chip";
import { FieldError } from "~/components/ui/field";
import { MomentPicker } from "~/components/ui/moment-picker";
import { Section } from "~/components/ui/section";

const SHORTCUTS = {
  now: () => null,
  earlier: earlierToday,
  yesterday: yesterdayEvening,
  other: (now: Date, current: string | null) => current ?? localTimestamp(now),
};
type Shortcut = keyof typeof SHORTCUTS;

interface TimeFieldProps {
  loggedAt: string | null;
  onChange: (loggedAt: string | null) => void;
  error?: string;
}

export function TimeField({ loggedAt, onChange, error }: TimeFieldProps) {
  const { t } = useTranslation("log");
  const [shortcut, setShortcut] = useState<Shortcut>(loggedAt ? "other" : "now");
  return (
    <Section label={t("time.label")}>
      <ChipChoice
        label={t("time.label")}
        options={Object.keys(SHORTCUTS) as Shortcut[]}
        value={shortcut}
        nameOf={(option) => t(`time.${option}`)}
        onChange={(option) => {
          setShortcut(option);
          onChange(SHORTCUTS[option](new Date(), loggedAt));
        }}
      />
      {loggedAt && (
        <MomentPicker
          mode="datetime"
          label={t("time.picker")}
          value={loggedAt.slice(0, 16)}
          onChange={(wallClock) => {
            setShortcut("other");
            onChange(timestampAt(wallClock, loggedAt));
          }}
        />
      )}
      <FieldError message={error} />
    </Section>
  );
}
