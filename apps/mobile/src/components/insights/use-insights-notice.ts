import { unlockNewsQuery } from "@allergy-diary/data/insights";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import type { NoticeProps } from "~/components/ui/notice";
import { useDatabase } from "~/hooks/use-database";

/** For Home, from the day that Insights unlocks until it is opened. */
export function useInsightsNotice(): NoticeProps | null {
  const { t } = useTranslation("insights");
  const { data: isNews } = useQuery(unlockNewsQuery(useDatabase()));
  if (!isNews) return null;
  return { icon: Lightbulb, title: t("notice.title"), onPress: () => router.navigate("/insights") };
}
