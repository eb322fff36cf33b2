import type { EntryDraft, Tag } from "@allergy-diary/domain";
import { create } from "zustand";

/** All that the form holds. None of it is stored before Save. */
export interface FormContent {
  draft: EntryDraft;
  /** The tags that were made, or brought back, in this form. */
  newTags: Tag[];
}

/** A form on its way back, after Undo on "Changes discarded". */
export const useDraftStore = create<{ recovered: FormContent | null }>(() => ({ recovered: null }));
