import type { CellDay, Part } from "../store";
import type { ShortDays } from "./day-table";

/** An operator's file, opened and understood. Reading its rows may still throw a refusal. */
export interface SourceFile {
  parts: Part[];
  rows(onProgress: (share: number) => void, shortDays: ShortDays): Iterable<CellDay>;
  /** What the operator should know about how the file was read. */
  notes: string[];
  close?(): void;
}
