import type { DateOrder } from "../spellings";
import type { EntryDetails } from "../records";
import type { MedicineKind, Severity } from "../vocabulary";
import type { Wording } from "../report/wording";
import type { Row } from "./table";

/** What a row says beyond its time and severity, with names in place of ids. What is absent is not recorded. */
export interface RowDetails extends Partial<Pick<EntryDetails, "symptoms" | "medication" | "impact" | "ill">> {
  note: string;
  tags: string[];
  answers?: [tag: string, yes: boolean][];
  medicines?: { name: string; kind: MedicineKind }[];
  remedies?: string[];
}

/** How to read a table's rows: as the person mapped them, or as the app's own export. */
export interface Reading {
  date: number;
  time: number | null;
  offset: number | null;
  severity: number;
  order: DateOrder;
  severityOf(cell: string): Severity | undefined;
  /** Null if a cell cannot be read. */
  detailsOf(row: Row): RowDetails | null;
  /** The language in which the file would name the default tags. */
  wording: Wording;
}
