import { type Day, localDay } from "@allergy-diary/domain";
import { useCallback } from "react";
import { dismissToast, showToast, type ToastOptions } from "~/components/ui/toast";
import { useDayName } from "~/hooks/use-formats";

const isToday = (day: Day) => day === localDay(new Date());

/** Today's last entry has one toast and a past day's another, so that neither takes the other's Undo. */
export const topicOf = (day: Day) => (isToday(day) ? "logging" : "pastLogging");

/** What these toasts offer would change an entry behind an open form's back. */
export const dismissOffers = () => ["logging", "pastLogging"].forEach(dismissToast);

let otherDaysShown = 0;

/** A toast about a day's entry. It names a day that is not today, and today while another day's toast shows. */
export function useDayToast() {
  const dayName = useDayName();
  return useCallback(
    (day: Day, message: string, { namesDay, onClose, ...options }: ToastOptions & { namesDay?: boolean } = {}) => {
      const otherDays = isToday(day) ? 0 : 1;
      otherDaysShown += otherDays;
      showToast(otherDaysShown > 0 && !namesDay ? `${message} · ${dayName(day)}` : message, {
        ...options,
        onClose() {
          otherDaysShown -= otherDays;
          onClose?.();
        },
      });
    },
    [dayName],
  );
}
