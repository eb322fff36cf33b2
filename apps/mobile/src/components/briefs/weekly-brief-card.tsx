import { firstLoggedDayQuery } from "@allergy-diary/data";
import { addDays, type Day, localDay } from "@allergy-diary/domain";
import { dueWeekly, lastWeek } from "@allergy-diary/domain/brief";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useNow } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";
import { BriefCard } from "./brief-card";

const NO_CONDITIONS = new Map<Day, null>();

export function WeeklyBriefCard() {
  const { t } = useTranslation("briefs");
  const formats = useFormats();
  const profile = useProfile();
  const now = useNow();
  const firstLoggedDay = useQuery(firstLoggedDayQuery(useDatabase())).data ?? null;
  return (
    <BriefCard
      period={lastWeek(localDay(now))}
      conditions={NO_CONDITIONS}
      dateOf={({ periodStart }) =>
        [periodStart, addDays(periodStart, 6)].map((day) => formats.day(day, "short")).join(" – ")
      }
      unavailable={dueWeekly(profile, firstLoggedDay, now) ? null : t("notYet.weekly")}
    />
  );
}
