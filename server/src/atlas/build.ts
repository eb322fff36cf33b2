import Database from "better-sqlite3";
import { deflateSync } from "node:zlib";
import { buildTerrain } from "./build-terrain";
import { type City, readCities } from "./geonames";
import { keyOf, wordsOf } from "./name-key";

/** Historical, abandoned and destroyed places. */
const GONE = new Set(["PPLH", "PPLQ", "PPLW"]);

// A name's weight is in powers of ten of population, so a penalty of 1 ranks it with a town a tenth the size.
const PENALTY = { otherName: 0.9, laterWords: 2.2, airportCode: 2.5, district: 0.5 };
const CAPITAL_BONUS = 0.3;

const SCHEMA = `
  create table towns (id integer primary key, name, spellings, regionCode, region, countryCode, lat, lon);
  create table names (key text, town integer, weight real, primary key (key, town)) without rowid;
  create temp table unsorted (key, town, weight);
  create table terrain (bytes blob);`;

/** Each key that finds the city, with its weight. */
function keysOf(city: City) {
  const standing = city.kind === "PPLC" ? CAPITAL_BONUS : city.kind === "PPLX" ? -PENALTY.district : 0;
  const size = Math.log10(city.population + 500) + standing;
  const keys = new Map<string, number>();
  const add = (words: string[], penalty: number) => {
    // Spelt out as well, for someone who has typed only "saint" so far.
    for (const key of [keyOf(words), words.join(" ")])
      if (key) keys.set(key, Math.max(keys.get(key) ?? -Infinity, size - penalty));
  };
  const words = wordsOf(city.name);
  add(words, 0);
  for (let from = 1; from < words.length; from++) add(words.slice(from), PENALTY.laterWords);
  for (const name of city.otherNames) {
    add(wordsOf(name), /^[A-Z]{3}$/.test(name) ? PENALTY.airportCode : PENALTY.otherName);
  }
  return keys;
}

/** Writes the world's towns (GeoNames) and its terrain (Natural Earth's coasts) into a new SQLite file. */
export function buildAtlas(file: string) {
  const db = new Database(file);
  db.pragma("journal_mode = off");
  db.exec(SCHEMA);
  const addTown = db.prepare("insert into towns values (?, ?, ?, ?, ?, ?, ?, ?)");
  const addName = db.prepare("insert into unsorted values (?, ?, ?)");
  const sites: { lat: number; lon: number; elevation: number; population: number }[] = [];

  db.transaction(() => {
    for (const city of readCities()) {
      const { id, name, lat, lon, population, elevation } = city;
      sites.push({ lat, lon, population, elevation });
      if (GONE.has(city.kind)) continue;
      const spellings = city.otherNames.filter((other) => /^\p{Lu}\P{Lu}/u.test(other) && other !== name);
      addTown.run(id, name, spellings.join(), city.regionCode, city.region, city.countryCode, lat, lon);
      for (const [key, weight] of keysOf(city)) addName.run(key, id, weight);
    }
    db.exec("insert into names select * from unsorted order by key, town");
    sites.sort((a, b) => b.population - a.population);
    db.prepare("insert into terrain values (?)").run(deflateSync(buildTerrain(sites)));
  })();
  db.close();
}
