import { type EntryDetails, entryDetailsSchema } from "./records";

export const DETAIL_FIELDS = entryDetailsSchema.keyof().options;

/** What one tap stores: nothing recorded. */
export const NO_DETAILS = entryDetailsSchema.parse({});

export const detailsOf = (entry: EntryDetails) =>
  Object.fromEntries(DETAIL_FIELDS.map((field) => [field, entry[field]])) as EntryDetails;

const isRecorded = (entry: EntryDetails, field: keyof EntryDetails) =>
  JSON.stringify(entry[field]) !== JSON.stringify(NO_DETAILS[field]);

export const hasOnlySeverity = (entry: EntryDetails) => !DETAIL_FIELDS.some((field) => isRecorded(entry, field));
