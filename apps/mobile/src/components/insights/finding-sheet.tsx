import { subjectsOf, treatmentSubject } from "@allergy-diary/domain/analysis";
import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Note } from "./note";
import { useOpenedSubject } from "./opened-subject";
import { SubjectDetails } from "./subject-details";
import { TreatmentDetails } from "./treatment-details";
import { useAnalysis } from "./use-analysis";

/** What lies behind one verdict. */
export function FindingSheet() {
  const { t } = useTranslation(["insights", "common"]);
  const key = useOpenedSubject("/finding");
  const { analysis, query } = useAnalysis();
  if (!key) return <Redirect href="/insights" />;
  const subject = analysis && subjectsOf(analysis).find((listed) => listed.key === key);
  const treatment = analysis?.treatments.find((listed) => treatmentSubject(listed) === key);
  if (subject) return <SubjectDetails subject={subject} />;
  if (treatment) return <TreatmentDetails treatment={treatment} />;
  return (
    <Sheet title={t("common:screens.insights")}>
      {analysis ? <Note>{t("sheet.gone")}</Note> : <PendingView reads={[query]} />}
    </Sheet>
  );
}
