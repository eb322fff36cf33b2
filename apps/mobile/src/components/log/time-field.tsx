import { earlierToday, localTimestamp, timestampAt, yesterdayEvening } from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "~/components/ui/chip";
import { FieldError } from "~/components/ui/field";
import { MomentPicker } from "~/components/ui/moment-picker";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";

const OPTIONS = ["now", "earlier", "yesterday", "other"] as const;
type Option = (typeof OPTIONS)[number];

interface TimeFieldProps {
  loggedAt: string | null;
  /** The time that the form opened with, whose time zone a picked time keeps. */
  initial: string | null;
  onChange: (loggedAt: string | null) => void;
  notice?: string | false;
  error?: string;
}

export function TimeField({ loggedAt, initial, onChange, notice, error }: TimeFieldProps) {
  const { t } = useTranslation("log");
  const [option, setOption] = useState<Option>(loggedAt ? "other" : "now");
  // "Other" leads back to the entry's own time, or to the last one picked.
  const [ownTime, setOwnTime] = useState(loggedAt ?? initial);

  function choose(chosen: Option) {
    const now = new Date();
    const other = ownTime ?? loggedAt ?? localTimestamp(now);
    setOption(chosen);
    onChange({ now: null, earlier: earlierToday(now), yesterday: yesterdayEvening(now), other }[chosen]);
  }

  function pick(wallClock: string) {
    const picked = timestampAt(wallClock, initial ?? undefined);
    setOption("other");
    setOwnTime(picked);
    onChange(picked);
  }

  return (
    <Section dense label={t("time.label")}>
      <ChipChoice
        label={t("time.label")}
        options={OPTIONS}
        value={option}
        nameOf={(name) => t(`time.${name}`)}
        onChange={choose}
      />
      {loggedAt && (
        <MomentPicker mode="datetime" label={t("time.picker")} value={loggedAt.slice(0, 16)} onChange={pick} />
      )}
      {notice && !error ? <Text variant="detail">{notice}</Text> : null}
      <FieldError message={error} />
    </Section>
  );
}
