import { type TreatmentResult, treatmentSubject } from "@allergy-diary/domain/analysis";
import { router } from "expo-router";
import Pill from "lucide-react-native/icons/pill";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { useFindingWords } from "./use-finding-words";
import { VerdictRow } from "./verdict-row";

const MOST_SHOWN = 3;

const latestFirst = (a: TreatmentResult, b: TreatmentResult) =>
  Number(a.until !== null) - Number(b.until !== null) || (b.until ?? b.from).localeCompare(a.until ?? a.from);

/** The latest treatments' verdicts. The list of treatments has the rest. */
export function TreatmentList({ treatments }: { treatments: TreatmentResult[] }) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();

  function figures({ reason, before, during, likeDays }: TreatmentResult) {
    const [earlier, later] = likeDays ? [likeDays.earlier, likeDays.later] : [before, during];
    if (!earlier || !later || reason === "fewBefore" || reason === "fewDuring" || reason === "seasonAhead")
      return t("row.logged", { before: before?.days ?? 0, during: during?.days ?? 0 });
    const means = { before: words.mean(earlier.mean), during: words.mean(later.mean) };
    return `${t(likeDays ? "row.yearBefore" : "row.before", means)} · ${words.days(later.days)}`;
  }

  return (
    <Section label={t("sections.treatments")}>
      <Card flush>
        {[...treatments]
          .sort(latestFirst)
          .slice(0, MOST_SHOWN)
          .map((treatment) => (
            <Fragment key={treatmentSubject(treatment)}>
              <VerdictRow
                subject={treatmentSubject(treatment)}
                title={treatment.label}
                verdict={treatment.verdict}
                word={words.treatmentVerdict(treatment)}
                figures={figures(treatment)}
              />
              <Divider />
            </Fragment>
          ))}
        <Row
          icon={Pill}
          title={t(treatments.length > 0 ? "treatment.all" : "treatment.add")}
          onPress={() => router.navigate("/treatments")}
        />
      </Card>
    </Section>
  );
}
