import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { showToast } from "~/components/ui/toast";
import { failureReport } from "~/lib/failure-log";

export function CopyFailures({ look }: { look?: "quiet" }) {
  const { t } = useTranslation("device");
  async function copy() {
    if (await setStringAsync(failureReport()).catch(() => false)) showToast(t("problems.copied"));
    else showToast(t("problems.notCopied"), { tone: "danger" });
  }
  return <Button look={look} writes={false} label={t("problems.copy")} onPress={() => void copy()} />;
}
