import type { Box } from "@allergy-diary/data/api";
import type { Point } from "@allergy-diary/domain";

/** The view's centre on the Mercator plane, in degrees of longitude with y running south, and its pixels per degree. */
export interface Camera {
  x: number;
  y: number;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In pixels from the view's centre. */
export interface Offset {
  x: number;
  y: number;
}

/** A phone shows about 200 km at first, 3,000 km zoomed out, and one cell zoomed in. */
const ZOOM = { first: 160, least: 10, most: 2560 };
/** 80° north and south. */
const Y_LIMIT = 140;

const RADIANS = Math.PI / 180;

export const mercatorY = (lat: number) => -Math.asinh(Math.tan(Math.max(-89, Math.min(89, lat)) * RADIANS)) / RADIANS;
const latitudeAt = (y: number) => Math.atan(Math.sinh(-y * RADIANS)) / RADIANS;

/** Within ±180°. A camera's x is never wrapped, so that a pan across the date line is like any other. */
export const wrapped = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

export const cameraOn = ({ lat, lon }: Point, zoom = ZOOM.first): Camera => ({ x: lon, y: mercatorY(lat), zoom });

export const keyOf = ({ x, y, zoom }: Camera) => [x, y, zoom].join();

export const offsetOf = (camera: Camera, { lat, lon }: Point): Offset => ({
  x: wrapped(lon - camera.x) * camera.zoom,
  y: (mercatorY(lat) - camera.y) * camera.zoom,
});

export const pointAt = (camera: Camera, { x, y }: Offset): Point => ({
  lat: latitudeAt(camera.y + y / camera.zoom),
  lon: wrapped(camera.x + x / camera.zoom),
});

export const centreOf = (camera: Camera) => pointAt(camera, { x: 0, y: 0 });

/**
 * What is drawn and asked for reaches beyond the view, so that a pan has something to uncover. It follows the screen's
 * size, since the view's changes with the legend's text and would ask for the cells again.
 */
export const drawnSize = ({ width, height }: Size): Size => ({ width: width * 1.5, height: height * 0.9 });

export function drawnBox(camera: Camera, screen: Size): Box {
  const { width, height } = drawnSize(screen);
  const { lat: north, lon: west } = pointAt(camera, { x: -width / 2, y: -height / 2 });
  const { lat: south, lon: east } = pointAt(camera, { x: width / 2, y: height / 2 });
  return { west, south, east, north };
}

/** However wide the window, the drawing never goes round the world. */
export const zoomLimits = (screen: Size) => ({
  least: Math.max(ZOOM.least, drawnSize(screen).width / 300),
  most: ZOOM.most,
});

export function panned(camera: Camera, by: Offset): Camera {
  "worklet";
  const y = Math.max(-Y_LIMIT, Math.min(Y_LIMIT, camera.y - by.y / camera.zoom));
  return { x: camera.x - by.x / camera.zoom, y, zoom: camera.zoom };
}

/** Whatever lies under `focus` stays there. */
export function zoomed(camera: Camera, factor: number, focus: Offset, limits: ReturnType<typeof zoomLimits>): Camera {
  "worklet";
  const zoom = Math.max(limits.least, Math.min(limits.most, camera.zoom * factor));
  const shift = 1 - zoom / camera.zoom;
  return panned({ x: camera.x, y: camera.y, zoom }, { x: focus.x * shift, y: focus.y * shift });
}
