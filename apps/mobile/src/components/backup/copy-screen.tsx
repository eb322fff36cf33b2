import type { CopyFailure } from "@allergy-diary/data/backup";
import { Redirect, router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { Divider, Row, SwitchRow } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView, LoadingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { showToast, showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useTask } from "~/hooks/use-task";
import { CAN_KEEP_COPY, copySize } from "~/lib/copy-storage";
import { goBack, useAndroidBack } from "~/lib/navigation";
import { renewCopy, switchCopyOff } from "~/session/locked-copy";
import { CheckCopyPassphrase, SetCopyPassphrase } from "./copy-passphrase";
import { useCopyStatus, useCopyStatusText } from "./use-copy-status";

/** Android's cloud backup passes over an app with more. */
const CLOUD_LIMIT_BYTES = 25 * 2 ** 20;

function Failure({ failure }: { failure: CopyFailure }) {
  const { t } = useTranslation(["backup", "common"]);
  const db = useDatabase();
  const { running, run } = useTask<"renew">();
  return (
    <Card>
      <FieldError message={t(`copy.failure.${failure}`)} />
      <Button
        look="secondary"
        label={t("common:actions.tryAgain")}
        busy={Boolean(running)}
        onPress={() => run("renew", () => renewCopy(db, { mayRetry: true }))}
      />
    </Card>
  );
}

function DeleteQuestion({ body, onClose }: { body: string; onClose: () => void }) {
  const { t } = useTranslation(["backup", "common"]);
  const db = useDatabase();
  function confirm() {
    onClose();
    switchCopyOff(db).catch(showWriteFailure);
  }
  const footer = (
    <>
      <Button look="danger" label={t("copy.delete")} onPress={confirm} />
      <Button writes={false} look="secondary" label={t("common:actions.cancel")} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t("copy.deleteQuestion")} onClose={onClose} footer={footer}>
      <Text>{body}</Text>
    </Sheet>
  );
}

function CopySteps() {
  const { t } = useTranslation("backup");
  const [status, statusText] = [useCopyStatus(), useCopyStatusText()];
  const [step, setStep] = useState<"check" | "change" | "delete" | null>(null);
  const close = () => setStep(null);
  useAndroidBack(step && close);
  const title = t("copy.title");
  const caveat = (
    <Text variant="detail" tone="soft">
      {t("copy.cannotKnow")}
    </Text>
  );

  if (!status)
    return (
      <Screen title={title}>
        <LoadingView />
      </Screen>
    );
  if (step === "check") return <CheckCopyPassphrase onDone={close} />;
  if (step === "change") {
    const onDone = () => (showToast(t("copy.changed")), close());
    const words = { title: t("copy.change"), body: t("copy.changeBody"), action: t("copy.changeAction") };
    return <SetCopyPassphrase {...words} onBack={close} onDone={onDone} />;
  }
  if (!status.isOn && !status.isFound)
    return (
      <SetCopyPassphrase title={title} body={t("copy.why")} action={t("copy.turnOn")} onBack={goBack}>
        {caveat}
      </SetCopyPassphrase>
    );

  const foundActions = (
    <>
      <Button writes={false} label={t("found.restore")} onPress={() => router.navigate("/restore")} />
      <Button writes={false} look="danger" label={t("found.delete")} onPress={() => setStep("delete")} />
    </>
  );
  return (
    <>
      {status.isFound ? (
        <Screen title={title} footer={foundActions}>
          <EmptyView icon={ArchiveRestore} title={t("found.title")} body={t("found.body")} />
        </Screen>
      ) : (
        <Screen title={title}>
          {status.failure && <Failure failure={status.failure} />}
          <Card flush>
            <SwitchRow title={t("copy.switch")} detail={statusText} value onChange={() => setStep("delete")} />
            <Divider />
            <Row title={t("copy.check")} onPress={() => setStep("check")} />
            <Divider />
            <Row title={t("copy.change")} onPress={() => setStep("change")} />
          </Card>
          <FieldError
            message={Platform.OS === "android" && copySize() > CLOUD_LIMIT_BYTES && t("copy.overCloudLimit")}
          />
          {caveat}
        </Screen>
      )}
      {step === "delete" && (
        <DeleteQuestion body={t(status.isFound ? "found.deleteBody" : "copy.deleteBody")} onClose={close} />
      )}
    </>
  );
}

export const CopyScreen = () => (CAN_KEEP_COPY ? <CopySteps /> : <Redirect href="/backup" />);
