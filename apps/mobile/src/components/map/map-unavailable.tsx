import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { EmptyView } from "~/components/ui/states";

/** With `onRetry`, the phone has a connection and it is the backend that did not answer. */
export function MapUnavailable({ onRetry }: { onRetry?: () => void }) {
  const { t } = useTranslation(["map", "common"]);
  return (
    <EmptyView
      icon={WifiOff}
      title={t("unavailable.title")}
      body={t(onRetry ? "unavailable.noAnswer" : "unavailable.noConnection")}
      action={onRetry && { label: t("common:actions.tryAgain"), onPress: onRetry }}
    />
  );
}
