import { addDays, type Day } from "../calendar";
import type { Profile, Tag } from "../records";
import { defaultCodeOf } from "../tags";
import type { DefaultTag, Sensitivity } from "../vocabulary";

type Tests = Pick<Profile, "tagTest" | "pastTagTests">;

/** Starts a tag's test, or none for null. The one that was running is kept, so that its past days can still be answered. */
export function switchTest({ tagTest, pastTagTests }: Tests, tagId: string | null, today: Day): Tests {
  if (tagTest?.tagId === tagId) return { tagTest, pastTagTests };
  const ended = tagTest && tagTest.since < today ? [{ ...tagTest, until: addDays(today, -1) }] : [];
  return { tagTest: tagId === null ? null : { tagId, since: today }, pastTagTests: [...pastTagTests, ...ended] };
}

/** What brings a person close to each allergen on some days and not on others. */
const QUESTIONS: Record<Sensitivity, DefaultTag[]> = {
  tree: ["outdoors", "openWindow"],
  grass: ["outdoors", "openWindow"],
  weed: ["outdoors", "openWindow"],
  mould: ["dampRoom"],
  dustMite: ["cleaning", "dust"],
};

/** A tag that suits the profile and was never asked about. */
export function suggestedTag<Known extends Tag>(profile: Profile, tags: readonly Known[]) {
  const asked = [profile.tagTest, ...profile.pastTagTests].map((test) => test?.tagId);
  const open = tags.filter(({ id, removed }) => !removed && !asked.includes(id));
  return [...profile.sensitivities.flatMap((sensitivity) => QUESTIONS[sensitivity]), "pets"]
    .map((code) => open.find((tag) => defaultCodeOf(tag) === code))
    .find(Boolean);
}
