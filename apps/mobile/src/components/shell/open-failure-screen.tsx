import type { OpenFailure } from "@allergy-diary/data";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { RecoveryScreen } from "~/components/privacy/recovery-screen";
import { Screen } from "~/components/ui/screen";
import { EmptyView } from "~/components/ui/states";
import { openSession } from "~/lib/session";

export function OpenFailureScreen({ failure }: { failure: OpenFailure }) {
  const { t } = useTranslation(["home", "common"]);
  if (failure === "keyMissing") return <RecoveryScreen />;
  return (
    <Screen title={t("common:appName")} onBack={null}>
      <EmptyView
        icon={CircleAlert}
        title={t(failure === "otherTab" ? "failure.otherTabTitle" : "failure.title")}
        body={t(`failure.${failure}`)}
        action={{ label: t("common:actions.tryAgain"), onPress: () => void openSession() }}
      />
    </Screen>
  );
}
