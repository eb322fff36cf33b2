import { useQuery } from "@tanstack/react-query";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { SwitchRow } from "~/components/ui/row";
import { showToast } from "~/components/ui/toast";
import { useRefresh } from "~/hooks/use-jobs";
import { mayLocate, requestLocationPermission } from "~/lib/location";

/** Read again whenever the app comes back, since it is changed in the system's settings. */
const ACCESS = { queryKey: ["device", "locationAccess"], queryFn: mayLocate, networkMode: "always" } as const;

/** Home follows the phone whenever location is allowed. The app may ask for that, but only the system takes it back. */
export function FollowRow() {
  const { t } = useTranslation(["places", "briefs"]);
  const { data: isAllowed = false, refetch } = useQuery(ACCESS);
  const refresh = useRefresh();

  function pointToSystem() {
    if (Platform.OS === "web") return showToast(t("follow.inBrowser"));
    const open = { label: t("briefs:access.openSettings"), onPress: () => Linking.openSettings() };
    return showToast(t("follow.inSystem"), { actions: [open] });
  }

  async function change(isWanted: boolean) {
    if (isWanted && (await requestLocationPermission().catch(() => false))) await Promise.all([refetch(), refresh()]);
    else pointToSystem();
  }

  return (
    <SwitchRow
      icon={Navigation}
      title={t("follow.title")}
      detail={t("follow.detail")}
      value={isAllowed}
      onChange={(isWanted) => void change(isWanted)}
    />
  );
}
