import { eachDay } from "@allergy-diary/domain";
import { seededRandom } from "@allergy-diary/tools/simulation";
import { version1Database } from "@allergy-diary/tools/sqlite";

export const HOME = { latitude: 49.61, longitude: 6.13 };
export const LISBON = { latitude: 38.72, longitude: -9.14 };

const random = seededRandom(7);
const around = (middle, spread) => Math.round(middle + spread * (2 * random() - 1));

/** A made-up early summer at home: grass comes and goes, and on some days there is a cat. */
export const SEASON = new Map(
  eachDay("2026-05-01", "2026-07-10").map((date) => [
    date,
    {
      grass: random() < 0.45 ? around(120, 60) : around(2, 2),
      rest: [around(20, 18), around(22, 5), around(11, 3), around(58, 15), around(40, 20)],
      metCat: random() < 0.35,
    },
  ]),
);

export const STATION_CSV = [
  "date,lat,lon,grass,tree,tempMaxC,tempMinC,humidityPct,aqi",
  ...[...SEASON].map(([date, { grass, rest }]) => [date, HOME.latitude, HOME.longitude, grass, ...rest]),
].join("\n");

/** How someone who reacts to grass and to the cat feels on that day. */
export function severityOn(day) {
  const { grass, metCat } = SEASON.get(day);
  return Math.min(5, (grass > 50 ? 2 : 0) + (metCat ? 2 : 0) + (Number(day.slice(-1)) % 2));
}

/** The file of a diary that version 1 kept on those days: one tap on each, and a note on the first. */
export async function version1Diary(days) {
  const profile = {
    id: "profile",
    sensitivities: ["grass"],
    homeLat: 49.6,
    homeLon: 6.1,
    homeName: "Luxembourg",
    pastHomes: [],
    language: "en",
    briefTime: "07:00",
    notifyBrief: false,
    notifyInsights: false,
    diaryInBriefs: true,
    disclaimerAcceptedAt: `${days[0]}T08:00:00+02:00`,
  };
  const entries = days.map((day) => {
    const at = `${day}T20:00:00.000+02:00`;
    const details = { symptoms: {}, triggerTags: [], medication: false, note: day === days[0] ? "First day" : "" };
    return { id: day, loggedAt: at, severity: severityOn(day), ...details, createdAt: at, updatedAt: at };
  });
  const tags = [{ id: "cat", label: "Cat", isDefault: false, removed: false }];
  const { connection } = await version1Database({ profile: [profile], tags, entries });
  return connection.serialize();
}
