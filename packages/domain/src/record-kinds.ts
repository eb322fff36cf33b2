import type { z } from "zod";
import {
  briefSchema,
  conditionsSchema,
  entrySchema,
  medicineSchema,
  type Profile,
  remedySchema,
  savedPlaceSchema,
  tagSchema,
} from "./records";

const DIARY_SCHEMAS = {
  tags: tagSchema,
  medicines: medicineSchema,
  remedies: remedySchema,
  entries: entrySchema,
  conditions: conditionsSchema,
};

/** Every kind of record beside the profile. Each is a table of the database and a list of the backup, by this name. */
export const LIST_SCHEMAS = { ...DIARY_SCHEMAS, places: savedPlaceSchema, briefs: briefSchema };

export type ListName = keyof typeof LIST_SCHEMAS;
export type DiaryListName = keyof typeof DIARY_SCHEMAS;
export type Lists = { [Name in ListName]: z.infer<(typeof LIST_SCHEMAS)[Name]>[] };

export const LIST_NAMES = Object.keys(LIST_SCHEMAS) as ListName[];
export const DIARY_LIST_NAMES = Object.keys(DIARY_SCHEMAS) as DiaryListName[];

export type RecordOf<Name extends ListName> = Lists[Name][number];

/** One value for each kind of record. */
export const mapLists = <Value>(valueOf: (name: ListName) => Value) =>
  Object.fromEntries(LIST_NAMES.map((name) => [name, valueOf(name)])) as Record<ListName, Value>;

/** The fields that tell a record from the others of its kind. */
export const KEY_FIELDS: { [Name in ListName]: (keyof RecordOf<Name> & string)[] } = {
  tags: ["id"],
  medicines: ["id"],
  remedies: ["id"],
  entries: ["id"],
  conditions: ["date", "lat", "lon"],
  places: ["providerId"],
  briefs: ["kind", "periodStart"],
};

export const keyValues = <Name extends ListName>(name: Name, record: RecordOf<Name>) =>
  KEY_FIELDS[name].map((field) => record[field]);

export const recordKey = <Name extends ListName>(name: Name, record: RecordOf<Name>) => keyValues(name, record).join();

/** What the analysis, the report and a brief's input are worked out from. */
export interface Diary extends Pick<Lists, DiaryListName> {
  profile: Profile;
}
