import { addDays, type Day, type Language } from "@allergy-diary/domain";
import { formatsFor } from "@allergy-diary/locales/formats";
import { useTranslation } from "react-i18next";
import { localeOf } from "~/lib/i18n";
import { useToday } from "./use-clock";

export const useLanguage = () => useTranslation().i18n.language as Language;

export const useFormats = () => formatsFor(localeOf(useLanguage()));

/** "Today", "Yesterday", or the date, with its year if that is not this one. */
export function useDayName() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (day: Day) => {
    if (day === today) return t("today");
    if (day === addDays(today, -1)) return t("yesterday");
    return formats.day(day, day.startsWith(today.slice(0, 4)) ? "withWeekday" : "full");
  };
}
