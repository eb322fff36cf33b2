const MESSAGES = {
  tooLarge: "The file is over 50 MB, the limit for a diary",
  tooManyRows: "The file has over 100,000 rows, the limit for a diary",
  empty: "The file is empty, or has only headings",
  workbook: "The file is a workbook or an archive. Save its table as CSV",
  backup: "The file is a backup, which is restored as it is",
  notTable: "The file is not a table. Save the diary as CSV",
  encoding: 'The file is not in UTF-8, so its letters cannot be read. Save it as "CSV UTF-8"',
  quote: "A quotation mark in row %s is not closed",
  noDates: "No column holds dates with a year",
  oneColumn: "The table has one column, and needs a date and a severity, between commas, semicolons or tabs",
};

export type ImportFailure = keyof typeof MESSAGES;

export class ImportError extends Error {
  override readonly name = "ImportError";

  constructor(
    readonly reason: ImportFailure,
    readonly row = 0,
  ) {
    super(MESSAGES[reason].replace("%s", String(row)));
  }
}
