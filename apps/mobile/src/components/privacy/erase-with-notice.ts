import { dismissToasts, showToast } from "~/components/ui/toast";
import { i18n } from "~/lib/i18n";

/** The screen that asked is gone before the work ends, so a failure is told in a toast. */
export function eraseWithNotice(erase: () => Promise<void>) {
  // An Undo on offer holds a deleted entry.
  dismissToasts();
  erase().catch(() =>
    showToast(i18n.t("privacy:erase.failed"), {
      tone: "danger",
      actions: [{ label: i18n.t("actions.tryAgain"), onPress: () => eraseWithNotice(erase) }],
    }),
  );
}
