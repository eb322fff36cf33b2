import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHistoryAtHand } from "~/components/history/use-history-at-hand";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useTextScale } from "~/lib/text-scale";

const LINKS = [
  ["history", ChartColumn],
  ["insights", Lightbulb],
  ["map", MapIcon],
  ["places", MapPin],
] as const;

export function HubLinks() {
  const { t } = useTranslation();
  const width = useTextScale() > 1.15 ? "50%" : "25%";
  useHistoryAtHand();
  return (
    <View role="navigation" className="-m-1 flex-row flex-wrap">
      {LINKS.map(([screen, icon]) => (
        <View key={screen} className="p-1" style={{ width }}>
          <Touchable
            aria-label={t(`screens.${screen}`)}
            onPress={() => router.navigate(`/${screen}`)}
            className="items-center gap-0.5 rounded-lg border border-line bg-card py-1.5"
          >
            <Icon of={icon} size={18} colour="chalk" />
            <Text variant="caption" tone="soft">
              {t(`screens.${screen}`)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
