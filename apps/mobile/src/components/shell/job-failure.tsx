import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import { useHasFailed, useRunner } from "~/hooks/use-jobs";

/** Says that a job's last run failed, and offers another. It draws nothing while all is well. */
export function JobFailure({ job }: { job: "conditions" | "notifications" }) {
  const { t } = useTranslation(["briefs", "common"]);
  const { run } = useRunner();
  if (!useHasFailed(job)) return null;
  return (
    <Card>
      <Text role="alert" variant="detail" tone="soft">
        {t(`jobFailed.${job}`)}
      </Text>
      <Button look="secondary" label={t("common:actions.tryAgain")} onPress={() => void run([job], "asked")} />
    </Card>
  );
}
