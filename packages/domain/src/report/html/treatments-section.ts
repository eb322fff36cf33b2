import type { Medicine } from "../../records";
import { someOf } from "../lists";
import type { Report } from "../model";
import { asNeededDays, asNeededNames, type TreatmentLine, treatmentLines, verdictCaveat } from "../treatment-words";
import { ownWords, sentences, type Wording } from "../wording";
import { type Content, markup } from "./markup";
import { drawAll, heightOf, linesTable, type Row, textHeight, textWidths, titled, wrappingRow } from "./parts";
import type { Shown } from "./shown";
import { BODY } from "./styles";
import { labelledRows, plainRow } from "./verdict-lines";

const WIDTHS = [185, 130, 0, 84];
const ROOM = textWidths(WIDTHS);
/** A name is bold from end to end. */
const ALL_BOLD = 1.08;

export function treatmentRow({ name, kind, when, account, verdict }: TreatmentLine): Row {
  const heights = [`${name} ${kind}`, when, account, verdict].map((text, column) =>
    textHeight(text, BODY, (ROOM[column] ?? 0) / (column === 0 || column === 3 ? ALL_BOLD : 1)),
  );
  return wrappingRow(
    heights,
    () =>
      markup`<th><b>${name}</b> <span class="quiet">${kind}</span></th><td>${when}</td><td>${account}</td><td><b>${verdict}</b></td>`,
  );
}

export const treatmentsTable = (rows: Content) => linesTable(WIDTHS, rows);

const MOST_OTHERS = 8;

/** A doctor who reads page one alone still sees which medicines had no room for their figures. */
function otherNames({ treatments: { regular, asNeeded } }: Report, shown: Shown) {
  const medicinesOf = (lines: readonly { medicine: Medicine | null }[]) =>
    lines.flatMap(({ medicine }) => medicine ?? []);
  const named = medicinesOf([...regular.slice(0, shown.treatments), ...asNeeded.slice(0, shown.asNeeded)]);
  const others = [...new Set(medicinesOf([...regular, ...asNeeded]))].filter((medicine) => !named.includes(medicine));
  return someOf(
    others.map(({ name }) => ownWords(name)),
    MOST_OTHERS,
  ).join(" · ");
}

/** A line for each regular treatment and, apart from them, what was taken as needed. */
export function treatmentsSection(report: Report, wording: Wording, shown: Shown): Row[] {
  const { t } = wording;
  const lines = treatmentLines(report, wording).slice(0, shown.treatments);
  const rows = lines.map(treatmentRow);
  const names = asNeededNames(report, wording).slice(0, shown.asNeeded);
  const asNeeded = sentences([asNeededDays(report, wording), names.join(" · ")]);
  const others = otherNames(report, shown);
  return titled(t("treatments.title"), verdictCaveat(wording, lines), [
    ...(rows.length > 0 ? [{ height: heightOf(rows), draw: () => treatmentsTable(drawAll(rows)) }] : []),
    ...labelledRows(t("asNeeded"), asNeeded ? [plainRow(asNeeded)] : []),
    ...labelledRows(t("treatments.others"), others ? [plainRow(others)] : []),
  ]);
}
