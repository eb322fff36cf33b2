import { createHash } from "node:crypto";
import { type Field, FIELDS, MEASURED_BIT, WHOLE_DAY_BIT } from "./schema";

/** A field's own value, or one taxon or pollutant of it, such as `tree:betula`. */
export type Part = Field | `${Field}:${string}`;

/** The value with which a file takes back what its station or grid gave before. */
export const WITHDRAWN = -Infinity;

/** A forecast's run, in hours since 1970. */
export interface Run {
  /** The run itself where it is `stated`, and otherwise the file's first time. */
  from: number;
  /** The file's last time. */
  to: number;
  stated: boolean;
}

/** Who gave some values, and when. */
export interface Issue extends Run {
  /** The same for every file of one station; 0 for a grid. */
  station: number;
  /** Seconds since 1970. */
  writtenAt: number;
}

/** One value that a file gave for a cell and day. */
export interface Offer {
  /** From `partCode`. */
  part: number;
  value: number;
  rank: number;
  issue: Issue;
}

const FIELD_CODES = 16;
const AQI = FIELDS.indexOf("aqi");

/** The field's place in `FIELDS`, under a hash of the taxon or pollutant. These codes are stored. */
export function partCode(part: Part) {
  const [field, name] = part.split(":") as [Field, string?];
  const hash = name === undefined ? 0 : createHash("sha1").update(name).digest().readUIntBE(0, 3) + 1;
  return hash * FIELD_CODES + FIELDS.indexOf(field);
}

/** Version 1 kept a field's value and rank, but neither its station nor its parts. */
export const VERSION_1: Issue = { station: -1, writtenAt: 0, from: -(2 ** 30), to: -(2 ** 30), stated: false };

const fieldOf = ({ part }: Offer) => part % FIELD_CODES;
const isTotal = ({ part }: Offer) => part < FIELD_CODES;
const isValue = ({ value }: Offer) => value !== WITHDRAWN;
const isMeasured = ({ rank }: Offer) => (rank >> MEASURED_BIT) & 1;
const isWholeDay = ({ rank }: Offer) => rank >> WHOLE_DAY_BIT;
const isVersion1 = ({ issue }: Offer) => issue.station === VERSION_1.station;

const isSameSource = (a: Offer, b: Offer) =>
  isVersion1(a) || isVersion1(b)
    ? (a.rank ^ b.rank) % 2 ** WHOLE_DAY_BIT === 0
    : a.issue.station === b.issue.station && isMeasured(a) === isMeasured(b);

/** Without stated runs, a file that starts earlier but reaches further is a longer edition, not an older one. */
const isOlderRun = (offer: Offer, { issue }: Offer) =>
  !isMeasured(offer) &&
  offer.issue.from < issue.from &&
  (offer.issue.to <= issue.to || (offer.issue.stated && issue.stated));

const isOlder = (offer: Offer, other: Offer) =>
  isOlderRun(offer, other) || (!isOlderRun(other, offer) && offer.issue.writtenAt < other.issue.writtenAt);

/** Of two offers from one source, whether the one that is held stays in place of the one that comes. */
function prevails(held: Offer, offer: Offer) {
  const comparable = isValue(held) && isValue(offer) && isWholeDay(held) !== isWholeDay(offer);
  return comparable ? isWholeDay(held) === 1 : isOlder(offer, held);
}

const isSamePart = (held: Offer, offer: Offer) => held.part === offer.part || isVersion1(held);

function replaces(offer: Offer, held: Offer) {
  if (isSamePart(held, offer)) return true;
  if (!isValue(offer)) return false;
  // A total stands for all of its parts. Parts may be a few of many, so they replace only an older run's total.
  return isTotal(offer) ? !prevails(held, offer) : isTotal(held) && isOlderRun(held, offer) && !prevails(held, offer);
}

/** Adds an offer to a cell-day's, in place of what its source gave before. Gives the held one that stays, if any. */
export function addOffer(offers: Offer[], offer: Offer): Offer | undefined {
  const isRival = (held: Offer) => fieldOf(held) === fieldOf(offer) && isSameSource(held, offer);
  const covers = (held: Offer) =>
    isSamePart(held, offer) || (isValue(held) && (isTotal(held) || (isTotal(offer) && isOlderRun(offer, held))));
  const stays = offers.find((held) => isRival(held) && covers(held) && prevails(held, offer));
  if (stays) return stays;
  let kept = 0;
  for (const held of offers) if (!isRival(held) || !replaces(offer, held)) offers[kept++] = held;
  offers.length = kept;
  offers.push(offer);
}

export const isOutdatedBy = (offer: Offer, held: Offer) => isOlder(offer, held) && offer.value !== held.value;

/** Of equals, the one that was added last. */
const better = (best: Offer, offer: Offer) =>
  offer.rank > best.rank || (offer.rank === best.rank && !isOlder(offer, best)) ? offer : best;

/** Each taxon or pollutant from its best source. */
function bestParts(offers: Offer[], best: Offer) {
  const usable = offers.filter((offer) => !isTotal(offer) && (isWholeDay(offer) || isSameSource(offer, best)));
  return usable.filter((offer) => offer === usable.filter(({ part }) => part === offer.part).reduce(better));
}

/** Stations name and group taxa differently, so that a station's sum takes in no other source's. */
function offersUsed(offers: Offer[], best: Offer) {
  const own = offers.filter((offer) => isSameSource(offer, best));
  const standsAlone = own.some(isTotal) || (fieldOf(best) !== AQI && isMeasured(best));
  return standsAlone || own.length === offers.length ? own : bestParts(offers, best);
}

/** A field's value and rank, the offers that it rests on, and whether its sum lacks a taxon that another source has. */
export function settle(all: Offer[], field: number) {
  const offers = all.filter((offer) => fieldOf(offer) === field && isValue(offer));
  if (offers.length === 0) return undefined;
  const best = offers.reduce(better);
  const used = offersUsed(offers, best);
  if (field === AQI) {
    const { value, rank } = used.reduce((highest, offer) => (offer.value > highest.value ? offer : highest));
    return { value, rank, used, partial: false };
  }
  // No total is less than its parts.
  let [total, sum] = [-Infinity, -Infinity];
  for (const offer of used) {
    if (isTotal(offer)) total = offer.value;
    else sum = Math.max(sum, 0) + offer.value;
  }
  const isLacking = (offer: Offer) =>
    !isTotal(offer) && offer.value > 0 && !used.some(({ part }) => part === offer.part);
  const partial = total === -Infinity && used.length < offers.length && offers.some(isLacking);
  return { value: Math.max(total, sum), rank: best.rank, used, partial };
}
