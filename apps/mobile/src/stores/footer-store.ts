import { create } from "zustand";

/** The height of the visible screen's footer, which toasts stay above. */
export const useFooterStore = create(() => ({ height: 0 }));
