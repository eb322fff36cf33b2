import { changeProfile } from "@allergy-diary/data";
import { type Analysis, restDay } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "~/components/ui/row";
import { showWriteFailure } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";

/** Between seasons, rests the daily notifications until the notice before the next. */
export function SeasonRest({ analysis: { seasons, comingSeasons } }: { analysis: Analysis }) {
  const { t } = useTranslation("season");
  const [db, today, formats] = [useDatabase(), useToday(), useFormats()];
  const { notifyBrief, notifyReminder, restUntil } = useProfile();
  const isResting = restUntil !== null && restUntil > today;
  const until = isResting ? restUntil : restDay(seasons, comingSeasons, today);
  if (!until || !(notifyBrief || notifyReminder)) return null;
  return (
    <SwitchRow
      bare
      title={t("rest.title")}
      detail={t("rest.until", { day: formats.day(until) })}
      value={isResting}
      onChange={(rests) => void changeProfile(db, { restUntil: rests ? until : today }).catch(showWriteFailure)}
    />
  );
}
