import outlines from "../../../assets/map/outlines.generated.json";
import { type Camera, drawnBox, drawnSize, mercatorY, type Size, wrapped } from "./camera";

export { allTowns, nearestTown } from "~/lib/towns";

/** `steps` are the first longitude and latitude, then the steps from point to point, in hundredths of a degree. */
function bounded(steps: number[]) {
  let [lon, lat, west, east, south, north] = [0, 0, Infinity, -Infinity, Infinity, -Infinity];
  for (let at = 0; at < steps.length; at += 2) {
    lon += steps[at] as number;
    lat += steps[at + 1] as number;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { steps, middle: (west + east) / 200, reach: (east - west) / 200, south: south / 100, north: north / 100 };
}

const PIECES = { coasts: outlines.coasts.map(bounded), borders: outlines.borders.map(bounded) };

/** The lines that reach into the drawing, as one path. */
export function outlinePath(kind: keyof typeof PIECES, camera: Camera, screen: Size) {
  const box = drawnBox(camera, screen);
  const halfWidth = drawnSize(screen).width / 2 / camera.zoom;
  let path = "";
  for (const { steps, middle, reach, south, north } of PIECES[kind]) {
    const away = wrapped(middle - camera.x);
    if (south > box.north || north < box.south || Math.abs(away) > reach + halfWidth) continue;
    let [lon, lat, last] = [0, 0, ""];
    for (let at = 0; at < steps.length; at += 2) {
      lon += steps[at] as number;
      lat += steps[at + 1] as number;
      const x = Math.round((lon / 100 - middle + away) * camera.zoom);
      const point = `${x} ${Math.round((mercatorY(lat / 100) - camera.y) * camera.zoom)}`;
      if (point !== last) path += (at === 0 ? "M" : "L") + point;
      last = point;
    }
  }
  return path;
}
