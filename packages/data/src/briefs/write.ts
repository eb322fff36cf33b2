import { type Brief, localTimestamp } from "@allergy-diary/domain";
import {
  basisOf,
  briefInput,
  type BriefPeriod,
  type BriefSources,
  fillPlaceholders,
} from "@allergy-diary/domain/brief";
import { type ApiClient, ApiError } from "../api";
import type { Database } from "../database/connection";
import { putRecords } from "../database/records";
import { readBrief, reviewBrief } from "./records";
import { readBriefSources, type Screens } from "./sources";

export interface BriefLink extends Screens {
  api: Pick<ApiClient, "brief">;
  isOnline(): boolean;
  /** Whether the brief's card is on screen. */
  isShown(): boolean;
  /** Waits before retry 1 or 2. */
  pause(retry: number): Promise<void>;
  /** Nobody is there to see a failure, so a backend that cannot be reached leaves the brief pending. */
  isUnattended: boolean;
}

const RETRIES = 2;

type Outcome = Partial<Brief>;

async function ask(
  api: Pick<ApiClient, "brief">,
  period: BriefPeriod,
  sources: BriefSources,
  now: Date,
): Promise<Outcome> {
  const { request, labels } = briefInput(period, sources);
  const { text, writer } = await api.brief(request);
  const written = { text: fillPlaceholders(text, labels), writer, language: request.language };
  return { ...written, status: "ready", basis: basisOf(period, sources), createdAt: localTimestamp(now) };
}

/** The sources are read anew for each try, so that a diary switched out of briefs meanwhile is not sent. */
async function tryToWrite(db: Database, link: BriefLink, period: BriefPeriod, now: Date): Promise<Outcome | null> {
  for (let retries = 0; ; await link.pause(++retries)) {
    const sources = await readBriefSources(db, period, link);
    if (!sources) return null;
    const brief = await reviewBrief(db, period, basisOf(period, sources), now);
    if (brief.status !== "pending" || !link.isOnline() || (brief.text && !link.isShown())) return null;
    if (period.kind === "morning" && !sources.conditions.get(period.periodStart))
      throw new Error("The morning brief needs the day's forecast");

    try {
      return await ask(link.api, period, sources, now);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!link.isOnline() || (error.kind === "unreachable" && link.isUnattended)) return null;
      if (error.kind === "refused" || retries === RETRIES) return { status: "failed" };
    }
  }
}

/**
 * Writes a brief that is due. One whose facts have changed is marked, and written again once its card is on screen.
 * One that still holds or has failed is left alone, so it is cheap to call often.
 */
export async function keepBrief(db: Database, link: BriefLink, period: BriefPeriod, now: Date) {
  const outcome = await tryToWrite(db, link, period, now);
  if (!outcome) return;
  await db.transaction(async (sql) => {
    const brief = await readBrief(sql, period);
    if (brief) await putRecords(sql, "briefs", [{ ...brief, ...outcome }]);
  });
}
