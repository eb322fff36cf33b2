import { bandOf, type PollenType, SOURCES } from "@allergy-diary/domain";
import { easiestMonths, monthSpans, type SeasonMonth } from "@allergy-diary/domain/places";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";

export function useSeasonWords() {
  const { t } = useTranslation(["places", "common"]);
  const formats = useFormats();
  const monthName = (month: number, style: "month" | "monthShort" = "month") =>
    formats.day(`2001-${String(month).padStart(2, "0")}-01`, style);
  const spans = (months: number[]) =>
    monthSpans(months)
      .map((span) => [...new Set(span)].map((month) => monthName(month)).join("–"))
      .join(", ");

  return {
    monthName,

    level: (value: number | null) =>
      value === null ? t("common:noData") : `${formats.number(value, 1)}, ${t(`common:band.${bandOf(value)}`)}`,

    easiest(season: SeasonMonth[], types: readonly PollenType[]) {
      const months = easiestMonths(season, types);
      if (months.length === 0) return t("common:noData");
      return months.length === 12 ? t("season.even") : t("season.easiest", { months: spans(months) });
    },

    /** Each source, with its months where they differ, then each of the types that some months lack. */
    notes(season: SeasonMonth[], types: readonly PollenType[]) {
      const note = (what: string, holds: (month: SeasonMonth) => boolean) => {
        const months = season.filter(holds).map(({ month }) => month);
        if (months.length === 0) return [];
        return months.length === 12 ? what : `${what} (${spans(months)})`;
      };
      const lacking = (type: PollenType) => t("season.lacking", { type: t(`common:allergen.${type}`) });
      return [
        ...SOURCES.flatMap((source) => note(t(`common:source.${source}`), (month) => month.source === source)),
        ...types.flatMap((type) => note(lacking(type), (month) => month[type] === null)),
      ].join(" · ");
    },
  };
}
