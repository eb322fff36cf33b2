import { unlockNewsQuery } from "@allergy-diary/data/insights";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Row } from "~/components/ui/row";
import { useDatabase } from "~/hooks/use-database";

/** For Home, from the day that Insights unlocks until it is opened. */
export function UnlockedCard() {
  const { t } = useTranslation("insights");
  const { data: isNews } = useQuery(unlockNewsQuery(useDatabase()));
  if (!isNews) return null;
  return (
    <Card flush>
      <Row icon={Lightbulb} title={t("notice.title")} onPress={() => router.navigate("/insights")} />
    </Card>
  );
}
