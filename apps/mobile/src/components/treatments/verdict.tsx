import type { TreatmentResult } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { useOpenSubject } from "~/components/insights/opened-subject";
import { useAnalysis } from "~/components/insights/use-analysis";
import { useFindingWords } from "~/components/insights/use-finding-words";
import { Card } from "~/components/ui/card";
import { Row } from "~/components/ui/row";

export type TreatmentKey = Pick<TreatmentResult, "kind" | "id">;

/** A treatment's verdict in words. It has none without a first day, or before the diary is worked through. */
export function useVerdicts() {
  const { analysis } = useAnalysis();
  const words = useFindingWords();
  return ({ kind, id }: TreatmentKey) => {
    const result = analysis?.treatments.find((other) => other.kind === kind && other.id === id);
    return result && words.treatmentVerdict(result);
  };
}

/** Leads to the figures behind the verdict. */
export function VerdictRow(treatment: TreatmentKey) {
  const { t } = useTranslation("treatments");
  const open = useOpenSubject();
  const verdict = useVerdicts()(treatment);
  return verdict ? (
    <Card flush>
      <Row
        title={t("didItHelp")}
        detail={verdict}
        onPress={() => open("/finding", `${treatment.kind}:${treatment.id}`)}
      />
    </Card>
  ) : null;
}
