import { daysBetween } from "@allergy-diary/domain";
import type { Analysis } from "@allergy-diary/domain/analysis";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Section } from "~/components/ui/section";
import { Touchable } from "~/components/ui/touchable";
import { YearChart } from "./year-chart";

/** A shorter diary is too little of a year to draw. */
const FEWEST_DAYS = 56;

export function YearCard({ analysis: { span, years, seasons } }: { analysis: Analysis }) {
  const { t } = useTranslation("season");
  if (!span || (seasons.length === 0 && daysBetween(span.from, span.to) < FEWEST_DAYS)) return null;
  const title = t(seasons.length > 0 ? "title" : "year");
  return (
    <Section label={title}>
      <Card flush>
        <Touchable
          aria-label={`${title}: ${t("chart")}`}
          onPress={() => router.navigate("/season")}
          className="flex-row items-center gap-2 pb-2 pl-4 pr-3 pt-3"
        >
          <View className="flex-1">
            <YearChart years={years.slice(0, 2)} seasons={seasons} />
          </View>
          <Icon of={ChevronRight} colour="faint" />
        </Touchable>
      </Card>
    </Section>
  );
}
