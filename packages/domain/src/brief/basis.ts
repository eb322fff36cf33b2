import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { dayOf } from "../calendar";
import type { Brief, Entry } from "../records";
import type { BriefPeriod } from "./due";
import { readRequest } from "./facts/days";
import { morningFacts } from "./facts/morning";
import { weeklyFacts } from "./facts/weekly";
import { briefInput, type BriefSources } from "./input";
import { PLACEHOLDER } from "./placeholders";

const digest = (text: string) => bytesToHex(sha256(utf8ToBytes(text))).slice(0, 12);

function digestOfFacts(period: BriefPeriod, sources: BriefSources) {
  const { request, labels } = briefInput(period, sources);
  const facts = (period.kind === "morning" ? morningFacts : weeklyFacts)(readRequest(request));
  const named = JSON.stringify(facts).replace(PLACEHOLDER, (placeholder) => labels.get(placeholder) ?? "");
  return digest([named, request.language, request.units, sources.profile.diaryInBriefs].join());
}

/** What a screen knows without reading the diary. */
export type Surroundings = Pick<BriefSources, "profile" | "units" | "conditions">;

function digestOfSurroundings(period: BriefPeriod, surroundings: Surroundings) {
  const conditions = period.kind === "morning" ? surroundings.conditions : new Map();
  return digestOfFacts(period, { ...surroundings, conditions, tags: [], entries: [], analysis: null });
}

/** Differs whenever an entry of a morning brief's own day is saved or deleted. */
export function digestOfOwnDay({ kind, periodStart }: BriefPeriod, entries: readonly Entry[]) {
  const own = kind === "morning" ? entries.filter(({ loggedAt }) => dayOf(loggedAt) === periodStart) : [];
  return digest(JSON.stringify(own));
}

/** Stands for the facts that a brief states: four digests, from those that need no diary to those that need all of it. */
export const basisOf = (period: BriefPeriod, sources: BriefSources) =>
  [
    digestOfSurroundings(period, sources),
    digestOfFacts(period, { ...sources, analysis: null }),
    digestOfFacts(period, sources),
    digestOfOwnDay(period, sources.entries),
  ].join(" ");

/** Whether a written brief still says what is so. What the analysis learns from the day's own entries does not count. */
export function stillHolds(brief: Brief, basis: string) {
  const [before, now] = [brief.basis?.split(" ") ?? [], basis.split(" ")];
  const [surroundings, days, analysis, ownDay] = now.map((part, position) => part === before[position]);
  return Boolean(surroundings && days && (analysis || (!ownDay && brief.status === "ready")));
}

/** A check that is quick enough for a card to make as it draws, so that it never trails the forecast beside it. */
export const fitsSurroundings = (brief: Brief, surroundings: Surroundings) =>
  brief.basis?.startsWith(digestOfSurroundings(brief, surroundings)) ?? false;
