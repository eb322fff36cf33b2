import type { Steps } from "../analysis/steps";
import { type OnProgress, partOf } from "../backup/progress";
import { type Day, dayOf, isMisdated } from "../calendar";
import { NO_DETAILS } from "../entry-details";
import type { Lists } from "../record-kinds";
import type { Entry } from "../records";
import { isBlank } from "../spellings";
import { labelKey } from "../tags";
import { LIMITS, type Severity } from "../vocabulary";
import { matchRows, minuteOf } from "./held-rows";
import { momentReader } from "./moments";
import { medicineRegister, remediesOf, tagRegister } from "./named-records";
import type { Reading, RowDetails } from "./reading";
import { shorten } from "./shorten";
import { cellOf, eachRow, type Row, type Table } from "./table";

export type RowFault =
  "date" | "noYear" | "time" | "future" | "different" | "noSeverity" | "severity" | "details" | "cells";

export interface LeftOutRow {
  row: number;
  /** Its date as written, by which a person would know it. */
  text: string;
  fault: RowFault;
}

export type ImportedLists = Pick<Lists, "entries" | "tags" | "medicines" | "remedies">;

export interface Imported {
  /** What is new to the diary, with the tags and medicines that it names. */
  lists: ImportedLists;
  /** The rows that the diary has already. */
  alreadyHere: number;
  leftOut: LeftOutRow[];
  /** The rows whose note was longer than an entry's may be. */
  shortened: number[];
}

interface ReadRow extends RowDetails {
  source: Row;
  hasTime: boolean;
  id: string;
  loggedAt: string;
  severity: Severity;
}

const named = (row: Row, { date }: Reading, fault: RowFault): LeftOutRow => ({
  row: row.number,
  text: shorten(cellOf(row, date), 30),
  fault,
});

function* readRows({ headings, rows }: Table, reading: Reading, today: Day, onProgress: OnProgress) {
  const momentOf = momentReader(headings, reading);
  const inMinute = new Map<string, number>();

  function read(row: Row): ReadRow | RowFault {
    const moment = momentOf(row);
    if (typeof moment === "string") return moment;
    const day = dayOf(moment.loggedAt);
    if (isMisdated(day, today)) return day > today ? "future" : "date";
    // A separator inside a cell has moved the others.
    if (row.cells.slice(headings.length).some((cell) => cell.trim())) return "cells";
    const cell = cellOf(row, reading.severity);
    const severity = reading.severityOf(cell);
    if (severity === undefined) return isBlank(cell) ? "noSeverity" : "severity";
    const details = reading.detailsOf(row);
    if (!details) return "details";
    const minute = minuteOf(moment);
    const place = inMinute.get(minute) ?? 0;
    inMinute.set(minute, place + 1);
    // Ids order the entries of one moment, and stay the same when the file is imported again.
    const id = `csv-${minute}-${String(place).padStart(3, "0")}`;
    return Object.assign(details, moment, { id, severity, source: row });
  }

  const [kept, leftOut]: [ReadRow[], LeftOutRow[]] = [[], []];
  function sort(row: Row) {
    const result = read(row);
    if (typeof result !== "string") kept.push(result);
    else leftOut.push(named(row, reading, result));
  }
  yield* eachRow(rows, sort, onProgress);
  return { kept, leftOut };
}

const distinct = (ids: string[]) => (ids.length > 1 ? [...new Set(ids)] : ids);

/** The records that a table adds to the diary `here`. It changes none of those. */
export function* importRows(
  table: Table,
  reading: Reading,
  here: ImportedLists,
  today: Day,
  onProgress?: OnProgress,
): Steps<Imported> {
  const { kept, leftOut } = yield* readRows(table, reading, today, partOf(onProgress, 0, 0.7));
  const { fresh, same, different } = yield* matchRows(kept, here.entries);
  yield* eachRow(different, ({ source }) => leftOut.push(named(source, reading, "different")));
  const names = new Set<string>();
  yield* eachRow(fresh, ({ tags, answers = [] }) => {
    for (const tag of tags) names.add(tag);
    for (const [tag] of answers) names.add(tag);
  });
  const [tags, medicines] = [tagRegister(here.tags, names, reading.wording), medicineRegister(here.medicines)];

  const [entries, shortened]: [Entry[], number[]] = [[], []];
  function add(row: ReadRow) {
    const { id, loggedAt, severity, symptoms = {}, medication = null, impact = null, ill = null, answers = [] } = row;
    const note = shorten(row.note, LIMITS.noteLength);
    if (note !== row.note) shortened.push(row.source.number);
    entries.push({
      ...NO_DETAILS,
      ...{ id, loggedAt, severity, symptoms, medication, impact, ill, note, createdAt: loggedAt, updatedAt: loggedAt },
      triggerTags: distinct(row.tags.flatMap(tags.idOf)),
      tagAnswers: Object.fromEntries(answers.flatMap(([tag, yes]) => tags.idOf(tag).map((tagId) => [tagId, yes]))),
      medicines: distinct(row.medicines?.flatMap(medicines.idOf) ?? []),
    });
  }
  yield* eachRow(fresh, add, partOf(onProgress, 0.7, 1));

  const days = new Map(kept.map(({ loggedAt, remedies = [] }) => [dayOf(loggedAt), remedies]));
  yield;
  const heldRemedies = new Set(here.remedies.flatMap(({ id, label }) => [id, labelKey(label)]));
  const remedies = remediesOf([...days].sort(([a], [b]) => (a < b ? -1 : 1))).filter(
    ({ id, label }) => !heldRemedies.has(id) && !heldRemedies.has(labelKey(label)),
  );
  return {
    lists: { entries, tags: [...tags.used], medicines: [...medicines.used], remedies },
    alreadyHere: same.length,
    leftOut: leftOut.sort((a, b) => a.row - b.row),
    shortened,
  };
}
