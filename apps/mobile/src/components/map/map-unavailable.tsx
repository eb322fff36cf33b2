import { ApiError } from "@allergy-diary/data/api";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { EmptyView } from "~/components/ui/states";

interface MapUnavailableProps {
  /** Absent while the phone has no connection. */
  failure?: { error: Error; retry: () => void };
}

const wasAnswered = (error: Error) => error instanceof ApiError && !["unreachable", "timeout"].includes(error.kind);

/** A backend that answered, however badly, is not "Offline". */
export function MapUnavailable({ failure }: MapUnavailableProps) {
  const { t } = useTranslation(["map", "common"]);
  const isOffline = !failure || !wasAnswered(failure.error);
  return (
    <EmptyView
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? "unavailable.offline" : "unavailable.failed")}
      body={t(failure ? "unavailable.noAnswer" : "unavailable.noConnection")}
      action={failure && { label: t("common:actions.tryAgain"), onPress: failure.retry }}
    />
  );
}
