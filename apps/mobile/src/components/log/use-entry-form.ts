import { newId } from "@allergy-diary/data";
import {
  type Entry,
  type EntryDraft,
  labelKey,
  labelProblem,
  problemsOf,
  repeated,
  stampAfter,
  tidyLabel,
  withTags,
} from "@allergy-diary/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { dayBeforeOffer, useEntryDeleter, useEntrySaver } from "~/hooks/use-entry-actions";
import { useMedicines } from "~/hooks/use-medicines";
import { useTags } from "~/hooks/use-tags";
import { haptics } from "~/lib/haptics";
import { goBack, useRecordKey } from "~/lib/navigation";
import { type FormContent, useDraftStore } from "~/stores/draft-store";
import { useDiscardUndo } from "./use-discard-undo";

/** The form's state and what it can do. `original` is the entry being edited, if any. */
export function useEntryForm(initial: EntryDraft, original: Entry | undefined) {
  const { t } = useTranslation("log");
  const db = useDatabase();
  const saveEntry = useEntrySaver();
  const deleteEntry = useEntryDeleter();
  const tags = useTags();
  const medicines = useMedicines();

  const [id] = useState(() => original?.id ?? newId());
  const [content, setContent] = useState<FormContent>(
    () => useDraftStore.getState().recovered ?? { draft: initial, newTags: [], typedTag: null },
  );
  const { draft, newTags, typedTag } = content;
  const [lastRepeat, setLastRepeat] = useState<{ before: EntryDraft; after: EntryDraft }>();
  const [refusals, setRefusals] = useState(0);
  const [writeFailed, setWriteFailed] = useState(false);
  const isWriting = useRef(false);
  const keepChanges = useDiscardUndo(draft === initial && !typedTag ? null : content, useRecordKey());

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

  /** The form with the typed tag ticked: one that has its name already, or a new one. */
  function withTypedTag(): FormContent {
    const label = tidyLabel(typedTag ?? "");
    if (!label) return { ...content, typedTag: null };
    const known = newTags.find((tag) => labelKey(tag.label) === labelKey(label)) ?? tags.findByName(label);
    const tag = known ?? { id: newId(), label, isDefault: false, removed: false };
    const toStore = { ...tag, removed: false, updatedAt: stampAfter(tag.updatedAt, new Date()) };
    return {
      draft: { ...draft, ...withTags(initial, [...new Set([...draft.triggerTags, tag.id])]) },
      newTags: known && !known.removed ? newTags : [...newTags, toStore],
      typedTag: null,
    };
  }

  function repeat(last: Entry, symptoms: string[]) {
    const isOffered = (key: string) =>
      symptoms.includes(key) || (tags.byId.get(key) ?? medicines.byId.get(key))?.removed === false;
    const after = repeated(draft, last, isOffered);
    setLastRepeat({ before: draft, after });
    setContent({ ...content, draft: after });
  }

  const tagIsTooLong = labelProblem(typedTag ?? "") === "tooLong";

  function save() {
    const { severity } = draft;
    if (severity === null || tagIsTooLong || Object.keys(problemsOf(draft, new Date(), original)).length > 0) {
      setRefusals(refusals + 1);
      return haptics.refused();
    }
    const whole = withTypedTag();
    const ticked = whole.newTags.filter((tag) => whole.draft.triggerTags.includes(tag.id));
    writeAndClose(async () => {
      await saveEntry(id, { ...whole.draft, severity }, { isNew: !original, newTags: ticked });
      const isWheezing = draft.symptoms.wheeze === 3 && original?.symptoms.wheeze !== 3;
      const offers = !original && draft.loggedAt === null ? dayBeforeOffer(db, id) : [];
      showToast(t("saved"), {
        ...(isWheezing && { detail: t("wheezeCare"), topic: "care" }),
        ...(offers.length > 0 && { actions: offers, topic: "logging" }),
      });
    });
  }

  const problems = problemsOf(draft, new Date(), original);
  return {
    draft,
    change,
    problems: refusals > 0 ? problems : { ...problems, severity: undefined },
    refusals,
    isBlocked: refusals > 0 && (tagIsTooLong || Boolean(problems.time ?? problems.note)),
    writeFailed,
    tagName: (key: string) => tags.byId.get(key)?.name ?? newTags.find((tag) => tag.id === key)?.label,
    typedTag,
    typeTag: (text: string) => setContent({ ...content, typedTag: text }),
    addTypedTag: () => void (tagIsTooLong || setContent(withTypedTag())),
    repeat,
    /** Present until something else is changed. */
    undoRepeat: lastRepeat?.after === draft ? () => setContent({ ...content, draft: lastRepeat.before }) : undefined,
    save,
    remove: () => writeAndClose(() => deleteEntry(id)),
  };
}
