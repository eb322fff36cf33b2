import type { Day } from "../calendar";
import type { Tag } from "../records";
import { tagName } from "../tags";
import type { Language } from "../vocabulary";
import type { Period } from "./period";

/** One language's words and formats, as `reportWording` in the locales package makes them. */
export interface Wording {
  language: Language;
  /** Plain text from the `report` namespace, or from another with its prefix. */
  t: (key: string, values?: Record<string, string | number>) => string;
  number: (value: number, digits?: number) => string;
  day: (day: Day, style?: "short" | "medium" | "full" | "monthShort" | "monthYear") => string;
}

export const nameOfTag = ({ t }: Wording, tag: Tag) => tagName(tag, (code) => t(`common:defaultTag.${code}`));

export const labelled = ({ t }: Wording, label: string, value: string) => t("labelled", { label, value });

export const countOfDays = ({ t }: Wording, count: number) => t("common:days", { count });

export function spanOf({ day }: Wording, { from, to }: Period) {
  if (from === to) return day(from);
  return `${day(from, from.slice(0, 4) === to.slice(0, 4) ? "short" : "medium")} – ${day(to)}`;
}

/** Without an extension: "allergy-report_2026-04-02_2026-06-30". */
export const fileNameOf = ({ t }: Wording, { from, to }: Period) => `${t("fileName")}_${from}_${to}`;
