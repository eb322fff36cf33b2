import type { Day } from "../calendar";
import type { Tag } from "../records";
import { tagName } from "../tags";
import type { Language } from "../vocabulary";

/** One language's words and formats, as `reportWording` in the locales package makes them. */
export interface Wording {
  language: Language;
  /** Plain text from the `report` namespace, or from another with its prefix. */
  t: (key: string, values?: Record<string, string | number>) => string;
  number: (value: number, digits?: number) => string;
  day: (day: Day, style?: "short" | "medium" | "full" | "monthShort" | "monthYear") => string;
}

export const nameOfTag = ({ t }: Wording, tag: Tag) => tagName(tag, (code) => t(`common:defaultTag.${code}`));
