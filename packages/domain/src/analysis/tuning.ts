// Every constant that was chosen by simulation. After changing one, run `npm run -s accuracy`.

/**
 * The points that a medicine is assumed to take off a day. A diary cannot show this, since medicine is taken on bad
 * days: as a factor it would seem to cause them.
 */
export const MEDICINE_RELIEF = 0.7;

export const SEASON = {
  /** Each day is averaged with those up to this far away, the nearer ones counting for more. */
  reach: 10,
  /** The search for the person's quiet level starts at the level that this share of their time lies below. */
  quietShare: 0.15,
  /** Points above the quiet level at which a season starts and ends. */
  edge: 0.8,
  /** A season goes on through a lull, or a gap in the diary, of up to this many days. */
  lull: 14,
  gap: 28,
  shortest: 21,
  longest: 240,
  fewestDays: 10,
  /** Points above the quiet level that it must average without its worst days, which could be an unmarked cold. */
  height: { alone: 1.15, withPollen: 0.6 },
  worstDays: 9,
  /** A pollen is in season when its index is this much above that of the person's quiet days. */
  pollenRise: 1.5,
  /** An edge was seen when a quiet day was logged within this many days of it. */
  seenWithin: 10,
};

export const NOTICE = {
  daysAhead: 21,
  /** Only the seasons of these last years say when the next is due. */
  years: 4,
  /** A season that has not begun this many days after it was due is waited for no longer. */
  overdue: 21,
};

export const VERDICT = {
  /** How many times better the diary must fit if the treatment works than if it does nothing, and the reverse. */
  helped: 6,
  noSign: 1 / 6,
  /** Where the plain means fell by this much, the verdict is never "no sign". */
  clearFall: 0.5,
  /** Something else is named when it accounts for this much of a fall. */
  otherFall: 0.15,
  /** After this many days, a treatment with few logged days is no longer "too early". */
  newForDays: 60,
};
