import { briefQuery, reopenBrief } from "@allergy-diary/data/briefs";
import type { Brief } from "@allergy-diary/domain";
import type { BriefPeriod } from "@allergy-diary/domain/brief";
import { useQuery } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/ui/badge";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useOnline } from "~/hooks/use-online";
import { catchUpBriefs } from "~/lib/brief-work";

function Status({ icon, text, onRetry }: { icon: LucideIcon; text: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Icon of={icon} />
        <Text variant="detail" tone="soft" className="flex-1">
          {text}
        </Text>
      </View>
      {onRetry && <Button look="secondary" label={t("actions.tryAgain")} onPress={onRetry} />}
    </>
  );
}

function Written({ brief: { text, writer } }: { brief: Brief }) {
  const { t } = useTranslation(["briefs", "common"]);
  return (
    <>
      <Text>{text}</Text>
      {writer && <Badge label={t(`writer.${writer}`)} />}
      <Text variant="caption" tone="faint">
        {t("common:disclaimer.short")}
      </Text>
    </>
  );
}

interface BriefCardProps {
  period: BriefPeriod;
  /** When it was written, or the days that it covers. */
  dateOf: (brief: Brief) => string;
  /** Why the brief is not due yet; null once it is. */
  notDue: string | null;
}

export function BriefCard({ period, dateOf, notDue }: BriefCardProps) {
  const { t } = useTranslation(["briefs", "common"]);
  const db = useDatabase();
  const isOnline = useOnline();
  const { data: brief, isPending, isError, refetch } = useQuery(briefQuery(db, period));

  const tryAgain = () =>
    void reopenBrief(db, period)
      .then(() => catchUpBriefs(db))
      .catch(showWriteFailure);

  function body() {
    if (isError)
      return <Status icon={CircleAlert} text={t("common:readFailed.title")} onRetry={() => void refetch()} />;
    if (isPending) return <Status icon={Clock} text={t("common:loading")} />;
    if (brief?.status === "ready") return <Written brief={brief} />;
    if (brief?.status === "failed") return <Status icon={CircleAlert} text={t("failed")} onRetry={tryAgain} />;
    if (!brief && notDue) return <Status icon={Clock} text={notDue} />;
    return isOnline ? <Status icon={PenLine} text={t("writing")} /> : <Status icon={CloudOff} text={t("offline")} />;
  }

  const date = brief?.status === "ready" && (
    <Text variant="caption" tone="faint">
      {dateOf(brief)}
    </Text>
  );
  return (
    <Section label={t(`title.${period.kind}`)} aside={date}>
      <Card aria-live="polite">{body()}</Card>
    </Section>
  );
}
