import type { OpenFailure } from "@allergy-diary/data";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RecoveryScreen } from "~/components/privacy/recovery-screen";
import { Button } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { EmptyView } from "~/components/ui/states";
import { openSession } from "~/session/session";
import { CopyFailures } from "./copy-failures";

/** A broken Keystore key or a damaged file fails in these ways for good. */
const MAY_LAST: OpenFailure[] = ["keyUnavailable", "storage"];
const RETRIES_BEFORE_RECOVERY = 2;

export function OpenFailureScreen({ failure }: { failure: OpenFailure }) {
  const { t } = useTranslation(["home", "privacy", "common"]);
  const [failedRetries, setFailedRetries] = useState(0);
  const [isRetrying, setRetrying] = useState(false);

  async function retry() {
    setRetrying(true);
    if (!(await openSession())) setFailedRetries((count) => count + 1);
    setRetrying(false);
  }

  if (failure === "keyMissing")
    return <RecoveryScreen title={t("privacy:recovery.title")} body={t("privacy:recovery.body")} />;

  const retryButton = <Button label={t("common:actions.tryAgain")} busy={isRetrying} onPress={() => void retry()} />;
  if (failedRetries >= RETRIES_BEFORE_RECOVERY && MAY_LAST.includes(failure))
    return (
      <RecoveryScreen
        title={t("failure.lastingTitle")}
        body={t("failure.lasting")}
        retryButton={
          <>
            {retryButton}
            <CopyFailures look="quiet" />
          </>
        }
      />
    );

  return (
    <Screen title={t("common:appName")} onBack={null}>
      <EmptyView
        icon={CircleAlert}
        title={t(failure === "otherTab" ? "failure.otherTabTitle" : "failure.title")}
        body={t(`failure.${failure}`)}
      >
        {retryButton}
        {failure !== "otherTab" && <CopyFailures look="quiet" />}
      </EmptyView>
    </Screen>
  );
}
