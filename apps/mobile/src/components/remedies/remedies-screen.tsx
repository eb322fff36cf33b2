import { useTranslation } from "react-i18next";
import { useAnalysis } from "~/components/insights/use-analysis";
import { Screen } from "~/components/ui/screen";
import { PendingView } from "~/components/ui/states";
import { RemedyList } from "./remedy-list";

export function RemediesScreen() {
  const { t } = useTranslation("remedies");
  const { analysis, query } = useAnalysis();
  return (
    <Screen title={t("settings")}>
      {analysis ? <RemedyList remedies={analysis.remedies} /> : <PendingView reads={[query]} />}
    </Screen>
  );
}
