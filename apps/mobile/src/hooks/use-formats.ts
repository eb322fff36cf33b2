import { addDays, type Day, type Language } from "@allergy-diary/domain";
import { formatsFor, localeFor, measuresFor } from "@allergy-diary/locales/formats";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useConventionsStore } from "~/stores/conventions-store";
import { useToday } from "./use-clock";
import { useProfileIfAny } from "./use-profile";

export const useLanguage = () => useTranslation().i18n.language as Language;

function useLocale() {
  const language = useLanguage();
  return useConventionsStore((phone) => localeFor(language, phone));
}

export const useFormats = () => formatsFor(useLocale());

/** The units chosen in Settings, or else the phone's. */
export function useUnits() {
  const phoneUnits = useConventionsStore(({ units }) => units);
  return useProfileIfAny()?.units ?? phoneUnits;
}

export const useMeasures = () => measuresFor(useLocale(), useUnits());

/** "Today", "Yesterday", or the date, with its year if that is not this one. */
export function useDayName() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return useCallback(
    (day: Day) => {
      if (day === today) return t("today");
      if (day === addDays(today, -1)) return t("yesterday");
      return formats.day(day, day.startsWith(today.slice(0, 4)) ? "withWeekday" : "full");
    },
    [t, formats, today],
  );
}
