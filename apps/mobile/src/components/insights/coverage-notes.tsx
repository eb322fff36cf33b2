import { homeOf } from "@allergy-diary/domain";
import type { Analysis } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";
import { useOnline } from "~/lib/online";

/** What the analysis rests on, and what it could not check. */
export function CoverageNotes({ coverage, span, coldDays }: Pick<Analysis, "coverage" | "span" | "coldDays">) {
  const { t } = useTranslation("insights");
  const formats = useFormats();
  const hasHome = homeOf(useProfile()) !== null;
  const online = useOnline();
  if (!coverage) return null;
  const { weatherOnlyEstimated, seasonalDays, daysWithoutConditions: days } = coverage;
  const notes = [
    span && t("basis", { days: formats.number(span.days), from: formats.day(span.from), to: formats.day(span.to) }),
    coldDays > 0 && t("gaps.colds", { days: coldDays }),
    seasonalDays > 0 && t("gaps.seasonal", { days: seasonalDays }),
    weatherOnlyEstimated && t("gaps.estimates"),
    days > 0 && (hasHome ? t(online ? "gaps.missing" : "gaps.offline", { days }) : t("gaps.noHome")),
  ].filter((note) => typeof note === "string");
  return (
    <View className="gap-1.5 px-4 py-3">
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="soft">
          {note}
        </Text>
      ))}
    </View>
  );
}
