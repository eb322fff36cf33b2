import type { Database } from "@allergy-diary/data";
import { answerReminder, type ReminderAnswer } from "@allergy-diary/data/reminders";
import { type Day, dayOf, localDay } from "@allergy-diary/domain";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useDayName } from "~/hooks/use-formats";
import { noteFailure } from "~/lib/failure-log";
import { openRecord } from "~/lib/navigation";
import type { NoticeTap } from "~/lib/notification-types";
import { onNotificationTap } from "~/lib/notifications";
import { rereadClock } from "~/stores/clock-store";
import { appLockSetting, useLockStore } from "~/stores/lock-store";

function openScreen(href: string, reminderDay: Day | undefined) {
  // Home's row is for today, and an earlier day has one in its own sheet.
  if (reminderDay && reminderDay < localDay(new Date())) openRecord("/day", reminderDay);
  else if (href === "/") router.dismissTo(href);
  else router.navigate(href);
}

async function untilUnlocked(db: Database) {
  if (!(await appLockSetting.read(db)) || useLockStore.getState().isOwnerConfirmed) return;
  await new Promise<void>((resolve) => {
    const stop = useLockStore.subscribe(({ isOwnerConfirmed }) => {
      if (!isOwnerConfirmed) return;
      stop();
      resolve();
    });
  });
}

/** Opens the screen that a tapped notification names, or logs what its button said. */
export function useNoticeTaps() {
  const { t } = useTranslation(["reminder", "common"]);
  const db = useDatabase();
  const dayName = useDayName();

  const confirm = useEffectEvent(({ entry, undo }: NonNullable<Awaited<ReturnType<typeof answerReminder>>>) => {
    const said = t("logged", { severity: t(`common:severity.${entry.severity}`), day: dayName(dayOf(entry.loggedAt)) });
    showToast(said, { actions: [undoAction(undo)] });
  });

  useEffect(() => {
    async function log(answer: ReminderAnswer, isQuiet: boolean) {
      if (!isQuiet) await untilUnlocked(db);
      const logged = await answerReminder(db, answer, new Date());
      if (logged && (!isQuiet || AppState.currentState === "active")) confirm(logged);
    }
    return onNotificationTap((tap: NoticeTap) => {
      // The tap can come before the app knows that it is back.
      rereadClock();
      if (tap.kind === "open") return openScreen(tap.href, tap.reminderDay);
      log(tap.answer, tap.isQuiet).catch((error: unknown) => {
        noteFailure("reminder", error);
        showWriteFailure();
      });
    });
  }, [db]);
}
