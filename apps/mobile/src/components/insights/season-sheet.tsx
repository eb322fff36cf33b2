import type { Analysis, Season } from "@allergy-diary/domain/analysis";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { TallyBars } from "./mean-bars";
import { Note } from "./note";
import { openReportOf } from "./open-report";
import { SeasonRest } from "./season-rest";
import { useAnalysis } from "./use-analysis";
import { useSeasonDates } from "./use-season-dates";
import { YearChart } from "./year-chart";
import { YearTable } from "./year-table";

const MOST_EARLIER = 6;

function EarlierSeasons({ seasons }: { seasons: Season[] }) {
  const { t } = useTranslation("season");
  const datesOf = useSeasonDates();
  if (seasons.length === 0) return null;
  return (
    <Section label={t("earlier")}>
      <Card flush>
        {seasons.map((season, index) => (
          <Fragment key={season.from}>
            {index > 0 && <Divider />}
            <Row title={datesOf(season)} onPress={() => openReportOf(season)} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function SeasonSummary({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation("season");
  const formats = useFormats();
  const datesOf = useSeasonDates();
  const [season, ...earlier] = [...analysis.seasons].reverse();
  const likeDays = analysis.yearOnYear.filter(({ later }) => season && later.to >= season.from).at(-1);
  const [next] = analysis.comingSeasons;
  return (
    <View className="gap-5 pb-2">
      {season ? (
        <View className="gap-3">
          <View>
            <Text variant="strong">{datesOf(season)}</Text>
            <Note>{t("peak", { day: formats.day(season.peak, "short") })}</Note>
          </View>
          {likeDays ? <YearTable {...likeDays} /> : <TallyBars groups={[[t("mean"), season]]} />}
        </View>
      ) : (
        <Text>{t("none")}</Text>
      )}
      <View className="gap-1">
        <YearChart years={analysis.years} seasons={analysis.seasons} />
        <Text variant="caption" tone="faint">
          {t("legend")}
        </Text>
      </View>
      {next && (
        <View className="gap-3">
          <Note>{t("next", { day: formats.day(next.due) })}</Note>
          <SeasonRest analysis={analysis} />
        </View>
      )}
      <EarlierSeasons seasons={earlier.slice(0, MOST_EARLIER)} />
    </View>
  );
}

/** The latest season in figures, beside the years before. */
export function SeasonSheet() {
  const { t } = useTranslation("season");
  const { analysis, query } = useAnalysis();
  const season = analysis?.seasons.at(-1);
  const report = season && (
    <Button look="secondary" writes={false} label={t("report")} onPress={() => openReportOf(season)} />
  );
  return (
    <Sheet title={t(season || !analysis ? "title" : "year")} footer={report}>
      {analysis ? <SeasonSummary analysis={analysis} /> : <PendingView reads={[query]} />}
    </Sheet>
  );
}
