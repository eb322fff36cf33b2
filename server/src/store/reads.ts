import { type Day, dayFromNumber, dayNumber, type Point, type PollenType, roundToTenth } from "@allergy-diary/domain";
import type { Connection } from "./connection";
import { cellAt } from "./grid";
import { keyOf, type LoadedDay, type LoadedSource, READINGS, toLoadedDay } from "./loaded-day";

/** One calendar month of one type, over every year loaded. */
export interface LoadedMonth {
  /** The mean daily index. */
  mean: number;
  days: number;
  source: LoadedSource;
}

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

    /** Twelve months, January first; a type is null in a month without a loaded count. */
    async readMonths(point: Point) {
      const months = Array.from({ length: 12 }, (): LoadedDay[] => []);
      for (const row of await everyDay([cellAt(point)])) {
        months[Number(dayFromNumber(keyOf(row)).slice(5, 7)) - 1]?.push(toLoadedDay(row));
      }
      return months.map((days): Record<PollenType, LoadedMonth | null> => ({
        tree: monthOf(days, "tree"),
        grass: monthOf(days, "grass"),
        weed: monthOf(days, "weed"),
        mould: monthOf(days, "mould"),
      }));
    },
  };
}

function monthOf(days: LoadedDay[], type: PollenType): LoadedMonth | null {
  const counted = days.filter((day) => day.pollen[type] !== null);
  if (counted.length === 0) return null;
  return {
    mean: roundToTenth(counted.reduce((sum, day) => sum + (day.pollen[type] ?? 0), 0) / counted.length),
    days: counted.length,
    source: counted.every((day) => day.source.pollen === "measured") ? "measured" : "forecast",
  };
}
