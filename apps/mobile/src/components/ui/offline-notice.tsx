import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "~/lib/online";
import { Icon } from "./icon";
import { Text } from "./text";

export function OfflineNotice() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-line px-5 py-1.5">
      <Icon of={WifiOff} size={14} colour="chalk" />
      <Text variant="caption" className="shrink">
        {t("offline")}
      </Text>
    </View>
  );
}
