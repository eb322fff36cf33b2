import type { Day } from "../calendar";
import type { Tag } from "../records";
import { tagNames } from "../tags";
import type { Language } from "../vocabulary";
import type { Period } from "./period";

/** One language's words and formats, as `reportWording` in the locales package makes them. */
export interface Wording {
  language: Language;
  /** Plain text from the `report` namespace, or from another with its prefix. */
  t: (key: string, values?: Record<string, string | number>) => string;
  number: (value: number, digits?: number) => string;
  day: (day: Day, style?: "short" | "medium" | "full" | "monthShort" | "monthYear") => string;
  span: (period: Period) => string;
  time: (clockTime: string) => string;
  /** A metric value in the reader's units. */
  measure: (quantity: "temp" | "wind" | "rain", metric: number) => string;
}

/** Names each of `tags` as the app does. */
export function tagNamer({ t }: Wording, tags: readonly Tag[]) {
  const names = tagNames(tags, (code) => t(`common:defaultTag.${code}`));
  return ({ id, label }: Tag) => names.get(id) ?? label;
}

export const labelled = ({ t }: Wording, label: string, value: string) => t("labelled", { label, value });

export const countOfDays = ({ t }: Wording, count: number) => t("common:days", { count });

/** Joins those that have something to say. */
export const sentences = (parts: readonly (string | false | null | undefined)[]) => parts.filter(Boolean).join(" ");

/** Without an extension: "allergy-report_2026-04-02_2026-06-30". */
export const fileNameOf = ({ t }: Wording, { from, to }: Period) => `${t("fileName")}_${from}_${to}`;
