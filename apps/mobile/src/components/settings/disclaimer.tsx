import Info from "lucide-react-native/icons/info";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";

const POINTS = [
  ["informational", Info],
  ["errors", TriangleAlert],
  ["doctor", Stethoscope],
] as const;

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Card>
      {POINTS.map(([point, icon]) => (
        <View key={point} className="flex-row gap-3">
          <Icon of={icon} />
          <Text variant="detail" className="flex-1">
            {t(`disclaimer.${point}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("disclaimer.title")}>
      <Disclaimer />
    </Screen>
  );
}
