import type { Brief } from "@allergy-diary/domain";
import { create } from "zustand";

/** Which briefs' cards are on screen, and how often each has been. */
export const useShownBriefsStore = create(() => ({
  onScreen: { morning: false, weekly: false },
  showings: { morning: 0, weekly: 0 },
}));

export function setBriefOnScreen(kind: Brief["kind"], isOnScreen: boolean) {
  useShownBriefsStore.setState(({ onScreen, showings }) => ({
    onScreen: { ...onScreen, [kind]: isOnScreen },
    showings: { ...showings, [kind]: showings[kind] + Number(isOnScreen) },
  }));
}
