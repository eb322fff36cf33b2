import { type Finding, subjectOf } from "@allergy-diary/domain/analysis";
import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { findingKey } from "./finding-key";
import { FindingCharts } from "./finding-charts";
import { GradeMark } from "./grade-mark";
import { MeanBars } from "./mean-bars";
import { Note } from "./note";
import { useOpenedSubject } from "./opened-subject";
import { useAnalysis } from "./use-analysis";
import { useFindingWords } from "./use-finding-words";

function Line({ name, figure }: { name: string; figure: string }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="control" className="shrink">
        {name}
      </Text>
      <Text variant="detail" tone="soft" className="shrink">
        {figure}
      </Text>
    </View>
  );
}

function Symptoms({ finding }: { finding: Finding }) {
  const { t } = useTranslation(["insights", "common"]);
  const { symptoms } = finding.detail;
  return (
    <Section label={t(finding.effect > 0 ? "sheet.symptomsRose" : "sheet.symptomsEased")}>
      {!symptoms?.length && <Note>{t(symptoms ? "sheet.symptomsAlike" : "sheet.noSymptoms")}</Note>}
      {symptoms?.map(({ symptom, ...days }) => (
        <Line key={symptom} name={t(`common:symptom.${symptom}`)} figure={t("sheet.symptom", days)} />
      ))}
    </Section>
  );
}

function Companions({ finding }: { finding: Finding }) {
  const { t } = useTranslation("insights");
  const { title } = useFindingWords();
  const { companions } = finding.detail;
  return (
    <Section label={t("sheet.companions")}>
      {companions.length === 0 && <Note>{t("sheet.noCompanions")}</Note>}
      {companions.map((companion) => (
        <Line
          key={subjectOf(companion)}
          name={title(companion)}
          figure={t("sheet.together", {
            together: companion.daysTogether,
            days: companion.daysTogether + companion.daysApart,
          })}
        />
      ))}
    </Section>
  );
}

function NextStep({ finding }: { finding: Finding }) {
  const { t } = useTranslation("insights");
  const { name } = useFindingWords();
  const { nextStep, companions } = finding.detail;
  const [rival] = companions;
  const key = nextStep === "settled" && finding.effect < 0 ? "settledBetter" : nextStep;
  return (
    <Section label={t("sheet.next")}>
      <Text variant="detail">{t(`next.${key}`, { factor: rival && name(rival), days: rival?.daysApart })}</Text>
    </Section>
  );
}

function FindingDetails({ finding }: { finding: Finding }) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();
  const { evidence, detail } = finding;
  const notes = [
    evidence !== "hint" && t(`meaning.${evidence}`),
    ...words.cautions(finding),
    words.definition(finding),
    detail.medicineDays.with + detail.medicineDays.without > 0 && t("sheet.medicine", detail.medicineDays),
  ];
  return (
    <Sheet full title={words.title(finding)}>
      <View className="gap-6 pb-3">
        <View className="gap-3">
          <View className="flex-row flex-wrap items-center gap-3">
            <GradeMark evidence={finding.evidence} />
            <Text variant="control">{words.strength(finding)}</Text>
          </View>
          <Text>{words.sentence(finding)}</Text>
          <MeanBars groups={words.groups(finding)} />
          {notes.map((note) => note && <Note key={note}>{note}</Note>)}
        </View>
        <Section label={t("sheet.days")}>
          <FindingCharts finding={finding} />
        </Section>
        <Symptoms finding={finding} />
        <Companions finding={finding} />
        <NextStep finding={finding} />
      </View>
    </Sheet>
  );
}

export function FindingSheet() {
  const { t } = useTranslation(["insights", "common"]);
  const key = useOpenedSubject("/finding");
  const { analysis, query } = useAnalysis();
  if (!key) return <Redirect href="/insights" />;
  const finding =
    analysis &&
    [...analysis.findings, ...analysis.maskedFindings, ...analysis.betterDays].find(
      (listed) => findingKey(listed) === key,
    );
  if (finding) return <FindingDetails finding={finding} />;
  return (
    <Sheet title={t("common:screens.insights")}>
      {analysis ? <Note>{t("sheet.gone")}</Note> : <PendingView reads={[query]} />}
    </Sheet>
  );
}
