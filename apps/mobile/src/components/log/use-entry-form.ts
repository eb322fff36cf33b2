import { newId } from "@allergy-diary/data";
import {
  type Day,
  dayOf,
  type Entry,
  type EntryDraft,
  isInCourse,
  labelKey,
  problemsOf,
  repeated,
  stampAfter,
  tidyLabel,
  withTags,
} from "@allergy-diary/domain";
import { useRef, useState } from "react";
import { useMedicines } from "~/hooks/use-medicines";
import { useTags } from "~/hooks/use-tags";
import { haptics } from "~/lib/haptics";
import { goBack } from "~/lib/navigation";
import { type FormContent, useDraftStore } from "~/stores/draft-store";
import { useEntryDeleter, useEntrySaver } from "./use-entry-actions";
import { useFormToasts } from "./use-form-toasts";
import { useLeaving } from "./use-leaving";

/** The form's state and what it can do. `original` is the entry being edited, if any. */
export function useEntryForm(initial: EntryDraft, original: Entry | undefined) {
  const saveEntry = useEntrySaver();
  const deleteEntry = useEntryDeleter();
  const tags = useTags();
  const medicines = useMedicines();

  const [id] = useState(() => original?.id ?? newId());
  const [content, setContent] = useState<FormContent>(
    () => useDraftStore.getState().recovered ?? { draft: initial, newTags: [] },
  );
  const { draft, newTags } = content;
  const [lastRepeat, setLastRepeat] = useState<{ before: EntryDraft; after: EntryDraft }>();
  const [refusals, setRefusals] = useState(0);
  const [writeFailed, setWriteFailed] = useState(false);
  const isWriting = useRef(false);
  const toasts = useFormToasts(id, original);
  const keepChanges = useLeaving(() => (draft === initial ? toasts.unchanged() : toasts.discarded(content)));

  const change = (changes: Partial<EntryDraft>) =>
    setContent((current) => ({ ...current, draft: { ...current.draft, ...changes } }));

  /** One write at a time, and none after the one that closes the form. */
  function writeAndClose(work: () => Promise<void>) {
    if (isWriting.current) return;
    isWriting.current = true;
    setWriteFailed(false);
    work().then(
      () => {
        keepChanges();
        goBack();
      },
      () => {
        isWriting.current = false;
        setWriteFailed(true);
      },
    );
  }

  /** Ticks the tag that has this name already, or a new one. */
  function addTag(typed: string) {
    const label = tidyLabel(typed);
    if (!label) return;
    const known = newTags.find((tag) => labelKey(tag.label) === labelKey(label)) ?? tags.findByName(label);
    const tag = known ?? { id: newId(), label, isDefault: false, removed: false };
    const toStore = { ...tag, removed: false, updatedAt: stampAfter(tag.updatedAt, new Date()) };
    setContent({
      draft: { ...draft, ...withTags(initial, [...new Set([...draft.triggerTags, tag.id])]) },
      newTags: known && !known.removed ? newTags : [...newTags, toStore],
    });
  }

  function repeat(last: Entry, symptoms: string[], day: Day) {
    function isOffered(key: string) {
      const medicine = medicines.byId.get(key);
      const hasStopped = medicine && isInCourse(medicine, dayOf(last.loggedAt)) && !isInCourse(medicine, day);
      return symptoms.includes(key) || ((tags.byId.get(key) ?? medicine)?.removed === false && !hasStopped);
    }
    const after = repeated(draft, last, isOffered);
    setLastRepeat({ before: draft, after });
    setContent({ ...content, draft: after });
  }

  function save() {
    const { severity } = draft;
    if (severity === null || Object.keys(problemsOf(draft, new Date(), original)).length > 0) {
      setRefusals(refusals + 1);
      return haptics.refused();
    }
    const ticked = newTags.filter((tag) => draft.triggerTags.includes(tag.id));
    writeAndClose(async () => {
      await saveEntry(id, { ...draft, severity }, { isNew: !original, newTags: ticked });
      toasts.saved(draft);
    });
  }

  const problems = problemsOf(draft, new Date(), original);
  return {
    draft,
    change,
    problems: refusals > 0 ? problems : { ...problems, severity: undefined },
    refusals,
    isBlocked: refusals > 0 && Boolean(problems.time ?? problems.note),
    writeFailed,
    tagName: (key: string) => tags.byId.get(key)?.name ?? newTags.find((tag) => tag.id === key)?.label,
    addTag,
    repeat,
    /** Present until something else is changed. */
    undoRepeat: lastRepeat?.after === draft ? () => setContent({ ...content, draft: lastRepeat.before }) : undefined,
    save,
    remove: () => writeAndClose(() => deleteEntry(id)),
  };
}
