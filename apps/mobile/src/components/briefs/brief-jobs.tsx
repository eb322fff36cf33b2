import { firstLoggedDayQuery } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useNow } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useOnline } from "~/hooks/use-online";
import { useProfile } from "~/hooks/use-profile";
import { requestBackgroundRuns } from "~/lib/background-task";
import { catchUpBriefs, scheduleMorningNotice } from "~/lib/brief-work";
import { onNotificationTap } from "~/lib/notifications";
import { useNotificationAccess } from "./use-notification-access";

// These jobs run again on the next tick or start, and none of them has a screen to report on.
const ignore = () => undefined;

function openScreen(href: string) {
  if (href === "/") router.dismissTo(href);
  else router.navigate(href);
}

/** Keeps the briefs and the morning notification in step with the clock, the connection and the profile. */
export function BriefJobs() {
  const db = useDatabase();
  const { notifyBrief, briefTime, language, homeLat } = useProfile();
  const firstLoggedDay = useQuery(firstLoggedDayQuery(db)).data;
  const { access } = useNotificationAccess();
  const isOnline = useOnline();
  const now = useNow();
  const zoneOffset = now.getTimezoneOffset();

  useEffect(
    () => void catchUpBriefs(db).catch(ignore),
    [db, now, isOnline, briefTime, language, homeLat, firstLoggedDay],
  );

  useEffect(() => {
    if (access) scheduleMorningNotice({ notifyBrief, briefTime, language }).catch(ignore);
  }, [notifyBrief, briefTime, language, access, zoneOffset]);

  useEffect(() => onNotificationTap(openScreen), []);
  useEffect(() => void requestBackgroundRuns().catch(ignore), []);
  return null;
}
