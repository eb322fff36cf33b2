import { dayNumber, eachDay } from "@allergy-diary/domain";
import { databaseOfVersion } from "@allergy-diary/tools/sqlite";

export const TREATED_FROM = "2026-01-12";

/** How someone feels whose season runs from 20 May to 20 July, and whom a treatment helps. */
export function severityOn(day) {
  const inSeason = day.slice(5) >= "05-20" && day.slice(5) <= "07-20";
  const wobble = Number(dayNumber(day) % 5 < 2);
  if (!inSeason) return Number(day.endsWith("-07"));
  return day < TREATED_FROM ? 4 + wobble : 2 + wobble;
}

export const IN_SPREADSHEET = eachDay("2025-03-01", "2025-06-14");
export const IN_VERSION_2 = eachDay("2025-06-15", "2025-08-24");

/** As a spreadsheet saves it: a title, semicolons, and the day first. */
export const SPREADSHEET = [
  "My hay fever;;",
  ";;",
  "Date;Severity;Note",
  ...IN_SPREADSHEET.map((day) => `${day.split("-").reverse().join(".")};${severityOn(day)};`),
].join("\r\n");

export const tookTabletOn = (day) => IN_VERSION_2.includes(day) && severityOn(day) === 5;

/** The file of the diary that version 2 kept, with an antihistamine on the worst days. */
export async function version2Diary() {
  const profile = {
    id: "profile",
    sensitivities: ["grass"],
    homeLat: 49.6,
    homeLon: 6.1,
    homeName: "Luxembourg",
    language: "en",
    notifyBrief: true,
    notifyInsights: true,
    disclaimerAcceptedAt: `${IN_VERSION_2[0]}T08:00:00+02:00`,
  };
  const medicines = [{ id: "m", name: "Cetirizine", kind: "antihistamine", daily: false, removed: false }];
  const entries = IN_VERSION_2.map((day) => {
    const at = `${day}T20:00:00.000+02:00`;
    const taken = tookTabletOn(day) && { medication: true, medicines: ["m"] };
    return { id: day, loggedAt: at, severity: severityOn(day), ...taken, createdAt: at, updatedAt: at };
  });
  const { connection } = await databaseOfVersion(2, { profile: [profile], medicines, entries });
  return connection.serialize();
}
