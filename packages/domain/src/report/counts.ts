import type { Count } from "./figures";
import { countOfDays, type Wording } from "./wording";

export const STRESS = "**";

export const stressed = (text: string) => `${STRESS}${text}${STRESS}`;

export const isMinimum = ({ said, of }: Count) => said < of;

export const amount = ({ t }: Wording, value: string | number, isLeast: boolean) =>
  isLeast ? t("atLeast", { value }) : String(value);

/** "at least 31", in a sentence. */
export const daysInWords = (wording: Wording, count: Count) => stressed(amount(wording, count.days, isMinimum(count)));

/** "at least 31 of 107 logged days". */
export const ofLoggedDays = (wording: Wording, count: Count) =>
  `${daysInWords(wording, count)} ${wording.t("ofLogged", { count: count.of })}`;

/** "at least 24 of 90 days". People log the bad days, so against those alone every day would be a bad one. */
export const ofAllDays = (wording: Wording, count: Count, length: number) =>
  `${daysInWords(wording, { ...count, of: length })} ${wording.t("ofDays", { count: length })}`;

/** "≥ 31", in a table or a list. "At least none" says nothing, so it is a dash. */
export function daysInShort(count: Count) {
  if (!isMinimum(count) && count.of > 0) return String(count.days);
  return count.days > 0 ? `≥\u00a0${count.days}` : "–";
}

/** "≥ 31 days", beside a name that a bare number would give a score or a dose. */
export const daysWithUnit = (wording: Wording, count: Count) =>
  `${isMinimum(count) ? "≥\u00a0" : ""}${countOfDays(wording, count.days)}`;
