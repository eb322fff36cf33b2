import Lightbulb from "lucide-react-native/icons/lightbulb";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { RowBody } from "~/components/ui/row";

const NOTICES = [
  ["briefs", Sunrise],
  ["insights", Lightbulb],
] as const;

/** The two notifications, in the very words that they arrive with. */
export function NotificationPreview() {
  const { t } = useTranslation(["briefs", "insights"]);
  return (
    <View className="gap-2">
      {NOTICES.map(([namespace, icon]) => (
        <Card key={namespace} className="flex-row items-center">
          <RowBody icon={icon} title={t(`${namespace}:notice.title`)} detail={t(`${namespace}:notice.body`)} />
        </Card>
      ))}
    </View>
  );
}
