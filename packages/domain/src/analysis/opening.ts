import { daysBetween } from "../calendar";
import type { Lately } from "./lately";
import { type Analysis, type Coverage, type Finding, isBacked } from "./results";
import type { Season } from "./seasons";
import { worseFindings } from "./subjects";
import { type LikeDays, yearsOn } from "./tally";

const MOST_NAMED = 3;
/** Dates that are this close to a season's ends pass for the season's. */
const SEASON_MARGIN_DAYS = 7;

/** One of the sentences that Insights opens with. */
export type Statement =
  | { kind: "triggers"; findings: Finding[]; more: boolean }
  | { kind: "worthATest"; finding: Finding }
  | { kind: "closest"; closest: NonNullable<Coverage["closest"]> }
  | { kind: "nothing"; why: "onlyHints" | "onlyColds" | "allDaysAlike" | "fewCompared" | "tooSmall" }
  | { kind: "season"; season: Season }
  | { kind: "lately"; lately: Lately }
  /** The earlier year's season can have had other dates, so the days compared can reach well beyond this one's. */
  | { kind: "years"; likeDays: LikeDays; isBeyondSeason: boolean }
  | { kind: "weeks"; weeks: NonNullable<Lately["weeks"]> };

function cause(analysis: Analysis, { allDaysAlike, compared, closest }: Coverage): Statement {
  const worse = worseFindings(analysis);
  const backed = worse.filter(isBacked);
  const finding = worse.find(({ verdict }) => verdict === "worthATest");
  if (backed.length > 0)
    return { kind: "triggers", findings: backed.slice(0, MOST_NAMED), more: backed.length > MOST_NAMED };
  if (finding) return { kind: "worthATest", finding };
  if (worse.length > 0) return { kind: "nothing", why: "onlyHints" };
  if (closest) return { kind: "closest", closest };
  if (!analysis.span) return { kind: "nothing", why: "onlyColds" };
  return { kind: "nothing", why: allDaysAlike ? "allDaysAlike" : compared === 0 ? "fewCompared" : "tooSmall" };
}

const reachesBeyond = (season: Season | undefined, { later }: LikeDays) =>
  !season || Math.max(daysBetween(later.from, season.from), daysBetween(season.to, later.to)) > SEASON_MARGIN_DAYS;

/** How the days went, how that changed, and what lines up with them. A change between years leads, else what is backed. */
export function openingOf(analysis: Analysis): Statement[] {
  const { coverage, lately, today } = analysis;
  if (!coverage) return [];
  const isRecent = ({ to }: { to: string }) => to > yearsOn(today, -1);
  const [season, likeDays] = [analysis.seasons.at(-1), analysis.yearOnYear.at(-1)];
  const course: Statement[] = [];
  if (season && isRecent(season)) course.push({ kind: "season", season });
  else if (lately) course.push({ kind: "lately", lately });
  if (likeDays && isRecent(likeDays.later) && likeDays.later.to >= (season?.from ?? ""))
    course.unshift({ kind: "years", likeDays, isBeyondSeason: reachesBeyond(season, likeDays) });
  else if (lately?.weeks && !coverage.allDaysAlike && (course[0]?.kind === "lately" || season?.ongoing))
    course.push({ kind: "weeks", weeks: lately.weeks });
  const found = cause(analysis, coverage);
  return found.kind === "triggers" && course[0]?.kind !== "years" ? [found, ...course] : [...course, found];
}
