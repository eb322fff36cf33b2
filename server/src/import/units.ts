import { fold, withoutBrackets } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "./options";
import { QUANTITIES, type Quantity } from "./quantities";
import { type Reading, readingOf } from "./readings";
import { quoted, Refusal } from "./refusal";

/** `m s**-1` and `m/s` are both `ms`. CAMS and spreadsheets write µ and ³ in bytes that are no UTF-8. */
function unitKey(unit: string) {
  const mended = unit.replace(/^[^ -~]+(?=g)/, "u").replace("m\ufffd", "m3");
  return mended
    .replace("º", "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[-−]1\b|[^a-z0-9%]/g, "");
}

export const knowsUnit = (quantity: Quantity, unit: string) => QUANTITIES[quantity].units.has(unitKey(unit));
export const isUnit = (text: string) => Object.values(QUANTITIES).some(({ units }) => units.has(unitKey(text)));
export const askForUnit = (name: string) => `--unit ${quoted(`${name}=UNIT`)}`;

/** Rain in mm/h is a rate, whatever it is called. */
export const inUnit = (reading: Reading, unit: string | undefined) =>
  reading.quantity === "precipMm" && unit && knowsUnit("precipRate", unit) ? readingOf("precipRate") : reading;

/** A reading with the conversion from its unit to ours. The operator's unit comes before the one that is `stated`. */
export function converted(named: Reading, name: string, stated: string | undefined, { units }: ImportOptions) {
  const given = units.get(fold(name)) ?? units.get(fold(withoutBrackets(name)));
  const unit = given ?? stated ?? "";
  const { quantity, id, final } = inUnit(named, unit);
  const conversion = unit ? QUANTITIES[quantity].units.get(unitKey(unit)) : { scale: 1, offset: 0 };
  // Stations give wind in four units, which its values do not tell apart.
  if (conversion && (unit || quantity !== "windKph")) return { quantity, id, final, name, unit, given, ...conversion };
  const fault = unit ? `is in ${quoted(unit)}, which is no unit of ${quantity}` : "states no unit";
  const ignore = `--column ${quoted(`${name}=ignore`)}`;
  throw new Refusal(`${quoted(name)} ${fault}. Name its true unit with ${askForUnit(name)}, or add ${ignore}.`);
}
export type Converted = ReturnType<typeof converted>;
