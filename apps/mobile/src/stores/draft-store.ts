import type { EntryDraft } from "@allergy-diary/domain";
import { create } from "zustand";

/** A draft on its way back into the form, after Undo on "Changes discarded". */
export const useDraftStore = create<{ recovered: EntryDraft | null }>(() => ({ recovered: null }));
