import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useTranslation } from "react-i18next";
import { Row } from "~/components/ui/row";
import { useOpenSubject } from "./opened-subject";
import { useTagTest } from "./use-tag-test";

/** A row of a flush card in Settings. */
export function InsightSettingsRows() {
  const { t } = useTranslation("insights");
  const open = useOpenSubject();
  const { running } = useTagTest();
  return (
    <Row
      icon={FlaskConical}
      title={t("test.title")}
      detail={running && t("test.running", { tag: running.name })}
      onPress={() => open("/suspect")}
    />
  );
}
