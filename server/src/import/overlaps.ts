import { POLLEN_TYPES } from "@allergy-diary/domain";
import { fold } from "@allergy-diary/domain/spellings";
import type { Reading } from "./readings";
import { listed, quoted, Refusal } from "./refusal";
import { KINDS } from "./taxa";

/** Poaceae are all the grasses, and a column that the operator calls grass is taken to be them. */
const isWholeType = ({ id, final, quantity }: Reading) =>
  final || (quantity === "grass" && (id === "poaceae" || id.startsWith("given ")));

/** Refuses to add up a type's taxa while unknown columns or variables may hold more of them. */
export function checkSums(readings: readonly Reading[], mayBePollen: { name: string }[]) {
  const ofType = (type: string) => readings.filter(({ quantity }) => quantity === type);
  const summed = POLLEN_TYPES.find((type) => ofType(type).length > 0 && !ofType(type).some(isWholeType));
  if (!summed || !mayBePollen[0]) return;
  const [names, example] = [listed(mayBePollen.map(({ name }) => name)), quoted(`${mayBePollen[0].name}=${summed}`)];
  const advice = `Say what each is, as in --column ${example}, or add --column "*=ignore".`;
  throw new Refusal(`The sum for ${summed} would leave out ${names}, which may be pollen. ${advice}`);
}

type Named = Reading & { name: string };

/** Gives "Pecan" an id of its own where "Hickory" stands beside it, so that the two are added up. */
export function distinguishKinds<Item extends Named>(readings: Item[]) {
  const kindOf = ({ name }: Named) => KINDS.find((kind) => fold(name).includes(kind));
  return readings.map((reading) => {
    const kind = kindOf(reading);
    const hasKin = readings.some((other) => other.id === reading.id && kindOf(other) !== kind);
    return kind && hasKin ? { ...reading, id: `${reading.id},${kind}` } : reading;
  });
}

export function refuseTwins(readings: readonly Named[]) {
  for (const { id, name } of readings) {
    const twins = readings.filter((other) => other.id === id).map(({ name }) => quoted(name));
    const advice = `Keep one, as with --column ${quoted(`${name}=ignore`)}.`;
    if (twins.length > 1) throw new Refusal(`${twins.join(" and ")} hold the same thing. ${advice}`);
  }
}
