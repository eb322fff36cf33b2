import { router } from "expo-router";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";
import { Row } from "~/components/ui/row";

export function AboutRows() {
  const { t } = useTranslation("device");
  return <Row icon={Wrench} title={t("problems.title")} onPress={() => router.navigate("/problems")} />;
}
