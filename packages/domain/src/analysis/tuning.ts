// Every constant that was chosen by simulation. After changing one, run `npm run -s accuracy`.
import type { Family } from "./factors";

// Grades

/** The probabilities below which there is no sign of a link, and from which it is likely and strong. */
export const SUPPORT = { none: 0.1, likely: 0.7, strong: 0.97 };

export const GRADE = {
  /** A smaller effect at full exposure does not back a finding, however sure a long diary makes it. */
  smallestEffect: 0.6,
  /** A run of up to this many days could be a cold. */
  coldDays: 7,
  /** With readings on this many logged days, or on half of them, a finding does without the typical season. */
  realDays: 30,
  /** It takes this many days with an allergen, and as many without, to say that there is no sign of it. */
  daysForNoSign: 7,
};

export const MASK = {
  /** A smaller difference is no figure that a person could check a finding by. */
  visible: 0.2,
  /** Leaving days out has to add this much to the difference. */
  clearer: 0.3,
  /** The probability that it takes where no choice of days shows a full point of difference. */
  support: 0.81,
};

export const TAG_TEST = {
  /** The probability that backs a tag. */
  support: 0.75,
  /** It takes this many days with each answer to say that there is no sign. */
  daysForNoSign: 5,
  /** A test tends to be clear once it has as much to go on as 10 days with and 10 without. */
  clearAt: 5,
  oneSidedFrom: 14,
};

// What is expected of a person before their diary is read

/** The odds that a subject matters to a person. Low odds are what allows for the number of factors tried. */
export const ODDS = {
  stated: 0.75,
  unstated: 0.07,
  statedSeason: 1.1,
  unstatedSeason: 0.08,
  weather: 0.1,
  rain: 0.025,
  summer: 0.15,
  tested: 0.7,
  treatment: 2,
  relief: 0.02,
  /** With more tests or treatments than this, each is less likely to matter. */
  fullUpTo: 3,
};

/** The change in severity at full exposure: a mean and a standard deviation. */
export const EFFECTS = {
  condition: { mean: 1.9, spread: 0.55 },
  season: { mean: 2.1, spread: 0.55 },
  treatment: { mean: -1.1, spread: 0.6 },
  tag: { mean: 1.5, spread: 0.55 },
  relief: { mean: -1.4, spread: 0.55 },
};

/** The severity of a day with no trigger: slight for most, but high for some, above all among those who seek treatment. */
export const BASELINES = [
  { effect: { mean: 1, spread: 0.5 }, chance: 0.9, ifTreated: 0.7 },
  { effect: { mean: 2.6, spread: 0.9 }, chance: 0.1, ifTreated: 0.3 },
];

/** The points that a medicine takes off a day. A diary cannot show this: as a factor it would seem to cause bad days. */
export const MEDICINE_RELIEF = 0.7;

// How exposure is felt

/** The readings at which a reaction starts and at which it is full. */
export type Ramp = readonly [start: number, full: number];

// prettier-ignore
const POLLEN_RAMPS: Ramp[] = [[1, 4], [2.5, 5.5], [4, 7], [5.5, 9]];

// prettier-ignore
export const RAMPS: Record<Family | "season" | "summer", Ramp[]> = {
  tree: POLLEN_RAMPS,
  grass: POLLEN_RAMPS,
  weed: POLLEN_RAMPS,
  mould: POLLEN_RAMPS,
  dustMite: [[1, 7], [3, 10]],
  aqi: [[30, 75], [60, 130]],
  humidity: [[55, 85], [60, 30]],
  temp: [[20, 31], [14, 0]],
  wind: [[10, 26]],
  rain: [[0, 4]],
  // The typical season is smooth, so it peaks lower than readings do.
  season: [[0, 5], [0, 7], [1.5, 8]],
  summer: [[0.4, 1.1], [-0.1, 1], [-0.6, 0.5]],
};

/** How a day's exposure is shared between that day, the next and the one after. */
export type Lag = readonly [number, number, number];

export const LAGS: { lag: Lag; chance: number }[] = [
  { lag: [0.75, 0.19, 0.06], chance: 0.75 },
  { lag: [0.35, 0.42, 0.23], chance: 0.25 },
];

export const READINGS = {
  /** A reading stands in for this many days without one, as over a long weekend. */
  heldDays: 3,
  /** With fewer real readings than this, a pollen is judged as a season. */
  fewest: 6,
  /** In any one year, a season may come this many days early or late. */
  seasonShifts: [-18, -9, 9, 18],
};

// What the factors leave unexplained

/** Its variance, held as firmly as if this many days had shown it, and how much of a drift is left the next day. */
export const NOISE = { variance: 0.65, days: 12, driftFade: 0.97 };

/**
 * It has three parts: a spell that fades within days (a cold, a bad week), a drift that lasts for weeks, and the day's
 * own chance. `spell` and `drift` are shares of the whole variance, and `fade` is what is left of a spell the next day.
 */
export interface CarryOver {
  spell: number;
  fade: number;
  drift: number;
  chance: number;
}

/** People differ, so each of a list is tried and weighed by how well it fits the diary. */
export const CARRY_OVERS: Record<"measured" | "unmeasured" | "treatment", CarryOver[]> = {
  measured: [
    { spell: 0.45, fade: 0.45, drift: 0.02, chance: 0.35 },
    { spell: 0.8, fade: 0.55, drift: 0.02, chance: 0.56 },
    { spell: 0.5, fade: 0.6, drift: 0.35, chance: 0.09 },
  ],
  // Without readings, the real pollen and weather are among what is unexplained, and they drift.
  unmeasured: [
    { spell: 0.75, fade: 0.55, drift: 0.03, chance: 0.45 },
    { spell: 0.4, fade: 0.55, drift: 0.03, chance: 0.3 },
    { spell: 0.5, fade: 0.6, drift: 0.3, chance: 0.25 },
  ],
  // A change that lasts for weeks is what a treatment looks like, so it is given more room.
  treatment: [
    { spell: 0.7, fade: 0.5, drift: 0.03, chance: 0.6 },
    { spell: 0.55, fade: 0.6, drift: 0.3, chance: 0.4 },
  ],
};

export const SEARCH = {
  /** Explanations whose score is this far below the best, some 3,000 times less probable, are dropped. */
  negligible: 8,
  /** The search ends after visiting this many explanations without finding a better one. */
  idleVisits: 6,
};

// Treatments

export const TREATMENT = {
  /** People start things at their worst, and would have got better anyway. These days before the start are left out. */
  worstDays: 7,
  /** The days before its start and after its end that are compared, and the most from its start on. */
  window: { around: 365, longest: 3 * 365 },
  /** How many of the model's terms are allowed for. */
  shortlist: 10,
  /** The probability from which the person is taken to have reactions that a treatment could ease. */
  reacts: 0.3,
  /** The shares that one which works might take off the reactions, and off the person's level without them. */
  reliefs: [
    { reactions: 0.35, baseline: 0.35 },
    { reactions: 0.6, baseline: 0.6 },
    { reactions: 0.45, baseline: 0 },
  ],
};

export const VERDICT = {
  /** How many times better the diary must fit if the treatment works than if it does nothing, and the reverse. */
  helped: 6,
  noSign: 1 / 6,
  /** Where the plain means fell by this much, the verdict is never "no sign". */
  clearFall: 0.5,
  /** Without readings, a season this much milder over this many like days helped, whatever the odds. */
  plainly: { days: 21, points: 1.5, share: 0.4 },
  /** Something else is named when it accounts for this much of a fall. */
  otherFall: 0.15,
  /** Two treatments whose first and last logged days lie this close cannot be told apart. */
  twinDays: 7,
  /** After this many days, a treatment with few logged days is no longer "too early". */
  newForDays: 60,
};

// Seasons

export const SEASON = {
  /** Each day is averaged with those up to this far away, the nearer ones counting for more. */
  reach: 10,
  /** The search for the person's quiet level starts at the level that this share of their time lies below. */
  quietShare: 0.15,
  /** Points above the quiet level at which a season starts and ends. */
  edge: 0.65,
  /** A season goes on through a lull, or a gap in the diary, of up to this many days. */
  lull: 14,
  gap: 28,
  /** A shorter run of bad days is no part of a season, unless it lies within one. */
  shortestRun: 5,
  shortest: 21,
  longest: 240,
  fewestDays: 10,
  /** Points above the quiet level that it must average without its worst days, which could be an unmarked cold. */
  height: { alone: 1.15, withPollen: 0.6 },
  worstDays: 9,
  /** Without a pollen behind it, this share of its days must be above the edge, which two colds in a row are not. */
  steady: 0.7,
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
  /** A diary that opens in a season is taken to have missed this many of its days. */
  missedAtFirst: 21,
  /** A pollen has come up when it averages this index. That is looked for these many days around a season's start. */
  pollenRise: { index: 3.5, before: 35, after: 45 },
};
