import { router } from "expo-router";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { useTagTest } from "~/components/suspects/use-tag-test";
import { Divider, Row } from "~/components/ui/row";
import { useOpenSubject } from "./opened-subject";

/** Two rows of a flush card in Settings. */
export function InsightSettingsRows() {
  const { t } = useTranslation(["insights", "remedies"]);
  const open = useOpenSubject();
  const { running } = useTagTest();
  return (
    <>
      <Row
        icon={FlaskConical}
        title={t("test.title")}
        detail={running && t("test.running", { tag: running.name })}
        onPress={() => open("/suspect")}
      />
      <Divider />
      <Row icon={ShieldCheck} title={t("remedies:settings")} onPress={() => router.navigate("/remedies")} />
    </>
  );
}
