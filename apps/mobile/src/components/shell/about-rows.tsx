import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Divider, Row } from "~/components/ui/row";
import { useLanguage } from "~/hooks/use-formats";
import { backend } from "~/lib/backend-address";

export function PolicyRow() {
  const { t } = useTranslation("device");
  const address = `${backend.baseUrl.replace(/\/$/, "")}/privacy-policy?language=${useLanguage()}`;
  return <Row role="link" icon={FileText} title={t("policy")} onPress={() => void Linking.openURL(address)} />;
}

export function AboutRows() {
  const { t } = useTranslation("device");
  return (
    <>
      <PolicyRow />
      <Divider />
      <Row icon={Wrench} title={t("problems.title")} onPress={() => router.navigate("/problems")} />
    </>
  );
}
