import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import { useTranslation } from "react-i18next";
import { Row } from "~/components/ui/row";
import { useProfile } from "~/hooks/use-profile";

export function HomePlaceRow() {
  const { t } = useTranslation("places");
  const { homeName } = useProfile();
  return (
    <Row
      icon={House}
      title={t("home.title")}
      detail={homeName ?? t("home.notSet")}
      onPress={() => router.navigate("/home-place")}
    />
  );
}
