import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RecoveryRestore } from "~/components/backup/recovery-restore";
import { Button } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { hasCopy } from "~/lib/copy-storage";
import { eraseUnreadableDiary } from "~/session/erase";
import { eraseWithNotice } from "./erase-with-notice";

interface RecoveryScreenProps {
  title: string;
  body: string;
  /** For a failure that may yet pass. */
  retryButton?: ReactNode;
}

/** For a diary that is here but does not open. Nothing is deleted until the person confirms it. */
export function RecoveryScreen({ title, body, retryButton }: RecoveryScreenProps) {
  const { t } = useTranslation(["privacy", "backup", "common"]);
  const [choice, setChoice] = useState<"restore" | "startAgain" | null>(null);
  const cancel = () => setChoice(null);
  const [isCopyHere] = useState(hasCopy);
  const isMove = isCopyHere && !retryButton;

  if (choice === "restore") return <RecoveryRestore startsWithCopy={isCopyHere} onBack={cancel} />;
  return (
    <>
      <Screen
        title={t("common:appName")}
        onBack={null}
        footer={
          <>
            {retryButton}
            <Button
              writes={false}
              look={retryButton ? "secondary" : "primary"}
              label={t(isCopyHere ? "backup:found.restore" : "backup:restore.title")}
              onPress={() => setChoice("restore")}
            />
            <Button
              writes={false}
              look="secondary"
              label={t("recovery.startAgain")}
              onPress={() => setChoice("startAgain")}
            />
          </>
        }
      >
        <EmptyView
          icon={KeyRound}
          title={isMove ? t("backup:found.title") : title}
          body={isMove ? t("backup:found.body") : body}
        />
      </Screen>
      {choice === "startAgain" && (
        <Sheet
          title={t("recovery.question")}
          onClose={cancel}
          footer={
            <>
              <Button
                look="danger"
                label={t("recovery.confirm")}
                onPress={() => eraseWithNotice(eraseUnreadableDiary)}
              />
              <Button writes={false} look="secondary" label={t("common:actions.cancel")} onPress={cancel} />
            </>
          }
        >
          <Text>{t("recovery.warning")}</Text>
          {isCopyHere && <Text tone="soft">{t("recovery.copyStays")}</Text>}
        </Sheet>
      )}
    </>
  );
}
