import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { CopyRow } from "~/components/backup/copy-row";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { useLastBackupText } from "~/hooks/use-backup-status";
import { CAN_KEEP_COPY } from "~/lib/copy-storage";

export function DataSettings() {
  const { t } = useTranslation(["privacy", "backup"]);
  const lastBackup = useLastBackupText();
  return (
    <Section label={t("yourData")}>
      <Card flush>
        <Row icon={ShieldCheck} title={t("title")} detail={t("summary")} onPress={() => router.navigate("/privacy")} />
        <Divider />
        {CAN_KEEP_COPY && (
          <>
            <CopyRow />
            <Divider />
          </>
        )}
        <Row icon={Archive} title={t("backup:title")} detail={lastBackup} onPress={() => router.navigate("/backup")} />
        <Divider />
        <Row icon={ArchiveRestore} title={t("backup:restore.title")} onPress={() => router.navigate("/restore")} />
        <Divider />
        <Row icon={FileSpreadsheet} title={t("backup:import.link")} onPress={() => router.navigate("/import")} />
        <Divider />
        <Row icon={Trash} tone="danger" title={t("erase.title")} onPress={() => router.navigate("/delete-all")} />
      </Card>
    </Section>
  );
}
