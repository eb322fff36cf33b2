import type { Profile } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { SwitchRow } from "~/components/ui/row";
import { TimeRow } from "./time-row";

export type ReminderChoice = Pick<Profile, "notifyReminder" | "reminderTime">;

interface ReminderProps {
  value: ReminderChoice;
  onChange: (value: ReminderChoice) => void;
  /** It has stopped after two weeks without an entry. */
  isPaused?: boolean;
}

export function ReminderRows({ value: { notifyReminder, reminderTime }, onChange, isPaused }: ReminderProps) {
  const { t } = useTranslation("reminder");
  return (
    <>
      <SwitchRow
        title={t("title")}
        detail={t(notifyReminder && isPaused ? "paused" : "detail")}
        value={notifyReminder}
        onChange={(isOn) => onChange({ notifyReminder: isOn, reminderTime })}
      />
      {notifyReminder && (
        <TimeRow
          label={t("time")}
          value={reminderTime}
          onChange={(time) => onChange({ notifyReminder, reminderTime: time })}
        />
      )}
    </>
  );
}

export const ReminderOffer = (props: ReminderProps) => (
  <Card flush>
    <ReminderRows {...props} />
  </Card>
);
