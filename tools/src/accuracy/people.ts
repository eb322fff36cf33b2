import { addDays, type Day, type Diary, eachDay, type Entry, NO_DETAILS, type Severity } from "@allergy-diary/domain";
import { readerOf } from "@allergy-diary/domain/analysis";
import { sampleProfile } from "../simulation";
import { average, type Chance, limited } from "./chance";
import { POLLENS, simulateClimate, type SimulatedDay } from "./climate";

const ALLERGENS = [...POLLENS, "dustMite"] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** The tag that is tested, and one that is ticked only on bad days and does nothing. */
export const TAGS = { tested: "Cat", blamed: "Wine" };
const TEST_DAYS = 40;

export interface Life {
  from: Day;
  days: number;
  allergens: readonly Allergen[];
  /** The phone knows only the typical season. */
  bare?: boolean;
  /** Takes away `relief` of all symptoms; 0 for one that does nothing. */
  treatment?: { kind: "remedy" | "medicine"; from: Day; relief: number };
}

export interface Person {
  life: Life;
  diary: Diary;
  today: Day;
  /** What today turned out to be, which the diary does not hold. */
  severityToday: number;
  reactsToTag: boolean;
  /** The days, up to a year past today, on which their pollens cost them a point over the fortnight around. */
  seasonDays: Day[];
}

/** The points that an allergen adds to each day: most at once, and the rest fading over the next days. */
function reactionTo(allergen: Allergen, climate: readonly SimulatedDay[], chance: Chance) {
  const [onset, full, lingering] = [chance.within(1.5, 4), chance.within(1.5, 3), chance.within(0.15, 0.45)];
  const [read, span] = [readerOf(allergen), allergen === "dustMite" ? 6 : 3];
  let felt = 0;
  return climate.map(({ real }) => {
    felt = lingering * felt + (1 - lingering) * limited(((read(real) ?? 0) - onset) / span, 1);
    return full * felt;
  });
}

function keepDiary(dates: Day[], allergy: number[], { allergens, treatment }: Life, tagEffect: number, chance: Chance) {
  const own = allergens.length > 0 ? chance.within(0.2, 1.2) : chance.within(1, 2.6);
  const [spell, drift] = [chance.wander(0.5, chance.within(0.45, 0.8)), chance.wander(0.97, chance.within(0.05, 0.25))];
  const [keenness, keennessWhenWell] = [chance.within(0.65, 0.95), chance.within(0.1, 0.6)];
  const [meetsTag, marksColds, takesFrom] = [chance.within(0.15, 0.8), chance.happens(0.7), chance.within(2, 5)];
  let [coldLeft, wellFor] = [0, 0];
  return dates.map((date, at) => {
    coldLeft = chance.happens(2.5 / 365) ? Math.round(chance.within(4, 10)) : Math.max(0, coldLeft - 1);
    const met = chance.happens(meetsTag);
    const left = treatment && date >= treatment.from ? 1 - treatment.relief : 1;
    const felt = left * (own + (allergy[at] ?? 0) + (met ? tagEffect : 0)) + spell() + drift() + (coldLeft ? 1.8 : 0);
    const medication = (felt >= takesFrom && chance.happens(0.8)) || null;
    const severity = Math.round(limited(felt - (medication ? 0.7 : 0), 5)) as Severity;
    wellFor = felt < 2 ? wellFor + 1 : 0;
    const isAsked = at < TEST_DAYS && chance.happens(0.85);
    const loggedAt = `${date}T20:00:00Z`;
    const entry: Entry = {
      ...NO_DETAILS,
      ...{ id: date, loggedAt, createdAt: loggedAt, updatedAt: loggedAt, severity, medication },
      medicines: medication ? ["tablet"] : [],
      triggerTags: [isAsked && met && TAGS.tested, severity >= 3 && chance.happens(0.5) && TAGS.blamed].filter(
        (id) => id !== false,
      ),
      tagAnswers: isAsked ? { [TAGS.tested]: met } : {},
      ill: (coldLeft > 0 && marksColds) || null,
    };
    return { entry, isLogged: at === 0 || chance.happens(wellFor > 21 ? keennessWhenWell : keenness) };
  });
}

/** Someone who skips days, lapses when well, catches colds, treats bad days, and states some allergies wrongly. */
export function simulatePerson(life: Life, chance: Chance): Person {
  const { from, days, allergens, bare, treatment } = life;
  const dates = eachDay(from, addDays(from, days + (days > 300 ? 365 : 0)));
  const climate = simulateClimate(dates, chance);
  const reactions = allergens.map((allergen) => reactionTo(allergen, climate, chance));
  const allergy = dates.map((_, at) => reactions.reduce((sum, points) => sum + (points[at] ?? 0), 0));
  const reactsToTag = days <= 300 && chance.happens(0.3);
  const lived = keepDiary(dates.slice(0, days + 1), allergy, life, reactsToTag ? chance.within(1, 2.2) : 0, chance);
  const course = treatment && { from: treatment.from, until: null };
  const diary: Diary = {
    profile: sampleProfile({
      sensitivities: ALLERGENS.filter((allergen) => chance.happens(allergens.includes(allergen) ? 0.85 : 0.25)),
    }),
    tags: Object.values(TAGS).map((label) => ({ id: label, label, isDefault: false, removed: false })),
    medicines: [{ id: "tablet", name: "Tablet", kind: "antihistamine", courses: [], removed: false }],
    remedies: course && treatment.kind === "remedy" ? [{ id: "covers", label: "Covers", ...course }] : [],
    entries: lived.slice(0, days).flatMap(({ entry, isLogged }) => (isLogged ? entry : [])),
    conditions: climate.slice(0, days + 1).map((day) => (bare ? day.typical : day.real)),
  };
  if (course && treatment.kind === "medicine")
    diary.medicines.push({ id: "drops", name: "Drops", kind: "immunotherapy", courses: [course], removed: false });
  return {
    life,
    diary,
    today: addDays(from, days),
    severityToday: lived.at(-1)?.entry.severity ?? 0,
    reactsToTag,
    seasonDays: dates.filter((_, at) => average(allergy.slice(Math.max(0, at - 7), at + 8)) >= 1),
  };
}
