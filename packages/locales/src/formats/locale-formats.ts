import { rounded } from "./rounded";

const DAY_STYLES = {
  short: { day: "numeric", month: "short" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  withWeekday: { weekday: "short", day: "numeric", month: "short" },
  full: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  long: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  month: { month: "long" },
  monthShort: { month: "short" },
  monthYear: { month: "short", year: "numeric" },
  year: { year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

// Geist has no narrow no-break space, which French numbers and English times use.
const widenSpaces = (text: string) => text.replaceAll("\u202f", "\u00a0");

/** Building an Intl formatter takes milliseconds on a phone, so each is built once, when first needed. */
function builtOnce<Key, Value>(build: (key: Key) => Value) {
  const built = new Map<Key, Value>();
  return (key: Key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

/** A locale can end in `-u-hc-h12` or `-u-hc-h23`, to name a clock other than its own. */
function timeOptions(locale: string): Intl.DateTimeFormatOptions {
  if (locale.endsWith("-hc-h12")) return { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
  if (locale.endsWith("-hc-h23")) return { hour: "2-digit", minute: "2-digit", hourCycle: "h23" };
  return { timeStyle: "short" };
}

/** Numbers, calendar days and clock times as a locale writes them. Days and times are shown as given, in no zone. */
export const formatsFor = builtOnce((locale: string) => {
  const numbers = builtOnce(
    (digits: number) => new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const dates = builtOnce((style: DayStyle | "time") => {
    const options = style === "time" ? timeOptions(locale) : DAY_STYLES[style];
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  });
  const day = (date: string, style: DayStyle = "medium") => widenSpaces(dates(style).format(new Date(date)));
  return {
    number: (value: number, digits = 0) => widenSpaces(numbers(digits).format(rounded(value, digits))),
    day,
    /** "2 Jun – 1 Jul 2026". */
    span: ({ from, to }: { from: string; to: string }) =>
      from === to ? day(to) : `${day(from, from.slice(0, 4) === to.slice(0, 4) ? "short" : "medium")} – ${day(to)}`,
    time: (clockTime: string) => widenSpaces(dates("time").format(new Date(`2000-01-01T${clockTime}Z`))),
  };
});

export type Formats = ReturnType<typeof formatsFor>;
