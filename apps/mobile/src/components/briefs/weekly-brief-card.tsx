import { firstLoggedDayQuery } from "@allergy-diary/data";
import { coldDaysQuery } from "@allergy-diary/data/briefs";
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
  const period = lastWeek(localDay(now));
  const colds = useQuery(coldDaysQuery(useDatabase(), period)).data;
  return (
    <BriefCard
      period={period}
      footnote={profile.diaryInBriefs && colds ? t("withoutColds", { count: colds }) : null}
      conditions={NO_CONDITIONS}
      aboutOf={({ periodStart }) =>
        [periodStart, addDays(periodStart, 6)].map((day) => formats.day(day, "short")).join(" – ")
      }
      unavailable={dueWeekly(profile, firstLoggedDay, now) ? null : t("notYet.weekly")}
    />
  );
}
