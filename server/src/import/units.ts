import { fold } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "./options";
import { QUANTITIES, type Quantity } from "./quantities";
import { type Reading, readingOf } from "./readings";
import { quoted, Refusal } from "./refusal";

/** `m s**-1` and `m/s` are both `ms`. CAMS and spreadsheets write µ and ³ in bytes that are no UTF-8. */
const unitKey = (unit: string) =>
  unit
    .replace(/^[^ -~]+(?=g)/, "u")
    .replace(/m\ufffd/, "m3")
    .replace("º", "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[-−]1\b/g, "")
    .replace(/[^a-z0-9%]/g, "");

export const knowsUnit = (quantity: Quantity, unit: string) => Object.hasOwn(QUANTITIES[quantity].units, unitKey(unit));

export const isUnit = (text: string) =>
  Object.values(QUANTITIES).some(({ units }) => Object.hasOwn(units, unitKey(text)));

/** Rain in mm/h is a rate, whatever it is called. */
export const inUnit = (reading: Reading, unit: string | undefined) =>
  reading.quantity === "precipMm" && unit && knowsUnit("precipRate", unit) ? readingOf("precipRate") : reading;

export const givenUnit = (name: string, { units }: ImportOptions) => units.get(fold(name));

export const askForUnit = (name: string) => `--unit ${quoted(`${name}=UNIT`)}`;

export function conversionOf(quantity: Quantity, name: string, unit: string | undefined) {
  // Stations give wind in four units, which its values do not tell apart.
  if (!unit && quantity === "windKph")
    throw new Refusal(`${quoted(name)} states no unit. Give it with ${askForUnit(name)}.`);
  if (unit && !knowsUnit(quantity, unit)) {
    throw new Refusal(
      `${quoted(name)} is in ${quoted(unit)}, which is no unit of ${quantity}. Convert it, ` +
        `name its true unit with ${askForUnit(name)}, or leave it out with --column ${quoted(`${name}=ignore`)}.`,
    );
  }
  const [scale, offset = 0] = (unit && QUANTITIES[quantity].units[unitKey(unit)]) || [1];
  return { scale, offset };
}
