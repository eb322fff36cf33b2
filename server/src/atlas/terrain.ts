export const SEA = 0;
const METRES_PER_STEP = 25;

export const encodeElevation = (metres: number) => 1 + Math.min(254, Math.max(0, Math.round(metres / METRES_PER_STEP)));

export const decodeElevation = (byte: number) => (byte === SEA ? null : (byte - 1) * METRES_PER_STEP);
