import { changeProfile } from "@allergy-diary/data";
import { useTranslation } from "react-i18next";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { useTags } from "~/hooks/use-tags";

/** The tag that the app asks about each day, and the ways to change that. Both resolve to whether they were saved. */
export function useTagTest() {
  const { t } = useTranslation("insights");
  const db = useDatabase();
  const today = useToday();
  const { tagTest } = useProfile();
  const { byId } = useTags();
  const isOffered = (tagId: string) => byId.get(tagId)?.removed === false;

  function change(next: typeof tagTest, message: string) {
    const undo = undoAction(() => changeProfile(db, { tagTest }));
    return changeProfile(db, { tagTest: next }).then(
      () => (showToast(message, { actions: [undo], topic: "tagTest" }), true),
      () => (showWriteFailure(), false),
    );
  }

  return {
    running: tagTest !== null && isOffered(tagTest.tagId) ? byId.get(tagTest.tagId) : undefined,
    isOffered,
    start: (tagId: string) => change({ tagId, since: today }, t("test.running", { tag: byId.get(tagId)?.name })),
    stop: () => change(null, t("test.stopped")),
  };
}
