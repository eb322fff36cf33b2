export {
  COLUMN_ROLES,
  type ColumnRole,
  type Columns,
  examplesOf,
  suggestColumns,
  unusedHeadings,
  withColumn,
} from "./columns";
export { type Imported, type ImportedLists, importRows, type LeftOutRow, type RowFault } from "./entries";
export { ImportError, type ImportFailure } from "./import-error";
export { mappedReading, type Mapping } from "./mapped-table";
export { ownExport } from "./own-export";
export type { Reading } from "./reading";
export { MAX_VALUES, type Scale, severityIn, type Survey, surveyColumns, valueKey } from "./survey";
export { readTable, type Table } from "./table";
export { checkImportSize, isTable } from "./text";
