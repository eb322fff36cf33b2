import {
  DEFAULT_TAGS,
  isOneOf,
  type Language,
  SENSITIVITIES,
  type Sensitivity,
  type UnitSystem,
} from "@allergy-diary/domain";
import { parseFactor } from "@allergy-diary/domain/analysis";
import type { Factor, Level } from "@allergy-diary/domain/brief";
import { formatsFor, measuresFor } from "@allergy-diary/locales/formats";
import { phrasesIn } from "@allergy-diary/locales/phrases";

/** One fact as a sentence. */
export interface Statement {
  text: string;
  /** The sentence in parts, where each part pairs its own words: "high for grass", "low for mould". */
  claims?: string[];
  /** A model may leave it out. */
  optional?: boolean;
}

/** The pieces that both kinds of brief are worded with. */
export function wordingIn(language: Language, units: UnitSystem) {
  const say = phrasesIn(language);

  function list(items: string[], conjunction = "and") {
    const [first, last] = [items.slice(0, -1).join(", "), items.at(-1) ?? ""];
    return first ? say(conjunction, { first, last }) : last;
  }

  const allergens = (types: Sensitivity[]) => list(types.map((type) => say(`allergen.${type}`)));

  function daysWith({ kind, name }: Factor) {
    if (kind === "tag")
      return say("days.tag", { tag: isOneOf(DEFAULT_TAGS, name) ? say(`common:defaultTag.${name}`) : name });
    const { family, limit } = parseFactor(name);
    if (!isOneOf(SENSITIVITIES, family)) return say(`days.${name}`);
    return say(limit > 3 ? "days.high" : "days.raised", { allergen: allergens([family]) });
  }

  function levels(key: string, groups: Level[]): Statement[] {
    const parts = groups.map((group) =>
      say("level", { band: say(`band.${group.band}`), allergens: allergens(group.allergens) }),
    );
    const [first, ...others] = parts;
    if (!first) return [];
    return [{ text: say(key, { levels: list(parts, "whereas") }), claims: [say(key, { levels: first }), ...others] }];
  }

  return {
    daysAgo: (offset: number) => new Intl.RelativeTimeFormat(language, { numeric: "auto" }).format(offset, "day"),
    say,
    allergens,
    levels,
    seasons: (types: Sensitivity[]): Statement[] =>
      types.length > 0 ? [{ text: say("pattern.season", { allergens: allergens(types) }), optional: true }] : [],
    measure: measuresFor(language, units).measure,
    tenths: (value: number) => formatsFor(language).number(value, 1),
    daysWith: (factors: Factor[]) => list(factors.map(daysWith)),
    weekdays: (weekdays: number[]) => list(weekdays.map((weekday) => say(`weekday.${weekday}`))),
  };
}

export type Wording = ReturnType<typeof wordingIn>;
