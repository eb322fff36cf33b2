import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { Row } from "~/components/ui/row";
import { useCopyStatusText } from "./use-copy-status";

export function CopyRow() {
  const { t } = useTranslation("backup");
  const detail = useCopyStatusText();
  return (
    <Row icon={RefreshCw} title={t("copy.title")} detail={detail} onPress={() => router.navigate("/automatic-copy")} />
  );
}
