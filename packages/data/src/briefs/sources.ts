import { conditionsByDay, type Profile, summariseDays, type UnitSystem } from "@allergy-diary/domain";
import type { Analysis } from "@allergy-diary/domain/analysis";
import {
  type BriefPeriod,
  type BriefSources,
  briefWindow,
  digestOfOwnDay,
  morningConditions,
} from "@allergy-diary/domain/brief";
import type { DayAhead } from "@allergy-diary/domain/places";
import { readWeeksAtHome } from "../conditions";
import type { Sql } from "../database/connection";
import { readConditions } from "../diary";
import { readEntries } from "../entries";
import { readProfile } from "../profile";
import { readTags } from "../tags";

/** The parts of a brief that the app holds outside the database, or works out for its screens. */
export interface Screens {
  /** The days on Home's card. */
  forecast(): Promise<readonly DayAhead[]>;
  analysis(): Promise<Analysis>;
  unitsOf(profile: Profile): UnitSystem;
}

/** With the diary switched out of briefs, none of it is read, so not even its length can set a request's timing. */
export async function readBriefSources(sql: Sql, period: BriefPeriod, screens: Screens): Promise<BriefSources | null> {
  const profile = await readProfile(sql);
  if (!profile) return null;
  const window = briefWindow(period);
  const onCard = async () => period.kind === "morning" && morningConditions(period, await screens.forecast());
  const common = { profile, units: screens.unitsOf(profile) };
  if (!profile.diaryInBriefs)
    return {
      ...common,
      tags: [],
      entries: [],
      analysis: null,
      conditions: (await onCard()) || (await readWeeksAtHome(sql)),
    };

  const before = await readEntries(sql, window);
  const analysis = await screens.analysis();
  const [tags, entries] = [await readTags(sql), await readEntries(sql, window)];
  const conditions =
    (await onCard()) || conditionsByDay(profile, summariseDays(entries), await readConditions(sql, window));

  // A long analysis leaves time for another tap, or for the diary to be switched out.
  const isOvertaken =
    digestOfOwnDay(period, before) !== digestOfOwnDay(period, entries) || !(await readProfile(sql))?.diaryInBriefs;
  return isOvertaken ? readBriefSources(sql, period, screens) : { ...common, tags, entries, analysis, conditions };
}
