import { queryOptions } from "@tanstack/react-query";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { localRead } from "../database/queries";
import { DIARY_TABLES } from "../diary";

/** A report's data can be large, so work on it stops, and it is let go, as soon as the sheet moves on. */
export const reportQuery = <Data>(db: Sql, key: unknown[], read: (sql: Sql) => Promise<Data>) =>
  queryOptions({
    ...localRead(DIARY_TABLES),
    queryKey: ["diary", "report", ...key],
    queryFn: ({ signal }) =>
      read({
        write: db.write,
        all: (statement, params) =>
          signal.aborted ? Promise.reject(new Error("The report is no longer wanted")) : db.all(statement, params),
      }),
    gcTime: 0,
    structuralSharing: false,
  });

/** Kept between visits, so that a question can be noted days ahead. */
export const keptReportChoices = appState("reportChoices", { question: "" });
