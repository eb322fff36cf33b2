import { changeProfile } from "@allergy-diary/data";
import { suggestedTag, switchTest } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { useTags } from "~/hooks/use-tags";

/** The tag that the app asks about each day, and the ways to change that. Both resolve to whether they were saved. */
export function useTagTest() {
  const { t } = useTranslation("insights");
  const [db, today, profile] = [useDatabase(), useToday(), useProfile()];
  const { tagTest, pastTagTests } = profile;
  const { byId } = useTags();
  const isOffered = (tagId: string) => byId.get(tagId)?.removed === false;

  function change(tagId: string | null, message: string, detail?: string) {
    const undo = undoAction(() => changeProfile(db, { tagTest, pastTagTests }));
    return changeProfile(db, (stored) => switchTest(stored, tagId, today)).then(
      () => (showToast(message, { detail, actions: [undo], topic: "tagTest" }), true),
      () => (showWriteFailure(), false),
    );
  }

  return {
    running: tagTest !== null && isOffered(tagTest.tagId) ? byId.get(tagTest.tagId) : undefined,
    suggested: suggestedTag(profile, [...byId.values()]),
    isOffered,
    start: (tagId: string) => change(tagId, t("test.running", { tag: byId.get(tagId)?.name }), t("test.safety")),
    stop: () => change(null, t("test.stopped")),
  };
}
