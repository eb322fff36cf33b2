import { showToast, showWriteFailure } from "~/components/ui/toast";
import { i18n } from "~/lib/i18n";
import { goBack } from "~/lib/navigation";

/** Closes a treatment's sheet. Where it held changes that `put` could store, a toast offers that. */
export function closeUnsaved(name: string, put: (() => Promise<unknown>) | false | undefined) {
  goBack();
  if (!put) return;
  showToast(i18n.t("treatments:unsaved", { name }), {
    actions: [{ label: i18n.t("actions.save"), onPress: () => void put().catch(showWriteFailure) }],
  });
}
