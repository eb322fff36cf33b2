import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Pill from "lucide-react-native/icons/pill";
import Tags from "lucide-react-native/icons/tags";
import { useTranslation } from "react-i18next";
import { Divider, Row, SwitchRow } from "~/components/ui/row";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";

/** The rows of a flush card in Settings that shape the form. */
export function LoggingSettings() {
  const { t } = useTranslation(["settings", "treatments"]);
  const { extraSymptoms } = useProfile();
  const setProfile = useProfileSetter();
  return (
    <>
      <Row icon={Tags} title={t("tags.title")} onPress={() => router.navigate("/tags")} />
      <Divider />
      <Row icon={Pill} title={t("treatments:title")} onPress={() => router.navigate("/treatments")} />
      <Divider />
      <SwitchRow
        icon={Eye}
        title={t("extraSymptoms.title")}
        detail={t("extraSymptoms.detail")}
        value={extraSymptoms}
        onChange={(chosen) => setProfile({ extraSymptoms: chosen })}
      />
    </>
  );
}
