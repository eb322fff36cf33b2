import type { Report } from "../model";
import type { Wording } from "../wording";
import { axisOf, chart, isDrawnByWeek, lanesOf } from "./chart";
import { legend } from "./chart-legend";
import { markup } from "./markup";
import type { Section } from "./pagination";

const CHART_HEIGHT = 204;
const LABEL_HEIGHT = 22;

const wholeYear = (year: string) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

function yearChart(report: Report, wording: Wording, year: string) {
  const axis = axisOf(wholeYear(year));
  const { severity, marks, asNeeded, statedLevels } = lanesOf(report, wording, axis);
  const lanes = [severity, ...marks, ...asNeeded, ...statedLevels];
  return markup`<h3 style="line-height:${LABEL_HEIGHT}px">${year}</h3>${chart(report, wording, { axis, lanes, title: year, room: CHART_HEIGHT })}`;
}

/** Each from January to December, so that the seasons line up down the page. */
export function yearsSection(report: Report, wording: Wording): Section {
  const years = isDrawnByWeek(report.period) ? new Set(report.days.map(({ day }) => day.slice(0, 4))) : [];
  const levels = report.levels.filter((type) => report.sensitivities.includes(type));
  const key = legend(report, wording, wholeYear(report.period.to.slice(0, 4)), levels);
  return {
    title: wording.t("years"),
    aside: "",
    rows: [...years].map((year) => ({
      height: LABEL_HEIGHT + CHART_HEIGHT,
      draw: () => yearChart(report, wording, year),
    })),
    frame: (charts) => markup`${charts}${key.draw()}`,
    frameHeight: key.height,
  };
}
