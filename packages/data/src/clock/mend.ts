import { type Day, dayOf, isMisdated } from "@allergy-diary/domain";
import { clocksAgree, mendProfile } from "@allergy-diary/domain/clock";
import { forgetAnswers } from "../conditions/past";
import { dropConditions } from "../conditions/store";
import type { Database } from "../database/connection";
import { readConditions } from "../diary";
import { putProfile, readProfile } from "../profile";

/**
 * Takes back what a fast clock left behind, once the backend's date shows that the clock is right again. It reads no
 * entry, so the requests that follow from the profile still tell nothing of the diary.
 */
export async function mendAfterFastClock(db: Database, backendDay: Day, today: Day) {
  if (!clocksAgree(backendDay, today)) return;
  await db.transaction(async (sql) => {
    const profile = await readProfile(sql);
    const mended = profile && mendProfile(profile, today);
    if (mended) {
      await putProfile(sql, mended);
      await forgetAnswers(sql);
    }
    // They were stored as days gone by, and would keep their place against the real ones.
    const coming = await readConditions(sql, { from: today });
    await dropConditions(
      sql,
      coming.filter(({ fetchedAt }) => isMisdated(dayOf(fetchedAt), today)),
    );
  });
}
