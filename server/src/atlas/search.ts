import type { Api } from "@allergy-diary/contract";
import { type Language, LANGUAGES } from "@allergy-diary/domain";
import type { Database } from "better-sqlite3";
import { keyOf, wordsOf } from "./name-key";

export interface Town {
  id: number;
  name: string;
  /** Its other names, between commas. */
  spellings: string;
  regionCode: string;
  region: string | null;
  countryCode: string;
  lat: number;
  lon: number;
}

type Match = Town & { score: number };

const RESULTS = 10;
/** In powers of ten of population, like the weights in the index. */
const BONUS = { wholeName: 2, wholeArea: 1.5, startOfArea: 0.5 };
const LONGEST_AREA_IN_WORDS = 6;
const COUNTRY_ALIASES: Record<string, string> = { US: "usa america", GB: "uk great britain", AE: "uae", NL: "holland" };

const countryNames = new Map(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: "region" })]),
);
const countryName = (code: string, language: Language) => countryNames.get(language)?.of(code) ?? code;

/** The words that may follow a town's name: its region and country, by name, code or initials. */
function areaWords({ region, regionCode, countryCode }: Town) {
  const regionWords = wordsOf(region ?? "");
  const initials = regionWords.length > 1 ? regionWords.map((word) => word[0]).join("") : "";
  const names = LANGUAGES.map((language) => countryName(countryCode, language));
  const others = wordsOf([countryCode, regionCode, initials, COUNTRY_ALIASES[countryCode], ...names].join(" "));
  // Most region codes are numbers that only GeoNames uses.
  return [...regionWords, ...others].filter((word) => !/^\d+$/.test(word));
}

function areaBonus(town: Town, typed: string[]) {
  const known = areaWords(town);
  if (typed.every((word) => known.includes(word))) return BONUS.wholeArea;
  return typed.every((word) => known.some((other) => other.startsWith(word))) ? BONUS.startOfArea : null;
}

/**
 * The town's name in another language, if that is what was typed. GeoNames does not say which language a spelling is
 * in, and lists each without its accents too, so a plain spelling counts only when it has no accented twin.
 */
function typedName(town: Town, query: string) {
  const typed = query.split(",")[0]?.trim().toLowerCase() ?? "";
  const key = keyOf(wordsOf(typed));
  if (keyOf(wordsOf(town.name)).includes(key)) return undefined;
  const alike = town.spellings.split(",").filter((spelling) => keyOf(wordsOf(spelling)) === key);
  if (alike.length > 1 && /^\p{ASCII}*$/u.test(typed)) return undefined;
  return alike.find((spelling) => spelling.toLowerCase() === typed);
}

export function prepareSearch(db: Database) {
  const starting = db.prepare<{ key: string }, Match>(`
    select towns.*, score from (
      select town, weight + (key = :key) * ${BONUS.wholeName} as score from names
      where key >= :key and key < :key || char(1114111) order by score desc limit 200
    ) join towns on id = town`);
  const named = db.prepare<[string], Match>(
    "select towns.*, weight as score from names join towns on id = town where key = ?",
  );

  /** Reads the words as the start of a name, and as a name followed by its region or country. */
  function matchesOf(words: string[]) {
    const matches = starting.all({ key: keyOf(words) });
    for (let split = Math.max(1, words.length - LONGEST_AREA_IN_WORDS); split < words.length; split++) {
      for (const match of named.all(keyOf(words.slice(0, split)))) {
        const bonus = areaBonus(match, words.slice(split));
        if (bonus !== null) matches.push({ ...match, score: match.score + bonus });
      }
    }
    return matches.sort((a, b) => b.score - a.score);
  }

  return (query: string, language: Language): Api["Place"][] => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const towns = new Map(matchesOf(words).map((town) => [town.id, town]));
    return [...towns.values()].slice(0, RESULTS).map((town, rank) => ({
      providerId: String(town.id),
      name: (rank === 0 && language !== "en" && typedName(town, query)) || town.name,
      region: town.region,
      country: countryName(town.countryCode, language),
      lat: town.lat,
      lon: town.lon,
    }));
  };
}
