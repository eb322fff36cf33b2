import type { Day } from "@allergy-diary/domain";
import type { Database } from "../database/connection";
import { localQuery } from "../database/queries";
import { DIARY_TABLES, readDiary } from "../diary";

/** The part of the diary that a report covers. It is let go as soon as the sheet moves on, since it can be large. */
export const reportedDiaryQuery = (db: Database, days: { from?: Day; to?: Day }) => ({
  ...localQuery(DIARY_TABLES, ["reported", days], () => readDiary(db, days)),
  gcTime: 0,
  structuralSharing: false,
});
