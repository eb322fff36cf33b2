import { briefQuery, reopenBrief } from "@allergy-diary/data/briefs";
import type { Brief } from "@allergy-diary/domain";
import { type BriefPeriod, fitsSurroundings, type Surroundings } from "@allergy-diary/domain/brief";
import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import PenLine from "lucide-react-native/icons/pen-line";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FactLine } from "~/components/forecast/fact-line";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Heading, Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useUnits } from "~/hooks/use-formats";
import { useHasFailed, useRunner } from "~/hooks/use-jobs";
import { useOnline } from "~/lib/online";
import { useProfile } from "~/hooks/use-profile";
import { setBriefOnScreen } from "~/stores/shown-briefs-store";

function Status({ icon, text, onRetry }: { icon: LucideIcon; text: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon of={icon} />
        <Text variant="detail" tone="soft" className="flex-1">
          {text}
        </Text>
      </View>
      {onRetry && <Button look="secondary" label={t("actions.tryAgain")} onPress={onRetry} />}
    </View>
  );
}

interface WrittenProps extends Pick<BriefCardProps, "footnote"> {
  brief: Brief;
  isCurrent: boolean;
}

function Written({ brief: { kind, text, writer }, isCurrent, footnote }: WrittenProps) {
  const { t } = useTranslation(["briefs", "common"]);
  // Insights has the disclaimer right below its brief.
  const smallPrint = [writer && t(`writer.${writer}`), kind === "morning" && t("common:disclaimer.short")].flatMap(
    (line) => line || [],
  );
  return (
    <View className="gap-2">
      <Text tone={isCurrent ? "chalk" : "faint"}>{text}</Text>
      {isCurrent && footnote ? (
        <Text variant="detail" tone="soft">
          {footnote}
        </Text>
      ) : null}
      <FactLine facts={smallPrint} variant="caption" tone="faint" />
    </View>
  );
}

/** Whether the brief's job failed, and how to have the brief written after that or a failure of the backend. */
function useRetry(period: BriefPeriod) {
  const db = useDatabase();
  const { run } = useRunner();
  const job = `${period.kind}Brief` as const;
  const [hasJobFailed, lacksConditions] = [useHasFailed(job), useHasFailed("conditions")];
  const ask = () => run([hasJobFailed && lacksConditions ? "conditions" : job], "asked");
  return { hasJobFailed, tryAgain: () => void reopenBrief(db, period).then(ask, showWriteFailure) };
}

interface BriefCardProps {
  period: BriefPeriod;
  /** The conditions that the screen shows beside it. */
  conditions: Surroundings["conditions"];
  /** The place or the days that it covers. */
  aboutOf: (brief: Brief) => string;
  /** What the phone adds, since the backend is not told of it. */
  footnote?: string | null;
  /** Why there can be no brief, even if one was written before. */
  unavailable: string | null;
  /** Why none has been begun yet. */
  tooEarly?: string | null;
}

export function BriefCard({ period, conditions, aboutOf, footnote, unavailable, tooEarly }: BriefCardProps) {
  const { t } = useTranslation(["briefs", "common"]);
  const [profile, units, isOnline] = [useProfile(), useUnits(), useOnline()];
  const { data: brief, isPending, isError, refetch } = useQuery(briefQuery(useDatabase(), period));
  const { hasJobFailed, tryAgain } = useRetry(period);
  const isCurrent = useMemo(
    () => brief?.status === "ready" && fitsSurroundings(brief, { profile, units, conditions }),
    [brief, profile, units, conditions],
  );
  useFocusEffect(
    useCallback(() => {
      setBriefOnScreen(period.kind, true);
      return () => setBriefOnScreen(period.kind, false);
    }, [period.kind]),
  );

  function status() {
    if (isError)
      return <Status icon={CircleAlert} text={t("common:readFailed.title")} onRetry={() => void refetch()} />;
    if (isPending) return <Status icon={Clock} text={t("common:loading")} />;
    const notDue = unavailable ?? (!brief && tooEarly);
    if (notDue) return <Status icon={Clock} text={notDue} />;
    if (isCurrent) return null;
    if (brief?.status === "failed" || (hasJobFailed && isOnline))
      return <Status icon={CircleAlert} text={t("failed")} onRetry={tryAgain} />;
    return isOnline ? <Status icon={PenLine} text={t("writing")} /> : <Status icon={CloudOff} text={t("offline")} />;
  }

  const written = brief?.text && !unavailable ? brief : null;
  return (
    <Card flush aria-live="polite">
      <View className="gap-2 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading variant="label" tone="faint" className="shrink">
            {t(`title.${period.kind}`)}
          </Heading>
          {written && (
            <Text
              variant="caption"
              tone={isCurrent ? "soft" : "chalk"}
              numberOfLines={1}
              className="shrink grow basis-28 text-right"
            >
              {isCurrent ? aboutOf(written) : t("outOfDate")}
            </Text>
          )}
        </View>
        {status()}
        {written && <Written brief={written} isCurrent={isCurrent} footnote={footnote} />}
      </View>
    </Card>
  );
}
