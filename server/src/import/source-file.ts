import type { CellDay, Field } from "../store";
import type { ShortDays } from "./day-table";

/** An operator's file, opened and understood. Reading its rows may still throw a refusal. */
export interface SourceFile {
  fields: Field[];
  rows(onProgress: (share: number) => void, shortDays: ShortDays): Iterable<CellDay>;
  /** What the operator should know about how the file was read. */
  notes: string[];
  close?(): void;
}

/** More would keep the store's one writer busy for many minutes. A Europe-wide forecast is about 1.2 million. */
export const MAX_CELL_DAYS = 40_000_000;
