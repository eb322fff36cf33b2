import { newId, usePutTag } from "@allergy-diary/data";
import {
  draftOf,
  EMPTY_DRAFT,
  type Entry,
  type EntryDraft,
  labelProblem,
  problemsOf,
  tidyLabel,
} from "@allergy-diary/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useEntryDeleter, useEntrySaver } from "~/hooks/use-entry-actions";
import { useTags } from "~/hooks/use-tags";
import { haptics } from "~/lib/haptics";
import { goBack } from "~/lib/navigation";
import { useDraftStore } from "~/stores/draft-store";
import { useDiscardUndo } from "./use-discard-undo";

/** The form's state and what it can do. `original` is the entry being edited, if any. */
export function useEntryForm(original: Entry | undefined) {
  const { t } = useTranslation("log");
  const saveEntry = useEntrySaver();
  const deleteEntry = useEntryDeleter();
  const putTag = usePutTag(useDatabase());
  const { findByName } = useTags();

  const [{ id, initial }] = useState(() =>
    original ? { id: original.id, initial: draftOf(original) } : { id: newId(), initial: EMPTY_DRAFT },
  );
  const [draft, setDraft] = useState(() => useDraftStore.getState().recovered ?? initial);
  const [newTagLabel, setNewTagLabel] = useState<string | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const [writeFailed, setWriteFailed] = useState(false);
  const isWriting = useRef(false);
  const isFinished = useRef(false);
  const keepChanges = useDiscardUndo(draft === initial ? null : draft, original?.id);

  const change = (changes: Partial<EntryDraft>) => setDraft((current) => ({ ...current, ...changes }));

  /** One write at a time, so that a double tap does nothing twice. */
  async function write(work: () => Promise<void>) {
    if (isWriting.current || isFinished.current) return;
    isWriting.current = true;
    setWriteFailed(false);
    await work().catch(() => setWriteFailed(true));
    isWriting.current = false;
  }

  /** Stores and selects the tag that is being typed, and returns the selection. */
  async function adoptNewTag() {
    const label = tidyLabel(newTagLabel ?? "");
    let { triggerTags } = draft;
    if (label) {
      const known = findByName(label);
      const tag = {
        id: known?.id ?? newId(),
        label: known?.label ?? label,
        isDefault: known?.isDefault ?? false,
        removed: false,
      };
      await putTag.mutateAsync(tag);
      triggerTags = [...new Set([...triggerTags, tag.id])];
      change({ triggerTags });
    }
    setNewTagLabel(null);
    return triggerTags;
  }

  function finish() {
    isFinished.current = true;
    keepChanges();
    goBack();
  }

  const newTagIsTooLong = labelProblem(newTagLabel ?? "") === "tooLong";

  function save() {
    const { severity } = draft;
    const hasProblems = newTagIsTooLong || Object.keys(problemsOf(draft, new Date(), original)).length > 0;
    if (severity === null || hasProblems) {
      setWasRefused(true);
      return haptics.refused();
    }
    void write(async () => {
      await saveEntry(id, { ...draft, severity, triggerTags: await adoptNewTag() }, { isNew: !original });
      finish();
      showToast(t("saved"));
    });
  }

  const problems = problemsOf(draft, new Date(), original);
  return {
    draft,
    change,
    problems: wasRefused ? problems : { ...problems, severity: undefined },
    isBlocked: wasRefused && (newTagIsTooLong || Boolean(problems.time ?? problems.note)),
    writeFailed,
    newTagLabel,
    setNewTagLabel,
    addNewTag: () => !newTagIsTooLong && void write(async () => void (await adoptNewTag())),
    save,
    remove: () => void write(() => deleteEntry(id).then(finish)),
  };
}
