import type { Entry } from "../records";
import { entryHeadings, fromText, LIST_SEPARATOR } from "../report/csv-cells";
import type { Wording } from "../report/wording";
import { fold } from "../spellings";
import { IMPACTS, MEDICINE_KINDS, RATINGS, SYMPTOMS } from "../vocabulary";
import type { Reading, RowDetails } from "./reading";
import { severityIn, valueKey } from "./survey";
import { cellOf, type Row, type Table } from "./table";

function detailsReader(columnOf: (heading: string) => number, wording: Wording) {
  const heading = entryHeadings(wording);
  const symptomColumns = SYMPTOMS.map((code) => [code, columnOf(heading.symptom(code))] as const);
  const answerColumns = [heading.medication, heading.ill, ...IMPACTS.map(heading.impact)].map(columnOf);
  const listColumns = (["tags", "answeredYes", "answeredNo", "medicines", "kinds", "remedies"] as const).map((name) =>
    columnOf(heading[name]),
  );
  const noteColumn = columnOf(heading.note);
  const answers = new Map([
    ["", null],
    [wording.t("yes").toLowerCase(), true],
    [wording.t("no").toLowerCase(), false],
  ]);
  const kindsByName = new Map(MEDICINE_KINDS.map((kind) => [wording.t(`common:medicineKind.${kind}`), kind]));

  return (row: Row): RowDetails | null => {
    const symptoms: Entry["symptoms"] = {};
    for (const [code, column] of symptomColumns) {
      const cell = cellOf(row, column);
      if (!cell) continue;
      const rating = RATINGS.find((rating) => rating === Number(cell.replace(",", ".")));
      if (rating === undefined) return null;
      symptoms[code] = rating;
    }
    const answered = answerColumns.map((column) => answers.get(cellOf(row, column).toLowerCase()));
    if (answered.includes(undefined)) return null;
    const [medication = null, ill = null, ...affected] = answered;
    const [tags = [], yes = [], no = [], names = [], kinds = [], remedies = []] = listColumns.map((column) => {
      const cell = cellOf(row, column);
      return cell ? fromText(cell).split(LIST_SEPARATOR) : [];
    });
    // A single medicine may have the separator in its name.
    const medicines = kinds.length === 1 && names.length > 1 ? [names.join(LIST_SEPARATOR)] : names;
    return {
      ...{ symptoms, medication, ill, tags, remedies },
      impact: affected.every((answer) => answer === null) ? null : IMPACTS.filter((_, at) => affected[at]),
      answers: [...yes, ...no].map((tag, at) => [tag, at < yes.length]),
      medicines: medicines.map((name, at) => ({ name, kind: kindsByName.get(kinds[at] ?? "") ?? "other" })),
      note: fromText(row.cells[noteColumn] ?? ""),
    };
  };
}

/** The columns of the app's own export, in whichever of `wordings` it is. Null for any other table. */
export function ownExport({ headings }: Table, wordings: Iterable<Wording>) {
  const folded = headings.map(fold);
  const columnOf = (heading: string) => folded.indexOf(fold(heading));
  for (const wording of wordings) {
    const heading = entryHeadings(wording);
    const [date, time, offset, severity] = [
      columnOf(heading.date),
      columnOf(heading.time),
      columnOf(heading.offset),
      columnOf(heading.severity),
    ];
    if ([date, severity, columnOf(heading.symptom("sneezing")), columnOf(heading.tags)].includes(-1)) continue;
    const reading: Omit<Reading, "order"> = {
      ...{ date, time, offset, severity, wording },
      severityOf: (cell) => severityIn(valueKey(cell)),
      detailsOf: detailsReader(columnOf, wording),
    };
    return reading;
  }
  return null;
}
