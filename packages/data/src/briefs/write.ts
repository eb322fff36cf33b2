import { type Brief, homeOf, localDay } from "@allergy-diary/domain";
import { briefInput, type BriefPeriod, briefWindow, fillPlaceholders } from "@allergy-diary/domain/brief";
import { type ApiClient, ApiError } from "../api";
import type { Database } from "../database/connection";
import { putRecords } from "../database/records";
import { readDiary } from "../diary";
import { currentAnalysis, syncConditions } from "../insights";
import { inTurn } from "../insights/in-turn";
import { openDueBriefs, readBrief } from "./records";

export interface BriefLink {
  api: ApiClient;
  isOnline(): boolean;
  /** Waits before retry 1 or 2. */
  pause(retry: number): Promise<void>;
  /** Nobody is there to see a failure, so a backend that cannot be reached leaves the brief pending. */
  unattended?: boolean;
}

const RETRIES = 2;

type Outcome = Partial<Pick<Brief, "status" | "text" | "writer" | "language">>;

/** The input is built anew for each try, so that a diary switched out of briefs meanwhile is not sent. */
async function ask(db: Database, api: ApiClient, period: BriefPeriod, now: Date): Promise<Outcome> {
  const isSynced = await syncConditions(db, api, now);
  const analysis = await currentAnalysis(db, localDay(now));
  const diary = await readDiary(db, briefWindow(period));
  if (!diary) return {};
  const { request, labels } = briefInput(period, diary, analysis);

  // Otherwise a passing fault would leave "no data" on the card for a whole day or week.
  const hasConditions = request.days.some((day) => day.conditions && (period.kind === "weekly" || day.offset === 0));
  if (!isSynced && !hasConditions && homeOf(diary.profile))
    throw new ApiError("unreachable", "The conditions for the brief could not be fetched.");

  const { text, writer } = await api.brief(request);
  return { status: "ready", text: fillPlaceholders(text, labels), writer, language: request.language };
}

async function askWithRetries(db: Database, link: BriefLink, period: BriefPeriod, now: Date): Promise<Outcome | null> {
  for (let retries = 0; link.isOnline(); await link.pause(++retries)) {
    try {
      return await ask(db, link.api, period, now);
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : null;
      if (!link.isOnline() || (kind === "unreachable" && link.unattended)) break;
      if (kind === null || kind === "refused" || retries === RETRIES) return { status: "failed" };
    }
  }
  return null;
}

/** Writes whatever is due or pending. A brief that is ready or has failed is left alone, so it is cheap to call often. */
export const writeDueBriefs = inTurn(async (db, link: BriefLink, now: Date) => {
  for (const period of await openDueBriefs(db, now)) {
    const outcome = await askWithRetries(db, link, period, now);
    if (!outcome) return;
    await db.transaction(async (sql) => {
      const brief = await readBrief(sql, period);
      if (brief) await putRecords(sql, "briefs", [{ ...brief, ...outcome }]);
    });
  }
});
