import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import { useTranslation } from "react-i18next";
import { Row } from "~/components/ui/row";
import { useHomePlace } from "./use-home-place";

export function HomePlaceRow() {
  const { t } = useTranslation("places");
  const home = useHomePlace();
  return (
    <Row
      icon={House}
      title={t("home.title")}
      detail={home?.name ?? t("home.notSet")}
      onPress={() => router.navigate("/home-place")}
    />
  );
}
