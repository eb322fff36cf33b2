import { type Severity, severityBand } from "@allergy-diary/domain";
import type { OutlookDay } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useDayName, useFormats } from "~/hooks/use-formats";

export function OutlookStrip({ outlook }: { outlook: OutlookDay[] }) {
  const { t } = useTranslation(["insights", "common"]);
  const [formats, dayName, today] = [useFormats(), useDayName(), useToday()];
  const coming = outlook.filter(({ day }) => day >= today);
  if (coming.length === 0) return null;
  return (
    <Section
      label={t("sections.outlook")}
      aside={coming.some(({ estimated }) => estimated) ? t("outlook.estimated") : t("outlook.note")}
    >
      <Card flush className="px-4 py-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3">
          {coming.map(({ day, severity }) => {
            const [nearest, figure] = [Math.round(severity) as Severity, formats.number(severity, 1)];
            const spoken = t("outlook.day", {
              day: dayName(day),
              severity: figure,
              word: t(`common:severity.${nearest}`),
            });
            return (
              <View key={day} accessible role="img" aria-label={spoken} className="min-w-10 grow items-center">
                <Text variant="caption" tone={day === today ? "chalk" : "soft"}>
                  {day === today ? t("common:today") : formats.day(day, "weekday")}
                </Text>
                <Text variant="lead" tone={severityBand(nearest)}>
                  {figure}
                  <Text variant="caption" tone="faint">
                    /5
                  </Text>
                </Text>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}
