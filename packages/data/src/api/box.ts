/** In degrees. A box across the date line has west > east. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

// The slack keeps a value that is already on the grid where it is, whatever its floating-point error.
const tenthsBelow = (degrees: number) => Math.floor(degrees * 10 + 1e-9);
const tenthsAbove = (degrees: number) => Math.ceil(degrees * 10 - 1e-9);
const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

const FULL_TURN = 3600;
const HALF_TURN = 1800;
const POLE = 900;

/** The smallest box on the 0.1° grid that covers `box`, so that its edges give away no exact position. */
export function snapBox(box: Box): Box {
  const south = clamp(tenthsBelow(box.south), -POLE, POLE - 1);
  const north = clamp(tenthsAbove(box.north), south + 1, POLE);
  const start = tenthsBelow(box.west);
  const width = Math.max(1, tenthsAbove(box.east) + (box.west > box.east ? FULL_TURN : 0) - start);
  const west = width >= FULL_TURN ? -HALF_TURN : start - FULL_TURN * Math.floor((start + HALF_TURN) / FULL_TURN);
  const end = west + Math.min(width, FULL_TURN);
  const east = end > HALF_TURN ? end - FULL_TURN : end;
  // Adding 0 turns −0 into 0.
  return { west: west / 10 + 0, south: south / 10 + 0, east: east / 10 + 0, north: north / 10 + 0 };
}
