import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";

export function RestoreLink() {
  const { t } = useTranslation("backup");
  return (
    <Button look="quiet" icon={ArchiveRestore} label={t("restore.title")} onPress={() => router.navigate("/restore")} />
  );
}
