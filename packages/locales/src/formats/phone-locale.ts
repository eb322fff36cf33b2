/** How a phone is set to write things, whatever language the app is in. */
export interface PhoneHabits {
  language: string | null;
  region: string | null;
  dayFirst: boolean;
  uses24hourClock: boolean;
}

/** Reads the date order, and the clock where the phone does not state it, from how its own locale writes a moment. */
export function habitsOf(language: string | null, region: string | null, uses24hourClock: boolean | null): PhoneHabits {
  const write = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat([language ?? "en", region, "u-nu-latn"].filter(Boolean).join("-"), {
      ...options,
      timeZone: "UTC",
    }).format(new Date("2000-11-22T20:00Z"));
  const date = write({ day: "numeric", month: "numeric" });
  return {
    language,
    region,
    dayFirst: date.indexOf("22") < date.indexOf("11"),
    uses24hourClock: uses24hourClock ?? write({ hour: "numeric" }).includes("20"),
  };
}

/** The locale that writes `language` with the phone's date order and clock: English on a Polish phone gives 20:00 and 3 Jan. */
export function localeFor(language: string, phone: PhoneHabits) {
  // English is the one of the six with two date orders, and falls back to the American in regions that it doesn't know.
  const borrowsRegion = language === "en" && phone.language !== "en";
  const region = borrowsRegion ? (phone.dayFirst ? "GB" : "US") : phone.region;
  return [language, region, "u-hc", phone.uses24hourClock ? "h23" : "h12"].filter(Boolean).join("-");
}
