import { dailyConditionsQuery } from "@allergy-diary/data";
import { type Day, SENSITIVITIES } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { DayLevels } from "~/components/forecast/day-levels";
import { Section } from "~/components/ui/section";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";

/** What is stored of a day's pollen and weather, the person's own allergens first. It asks the backend for nothing. */
export function DayConditions({ day }: { day: Day }) {
  const { t } = useTranslation("history");
  const { sensitivities } = useProfile();
  const stored = useQuery(dailyConditionsQuery(useDatabase(), { from: day, to: day }));
  const conditions = stored.data?.get(day);
  return (
    <Section label={t("day.conditions")}>
      {conditions ? (
        <DayLevels day={conditions} types={[...new Set([...sensitivities, ...SENSITIVITIES])]} />
      ) : stored.data ? (
        <Text variant="detail" tone="soft">
          {t("day.noConditions")}
        </Text>
      ) : (
        <PendingView reads={[stored]} />
      )}
    </Section>
  );
}
