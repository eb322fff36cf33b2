import { addDays, type Day, dayOf, daysBetween } from "../calendar";
import { roundCoordinate, roundPoint } from "../coordinates";
import type { Profile } from "../records";
import { homeOf, homeOn, homeSince } from "../whereabouts";
import { isSame, union } from "./changes";
import { begunAt, isSameProfile } from "./kinship";
import { type IdMap, translate } from "./merge-named";

/** Settings that have been in use for longer are the person's own choice, and not a new phone's first answers. */
const NEW_PHONE_DAYS = 30;

export const firstDayOf = ({ disclaimerAcceptedAt }: Profile) => dayOf(disclaimerAcceptedAt);

const roundOrNull = (degrees: number | null) => (degrees === null ? null : roundCoordinate(degrees));

/** With its tags' ids as they are here, and its places rounded. */
export function adoptProfile(profile: Profile, tagIds: IdMap): Profile {
  const retag = <Test extends { tagId: string }>(test: Test) =>
    translate([test.tagId], tagIds).map((tagId) => ({ ...test, tagId }));
  return {
    ...profile,
    homeLat: roundOrNull(profile.homeLat),
    homeLon: roundOrNull(profile.homeLon),
    pastHomes: profile.pastHomes.map((home) => ({ ...home, ...roundPoint(home) })),
    tagTest: (profile.tagTest && retag(profile.tagTest)[0]) ?? null,
    pastTagTests: profile.pastTagTests.flatMap(retag),
    leftOutTags: translate(profile.leftOutTags, tagIds),
  };
}

/** What the person keeps to themselves stays so, whichever side says it. */
export const discretionOf = (here: Profile, file: Profile) => ({
  leftOutTags: union(here.leftOutTags, file.leftOutTags),
  diaryInBriefs: here.diaryInBriefs && file.diaryInBriefs,
});

/** Whether the file's diary came first, and this phone goes on with it. */
export const continuesFile = (here: Profile, file: Profile, hasEntries: boolean) =>
  !isSameProfile(here, file) && (!hasEntries || begunAt(here) > begunAt(file));

const homesOf = ({ homeLat, homeLon, homeName, pastHomes }: Profile) => ({ homeLat, homeLon, homeName, pastHomes });

function hasMovedSince(here: Profile, file: Profile, today: Day) {
  const { length } = here.pastHomes;
  const isLonger = file.pastHomes.length > length && isSame(file.pastHomes.slice(0, length), here.pastHomes);
  return isLonger && (homeSince(file) ?? today) <= today;
}

/** The file's homes for the days before this phone's first. */
function withEarlierHomes(here: Profile, file: Profile): Profile["pastHomes"] {
  const until = firstDayOf(here);
  const last = homeOn(file, addDays(until, -1));
  if (!last) return here.pastHomes;
  const earlier = file.pastHomes.filter((home) => home.until < until);
  return [...earlier, { ...roundPoint(last), until }, ...here.pastHomes.filter((home) => home.until > until)];
}

/** Every stretch in which either side asked about a tag. One that was running in the file ends with the file. */
function pastTests(running: Profile["tagTest"], here: Profile, file: Profile, madeOn: Day) {
  const keyOf = ({ tagId, since }: { tagId: string; since: Day }) => `${since} ${tagId}`;
  const ended = file.tagTest && !isSame(file.tagTest, running) ? [{ ...file.tagTest, until: madeOn }] : [];
  const tests = new Map(here.pastTagTests.map((test) => [keyOf(test), test]));
  for (const test of [...file.pastTagTests, ...ended])
    if (!tests.has(keyOf(test)) && test.since <= test.until) tests.set(keyOf(test), test);
  const all = [...tests.values()];
  return all.length > here.pastTagTests.length ? all.sort((a, b) => a.since.localeCompare(b.since)) : here.pastTagTests;
}

interface ProfileMerging {
  hasEntries: boolean;
  today: Day;
  madeOn: Day;
}

function settingsOf(here: Profile, file: Profile, { hasEntries, today }: ProfileMerging): Profile {
  if (!continuesFile(here, file, hasEntries)) {
    const takesHome = isSameProfile(here, file) && (!homeOf(here) || hasMovedSince(here, file, today));
    return takesHome ? { ...here, ...homesOf(file) } : here;
  }
  if (!hasEntries || daysBetween(firstDayOf(here), today) <= NEW_PHONE_DAYS) {
    const { diaryInBriefs } = discretionOf(here, file);
    return { ...file, ...(!homeOf(file) && homesOf(here)), diaryInBriefs, tagTest: here.tagTest ?? file.tagTest };
  }
  const homes = homeOf(here) ? { pastHomes: withEarlierHomes(here, file) } : homesOf(file);
  return { ...here, ...homes, id: file.id, disclaimerAcceptedAt: file.disclaimerAcceptedAt };
}

/** A new phone takes the file's settings, and any other keeps its own. What they say of the past is put together. */
export function mergeProfile(here: Profile, file: Profile, merging: ProfileMerging): Profile {
  const profile = settingsOf(here, file, merging);
  const madeOn = merging.madeOn < merging.today ? merging.madeOn : merging.today;
  return {
    ...profile,
    pastTagTests: pastTests(profile.tagTest, here, file, madeOn),
    leftOutTags: discretionOf(here, file).leftOutTags,
  };
}
