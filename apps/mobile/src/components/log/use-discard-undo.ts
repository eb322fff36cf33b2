import { useEffect, useRef } from "react";
import { showToast } from "~/components/ui/toast";
import { i18n } from "~/lib/i18n";
import { openRecord } from "~/lib/navigation";
import { type FormContent, useDraftStore } from "~/stores/draft-store";

/**
 * However the form is left with unsaved changes (a swipe, Back, a tap outside), a toast offers them back.
 * Returns a function to call once they are stored.
 */
export function useDiscardUndo(unsaved: FormContent | null, formKey: string | undefined) {
  const leaving = useRef({ unsaved, isStored: false });
  useEffect(() => {
    leaving.current.unsaved = unsaved;
  }, [unsaved]);

  useEffect(() => {
    const state = leaving.current;
    useDraftStore.setState({ recovered: null });
    function reopen() {
      useDraftStore.setState({ recovered: state.unsaved });
      openRecord("/log", formKey);
    }
    return () => {
      if (!state.unsaved || state.isStored) return;
      showToast(i18n.t("log:discarded"), {
        topic: "logging",
        actions: [{ label: i18n.t("actions.undo"), onPress: reopen }],
      });
    };
  }, [formKey]);

  return () => void (leaving.current.isStored = true);
}
