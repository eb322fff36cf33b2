import { type Finding, subjectOf } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { FindingCharts } from "./finding-charts";
import { Note } from "./note";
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
  if (companions.length === 0) return null;
  return (
    <Section label={t("sheet.companions")}>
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
  if (!nextStep) return null;
  const key = nextStep === "settled" && finding.effect < 0 ? "settledBetter" : nextStep;
  return (
    <Section label={t("sheet.next")}>
      <Text variant="detail">{t(`next.${key}`, { factor: rival && name(rival), days: rival?.daysApart })}</Text>
    </Section>
  );
}

/** The days behind a finding, and what came with them. */
export function FindingDetails({ finding, hasTest }: { finding: Finding; hasTest: boolean }) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();
  return (
    <>
      <Section label={t("sheet.days")}>
        {hasTest && !finding.mask && <Note>{`${words.sentence(finding)} ${t("sheet.ticksToo")}`}</Note>}
        <FindingCharts finding={finding} />
      </Section>
      <Symptoms finding={finding} />
      <Companions finding={finding} />
      <NextStep finding={finding} />
    </>
  );
}
