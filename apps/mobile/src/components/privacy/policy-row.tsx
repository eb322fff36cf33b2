import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Row } from "~/components/ui/row";
import { useLanguage } from "~/hooks/use-formats";
import { backend } from "~/lib/backend-address";

export function PolicyRow() {
  const { t } = useTranslation("device");
  const address = `${backend.baseUrl.replace(/\/$/, "")}/privacy-policy?language=${useLanguage()}`;
  return <Row role="link" icon={FileText} title={t("policy")} onPress={() => void Linking.openURL(address)} />;
}
