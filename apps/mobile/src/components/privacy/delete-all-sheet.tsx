import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { goBack } from "~/lib/navigation";
import { eraseWithNotice } from "./erase-with-notice";

function backUpFirst() {
  goBack();
  router.navigate("/backup");
}

export function DeleteAllSheet() {
  const { t } = useTranslation("privacy");
  return (
    <Sheet
      title={t("erase.question")}
      footer={
        <>
          <Button look="secondary" label={t("erase.backUpFirst")} onPress={backUpFirst} />
          <Button look="danger" label={t("erase.confirm")} onPress={eraseWithNotice} />
        </>
      }
    >
      <Text>{t("erase.body")}</Text>
      <Text tone="soft">{t("erase.elsewhere")}</Text>
    </Sheet>
  );
}
