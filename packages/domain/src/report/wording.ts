import type { Day } from "../calendar";
import type { Tag } from "../records";
import type { DaySpan } from "../severity-series";
import { tagNames, tidyLabel } from "../tags";
import type { Language } from "../vocabulary";

/** One language's words and formats, as `reportWording` in the locales package makes them. */
export interface Wording {
  language: Language;
  /** Plain text from the `report` namespace, or from another with its prefix. */
  t: (key: string, values?: Record<string, string | number>) => string;
  number: (value: number, digits?: number) => string;
  day: (day: Day, style?: "short" | "medium" | "full" | "monthShort" | "monthYear") => string;
  span: (period: DaySpan) => string;
  time: (clockTime: string) => string;
  /** A metric value in the reader's units. */
  measure: (quantity: "temp" | "wind" | "rain", metric: number) => string;
}

/** Names each of `tags` as the app does. */
export function tagNamer({ t }: Wording, tags: readonly Tag[]) {
  const names = tagNames(tags, (code) => t(`common:defaultTag.${code}`));
  return ({ id, label }: Tag) => names.get(id) ?? label;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A person's own words on one line. Right-to-left ones are set apart, or they would pull a count to their other side. */
export function ownWords(text: string) {
  const tidy = tidyLabel(text);
  return RIGHT_TO_LEFT.test(tidy) ? `\u2068${tidy}\u2069` : tidy;
}

export const labelled = ({ t }: Wording, label: string, value: string) => t("labelled", { label, value });

export const countOfDays = ({ t }: Wording, count: number) => t("common:days", { count });

/** Joins those that have something to say. */
export const sentences = (parts: readonly (string | false | null | undefined)[]) => parts.filter(Boolean).join(" ");

/** Without an extension: "allergy-report_2026-04-02_2026-06-30". */
export const fileNameOf = ({ t }: Wording, { from, to }: DaySpan) => `${t("fileName")}_${from}_${to}`;
