import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { goBack } from "~/lib/navigation";
import { eraseWithNotice } from "./erase-with-notice";

// The sheet opens under the finger, where the second half of a double tap would delete everything.
const ARMING_MS = 700;

function backUpFirst() {
  goBack();
  router.navigate("/backup");
}

export function DeleteAllSheet() {
  const { t } = useTranslation("privacy");
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet
      title={t("erase.question")}
      footer={
        <>
          <Button look="secondary" label={t("erase.backUpFirst")} onPress={backUpFirst} />
          <Button look="danger" label={t("erase.confirm")} disabled={!isArmed} onPress={eraseWithNotice} />
        </>
      }
    >
      <Text>{t("erase.body")}</Text>
      <Text tone="soft">{t("erase.elsewhere")}</Text>
    </Sheet>
  );
}
