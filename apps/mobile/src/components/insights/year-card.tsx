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
      <Card flush className="pb-2 pl-4 pr-10 pt-3">
        <YearChart years={years.slice(0, 2)} seasons={seasons} />
        {/* It lies over the chart, whose axes are no part of its name. */}
        <View className="absolute inset-0">
          <Touchable
            fill
            aria-label={`${title}: ${t("chart")}`}
            onPress={() => router.navigate("/season")}
            className="items-end justify-center pr-3"
          >
            <Icon of={ChevronRight} colour="faint" />
          </Touchable>
        </View>
      </Card>
    </Section>
  );
}
