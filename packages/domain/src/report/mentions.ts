import { mapInSteps, type Steps } from "../analysis";
import type { Day } from "../calendar";
import { labelKey } from "../tags";
import { notedEntries } from "./facts";
import type { ReportFormat } from "./formats";
import type { Report } from "./model";
import { LATEST_NOTES } from "./text";
import { tagNamer, type Wording } from "./wording";

/** Some of the person's own words in a report that name a tag which they left out. */
export interface Mention {
  tag: string;
  /** The days of the notes. */
  notes: Day[];
  treatments: string[];
  inQuestion: boolean;
}

/** A name this long is found inside a word and with another ending too: "Hauskatze", "кошки". */
const LONG_NAME = 5;
const LETTER = /[\p{L}\p{N}]/u;
/** Scripts that put no spaces between words. */
const UNSPACED = /[\u0e00-\u0eff\u3040-\u9fff]/;

function names(text: string, name: string) {
  if (name.length >= LONG_NAME) return text.includes(name.slice(0, -1));
  const before = text.split(name).slice(0, -1);
  return before.some((part) => UNSPACED.test(name) || !LETTER.test(part.slice(-1)));
}

/** `wordings` are the languages in which a default tag's name may have been typed. */
export function* mentionsOf(report: Report, format: ReportFormat, wordings: readonly Wording[]): Steps<Mention[]> {
  const { leftOutTags, treatments } = report;
  if (leftOutTags.length === 0) return [];
  const question = format === "csv" ? "" : (report.question ?? "");
  const noted = notedEntries(report, format === "text" ? LATEST_NOTES : Infinity);
  const notes = yield* mapInSteps(noted, ({ day, note }) => ({ day, text: labelKey(note) }));
  const labels = [...treatments.regular, ...treatments.asNeeded.map(({ medicine }) => medicine)].map(
    ({ name }) => name,
  );
  // A verdict's reason can name another treatment.
  for (const { result } of treatments.regular)
    if (result?.otherChange?.kind === "treatment") labels.push(result.otherChange.label);
  const namers = wordings.map((wording) => tagNamer(wording, leftOutTags));
  const mentions = yield* mapInSteps(leftOutTags, (tag): Mention => {
    const [shown = tag.label, ...others] = namers.map((nameOf) => nameOf(tag));
    const keys = [shown, ...others].map(labelKey);
    const isIn = (text: string) => keys.some((key) => names(text, key));
    return {
      tag: shown,
      notes: [...new Set(notes.filter(({ text }) => isIn(text)).map(({ day }) => day))],
      treatments: [...new Set(labels.filter((label) => isIn(labelKey(label))))],
      inQuestion: isIn(labelKey(question)),
    };
  });
  return mentions.filter((mention) => mention.notes.length + mention.treatments.length > 0 || mention.inQuestion);
}
