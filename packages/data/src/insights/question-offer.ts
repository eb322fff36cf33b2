import type { Analysis } from "@allergy-diary/domain/analysis";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";

/** It is made once logging has become a habit, and withdrawn if it is ignored. Insights goes on offering it. */
const LOGGED_DAYS = { from: 3, to: 8 };

const offer = appState<"none" | "open" | "dismissed">("questionOffer", "none");

/** Whether Home offers a daily question. */
export const questionOfferQuery = offer.query;

export const dismissQuestionOffer = (sql: Sql) => offer.write(sql, "dismissed");

export async function settleQuestionOffer(sql: Sql, { span }: Analysis) {
  const days = span?.days ?? 0;
  const [state, next] = [
    await offer.read(sql),
    days >= LOGGED_DAYS.from && days <= LOGGED_DAYS.to ? "open" : "none",
  ] as const;
  if (state !== "dismissed" && state !== next) await offer.write(sql, next);
}
