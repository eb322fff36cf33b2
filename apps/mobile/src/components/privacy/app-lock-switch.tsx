import { useTranslation } from "react-i18next";
import { SwitchRow } from "~/components/ui/row";
import { showToast, showWriteFailure } from "~/components/ui/toast";
import { useIsLockOn } from "~/hooks/use-app-lock";
import { useDatabase } from "~/hooks/use-database";
import { checkOwner } from "~/lib/owner-check";
import { appLockSetting, useLockStore } from "~/stores/lock-store";

export function AppLockSwitch() {
  const { t } = useTranslation("privacy");
  const db = useDatabase();
  const isOn = useIsLockOn() ?? false;

  async function change(turnOn: boolean) {
    if (turnOn) {
      // Trying the lock first shows that it can be opened again.
      const answer = await checkOwner();
      if (answer === "noPasscode") showToast(t("lock.needsPasscode"), { tone: "danger" });
      if (answer !== "confirmed") return;
      useLockStore.setState({ isOwnerConfirmed: true });
    }
    await appLockSetting.write(db, turnOn).catch(showWriteFailure);
  }

  return <SwitchRow title={t("lock.title")} detail={t("lock.detail")} value={isOn} onChange={change} />;
}
