import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { useFoundCopyNotice } from "./use-backup-notice";

export function FoundCopyNotice() {
  const notice = useFoundCopyNotice();
  return notice && <Notice {...notice} />;
}

/** The ways to begin with a diary that exists. */
export function RestoreLinks() {
  const { t } = useTranslation("backup");
  return (
    <View>
      <Button
        writes={false}
        look="quiet"
        icon={ArchiveRestore}
        label={t("restore.title")}
        onPress={() => router.navigate("/restore")}
      />
      <Button
        writes={false}
        look="quiet"
        icon={FileSpreadsheet}
        label={t("import.link")}
        onPress={() => router.navigate("/import")}
      />
    </View>
  );
}
