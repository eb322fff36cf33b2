import type { Town } from "~/lib/towns";
import { type Camera, drawnBox, drawnSize, type Offset, offsetOf, type Size } from "./camera";

export interface Mark extends Town {
  kind: "home" | "saved" | "location";
}

export interface Label extends Offset {
  kind: Mark["kind"] | "town";
  /** Empty for a mark whose name has no room. */
  name: string;
}

export const LABEL_WIDTH = 180;
const [LINE_HEIGHT, LETTER_WIDTH, BREATHING_ROOM] = [16, 7, 34];

/** Every mark in the drawing, then towns from the largest down, wherever a name has room. */
export function placeLabels(camera: Camera, screen: Size, marks: Mark[], towns: Town[], textScale: number) {
  const { width, height } = drawnSize(screen);
  const { south, north } = drawnBox(camera, screen);
  const labels: Label[] = [];
  const halfWidth = (name: string) => Math.min(name.length * LETTER_WIDTH * textScale, LABEL_WIDTH) / 2;

  function place(town: Town, kind: Label["kind"]) {
    if (town.lat < south || town.lat > north) return;
    const { x, y } = offsetOf(camera, town);
    if (Math.abs(x) > width / 2 || Math.abs(y) > height / 2) return;
    const room = kind === "town" ? BREATHING_ROOM : 0;
    const crowded = labels.some(
      (other) =>
        Math.abs(other.y - y) < LINE_HEIGHT * textScale + room &&
        Math.abs(other.x - x) < halfWidth(other.name) + halfWidth(town.name) + room,
    );
    if (!crowded || kind !== "town") labels.push({ x, y, kind, name: crowded ? "" : town.name });
  }

  for (const mark of marks) place(mark, mark.kind);
  for (const town of towns) place(town, "town");
  return labels;
}
