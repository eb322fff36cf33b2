import { clockTimeOf, type Day, dayOf, offsetOf } from "../calendar";
import type { Entry, Medicine, Tag } from "../records";
import type { ReportDay } from "./days";
import { groupBy } from "./lists";

export interface ReportEntry extends Pick<Entry, "severity" | "symptoms" | "medication" | "impact" | "ill"> {
  day: Day;
  time: string;
  offset: string;
  medicines: Medicine[];
  tags: Tag[];
  /** The tags that the app asked about, by their answer. */
  answered: Record<"yes" | "no", Tag[]>;
  /** Empty when notes are left out, so that no format can show one. */
  note: string;
}

/** Looks records up by id, each once, and passes over an id that has none. */
function finderOf<Item extends { id: string }>(items: readonly Item[]) {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (ids: readonly string[]) =>
    ids.length === 0 ? [] : ids.flatMap((id, index) => (ids.indexOf(id) === index && byId.get(id)) || []);
}

export function entryReader(tags: readonly Tag[], medicines: readonly Medicine[], withNotes: boolean) {
  const [tagsOf, medicinesOf] = [finderOf(tags), finderOf(medicines)];
  return (entry: Entry): ReportEntry => {
    const { loggedAt, tagAnswers } = entry;
    const asked = tagsOf(Object.keys(tagAnswers));
    return {
      day: dayOf(loggedAt),
      time: clockTimeOf(loggedAt),
      offset: offsetOf(loggedAt),
      severity: entry.severity,
      symptoms: entry.symptoms,
      medication: entry.medicines.length > 0 || entry.medication,
      medicines: medicinesOf(entry.medicines),
      impact: entry.impact,
      ill: entry.ill,
      tags: tagsOf(entry.triggerTags),
      answered: { yes: asked.filter(({ id }) => tagAnswers[id]), no: asked.filter(({ id }) => !tagAnswers[id]) },
      note: withNotes ? entry.note : "",
    };
  };
}

/** Those of `tags` that were ticked, most often first. */
export function tickedTags(days: readonly ReportDay[], tags: readonly Tag[]) {
  const tagsOf = finderOf(tags);
  const uses = groupBy(
    days.flatMap(({ tagIds }) => tagsOf(tagIds)),
    (tag) => tag,
  );
  return [...uses].map(([tag, { length }]) => ({ tag, days: length })).sort((a, b) => b.days - a.days);
}
