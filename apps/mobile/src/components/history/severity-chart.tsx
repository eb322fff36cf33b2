import { loggedDaysQuery } from "@allergy-diary/data";
import {
  type Day,
  type DaySpan,
  daysBetween,
  SENSITIVITIES,
  type Sensitivity,
  yearBefore,
} from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import ChartLine from "lucide-react-native/icons/chart-line";
import { type ComponentProps, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Divider } from "~/components/ui/row";
import { PendingView } from "~/components/ui/states";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { PeriodPlot } from "./period-plot";

type PlotProps = ComponentProps<typeof PeriodPlot>;

function EarlierPlot(plot: Omit<PlotProps, "severityByDay" | "coldDays">) {
  const daily = useQuery(loggedDaysQuery(useDatabase(), plot.span));
  return daily.data ? <PeriodPlot {...plot} {...daily.data} /> : <PendingView reads={[daily]} />;
}

interface SeverityChartProps extends Pick<PlotProps, "severityByDay" | "coldDays"> {
  span: DaySpan;
  /** The diary's first logged day. */
  firstDay: Day;
}

/** A period's plot, with the choice of an allergen to lay over it and of the same weeks a year before. */
export function SeverityChart({ span: { from, to }, firstDay, ...plot }: SeverityChartProps) {
  const { t } = useTranslation(["history", "common"]);
  const { sensitivities } = useProfile();
  const [allergen, setAllergen] = useState<Sensitivity | null>(null);
  const [wantsEarlier, setWantsEarlier] = useState(false);
  const [span, earlier] = useMemo(() => [{ from, to }, yearBefore({ from, to })] as const, [from, to]);
  const hasEarlier = firstDay <= earlier.to && daysBetween(earlier.to, from) > 0;

  return (
    <Card className="pb-2">
      <PeriodPlot {...plot} span={span} allergen={allergen} />
      <ChipRow label={t("chart.overlays")}>
        {(sensitivities.length > 0 ? sensitivities : SENSITIVITIES).map((type) => (
          <Chip
            key={type}
            icon={ChartLine}
            label={t(`common:allergen.${type}`)}
            selected={type === allergen}
            onPress={() => setAllergen(type === allergen ? null : type)}
          />
        ))}
        {hasEarlier && (
          <Chip label={t("chart.yearBefore")} selected={wantsEarlier} onPress={() => setWantsEarlier(!wantsEarlier)} />
        )}
      </ChipRow>
      {hasEarlier && wantsEarlier && (
        <>
          <Divider />
          <EarlierPlot title={t("chart.yearBefore")} span={earlier} allergen={allergen} />
        </>
      )}
    </Card>
  );
}
