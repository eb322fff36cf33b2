import type { Steps } from "../analysis/steps";
import type { Entry, Profile } from "../records";
import { changedAt, indexByKey } from "./changes";
import type { Holdings } from "./document";
import { type IdMap, isAsInstalled } from "./merge-named";
import { eachInSteps } from "./progress";

export const begunAt = ({ disclaimerAcceptedAt }: Profile) => Date.parse(disclaimerAcceptedAt);

export const isSameProfile = (a: Profile | null, b: Profile | null) =>
  a !== null && b !== null && a.id === b.id && begunAt(a) === begunAt(b);

const isSameMoment = (a: string, b: string) => a === b || Date.parse(a) === Date.parse(b);

/** Whether two entries with one id are states of one entry. They were then made at once, and an edit has its date. */
export const isOneEntry = (a: Entry, b: Entry) =>
  isSameMoment(a.createdAt, b.createdAt) &&
  (changedAt(a) !== changedAt(b) || (a.severity === b.severity && a.note === b.note));

const namedBy = (entry: Entry) => [...entry.triggerTags, ...Object.keys(entry.tagAnswers), ...entry.medicines];

/**
 * Where one state of an entry names a tag that only the file has, and here always one that only this diary has, an
 * earlier restore made them one. Medicines likewise.
 */
function inferMatches(
  pairs: [Entry, Entry][],
  field: "triggerTags" | "medicines",
  ids: Record<"here" | "file", Set<string>>,
) {
  const candidates = new Map<string, string[]>();
  for (const [held, offered] of pairs)
    for (const id of offered[field].filter((id) => !ids.here.has(id))) {
      const earlier = candidates.get(id) ?? held[field].filter((other) => !ids.file.has(other));
      candidates.set(
        id,
        earlier.filter((other) => held[field].includes(other)),
      );
    }
  const matches = new Map<string, string>();
  for (const [id, others] of candidates) {
    const free = others.find((other) => ![...matches.values()].includes(other));
    if (free) matches.set(id, free);
  }
  return matches;
}

export interface Kinship {
  /** The file is of this very diary, so an id means the same on both sides. */
  isOwn: boolean;
  /** The tags, medicines and remedies here that a file of another diary must not take for its own. */
  guarded: ReadonlySet<string>;
  inferred: Record<"tags" | "medicines", IdMap>;
}

const idsOf = (list: { id: string }[]) => new Set(list.map(({ id }) => id));

/** Tells by the profile, and by the entries that both sides have. */
export function* findKinship(here: Holdings, file: Holdings): Steps<Kinship> {
  const held = yield* indexByKey("entries", here.entries);
  const differing: [Entry, Entry][] = [];
  let evidence = Number(isSameProfile(here.profile, file.profile));
  yield* eachInSteps(file.entries, (offered) => {
    const entry = held.get(offered.id);
    if (!entry) return;
    const isOne = isOneEntry(entry, offered);
    evidence += isOne ? 1 : -1;
    if (isOne && entry.updatedAt === offered.updatedAt && namedBy(entry).join() !== namedBy(offered).join())
      differing.push([entry, offered]);
  });
  const isOwn = evidence > 0;

  const guarded = new Set<string>();
  if (!isOwn) {
    for (const { id } of [...here.tags.filter((tag) => !isAsInstalled(tag)), ...here.medicines, ...here.remedies])
      guarded.add(id);
    yield* eachInSteps(here.entries, (entry) => namedBy(entry).forEach((id) => guarded.add(id)));
  }
  const infer = (list: "tags" | "medicines", field: "triggerTags" | "medicines") =>
    inferMatches(isOwn ? differing : [], field, { here: idsOf(here[list]), file: idsOf(file[list]) });
  return {
    isOwn,
    guarded,
    inferred: { tags: infer("tags", "triggerTags"), medicines: infer("medicines", "medicines") },
  };
}
