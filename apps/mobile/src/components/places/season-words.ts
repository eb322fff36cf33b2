import { bandOf, capitalise, type Sensitivity, SOURCES } from "@allergy-diary/domain";
import { easiestMonths, monthLevel, monthSource, monthSpans, type SeasonMonth } from "@allergy-diary/domain/places";
import { useTranslation } from "react-i18next";
import { marked, useSourceName } from "~/components/forecast/estimate-note";
import { useFormats } from "~/hooks/use-formats";

export function useSeasonWords() {
  const { t } = useTranslation(["places", "common"]);
  const formats = useFormats();
  const sourceName = useSourceName();
  const monthName = (month: number, style: "month" | "monthShort" = "month") =>
    formats.day(`2001-${String(month).padStart(2, "0")}-01`, style);
  const spans = (months: number[]) =>
    monthSpans(months)
      .map((span) => [...new Set(span)].map((month) => monthName(month)).join("–"))
      .join(", ");

  const level = (value: number | null, isEstimate = false) =>
    value === null
      ? t("common:noData")
      : `${marked(formats.number(value, 1), isEstimate)}, ${t(`common:band.${bandOf(value)}`)}`;

  return {
    monthName,
    monthTitle: (month: number) => capitalise(monthName(month)),
    level,

    month: (month: SeasonMonth | undefined, types: readonly Sensitivity[]) =>
      level(monthLevel(month, types), monthSource(month, types) === "estimate"),

    easiest(season: SeasonMonth[], types: readonly Sensitivity[]) {
      const months = easiestMonths(season, types);
      if (months.length === 0) return t("season.unknown");
      return months.length === 12 ? t("season.even") : t("season.easiest", { months: spans(months) });
    },

    /** Each source, with its months where they differ, then each of the types that some months lack. */
    notes(season: SeasonMonth[], types: readonly Sensitivity[]) {
      const note = (what: string, holds: (month: SeasonMonth) => boolean) => {
        const months = season.filter(holds).map(({ month }) => month);
        if (months.length === 0) return [];
        return months.length === 12 ? what : `${what} (${spans(months)})`;
      };
      const lacking = (type: Sensitivity) => t("season.lacking", { type: t(`common:allergen.${type}`) });
      return [
        ...SOURCES.flatMap((source) => note(sourceName(source), (month) => monthSource(month, types) === source)),
        ...types.flatMap((type) => note(lacking(type), (month) => monthLevel(month, [type]) === null)),
      ].join(" · ");
    },
  };
}
