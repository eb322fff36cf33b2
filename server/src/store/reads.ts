import { type Day, dayNumber, type Point } from "@allergy-diary/domain";
import type { Connection } from "./connection";
import { cellAt } from "./grid";
import { keyOf, type LoadedDay, READINGS, toLoadedDay } from "./loaded-day";

export function prepareReads({ db, prepare }: Connection) {
  // SQLite keeps a cross join's order, and so seeks each day's row by key. The zeros stand for parameters.
  const ofCell = db
    .selectFrom("days")
    .crossJoin("cells")
    .whereRef("cells.day", "=", "days.day")
    .where("cell", "=", 0)
    .select([...READINGS, "days.day"]);
  const everyDay = prepare(ofCell);
  const someDays = prepare(ofCell.where("days.day", ">=", 0).where("days.day", "<", 0));

  return {
    /** `count` days from `first`, in order, with `undefined` for a day that no file covered. */
    async readDays(point: Point, first: Day, count: number) {
      const start = dayNumber(first);
      const days = Array<LoadedDay | undefined>(count).fill(undefined);
      for (const row of await someDays([cellAt(point), start, start + count])) {
        days[keyOf(row) - start] = toLoadedDay(row);
      }
      return days;
    },

    /** Every loaded day of a point's cell, by its number. */
    readHistory: async (point: Point) =>
      new Map((await everyDay([cellAt(point)])).map((row) => [keyOf(row), toLoadedDay(row)])),
  };
}
