import { homeOf } from "@allergy-diary/domain";
import type { Coverage } from "@allergy-diary/domain/analysis";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Heading, Text } from "~/components/ui/text";
import { useOnline } from "~/hooks/use-online";
import { useProfile } from "~/hooks/use-profile";
import { Note } from "./note";
import { useFindingWords } from "./use-finding-words";

export function NothingYet({ allDaysAlike, compared, closest }: Coverage) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();
  const reason = allDaysAlike ? "allDaysAlike" : compared === 0 ? "tooFewDays" : "tooSmall";
  return (
    <Card>
      <Heading level={3} variant="lead">
        {t("nothing.title")}
      </Heading>
      <Note>{t(`nothing.${reason}`)}</Note>
      {closest && (
        <Note>{t("nothing.closest", { factor: words.name(closest), strength: words.strength(closest) })}</Note>
      )}
    </Card>
  );
}

/** What could not be checked, and why. */
export function CoverageGaps({ weatherOnlyEstimated, seasonalDays, daysWithoutConditions: days }: Coverage) {
  const { t } = useTranslation("insights");
  const hasHome = homeOf(useProfile()) !== null;
  const online = useOnline();
  const gaps = [
    seasonalDays > 0 && t("gaps.seasonal", { days: seasonalDays }),
    weatherOnlyEstimated && t("gaps.estimates"),
    days > 0 && (hasHome ? t(online ? "gaps.missing" : "gaps.offline", { days }) : t("gaps.noHome")),
  ];
  return gaps
    .filter((gap) => gap !== false)
    .map((gap) => (
      <View key={gap} className="flex-row gap-2 pt-1">
        <View className="pt-0.5">
          <Icon of={Info} size={16} />
        </View>
        <Text variant="detail" tone="soft" className="flex-1">
          {gap}
        </Text>
      </View>
    ));
}
