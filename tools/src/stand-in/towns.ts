import type { Api } from "@allergy-diary/contract";
import { distanceKm, type Point } from "@allergy-diary/domain";

type Row = [name: string, region: string, country: string, lat: number, lon: number, timeZone: string];

const ROWS: Row[] = [
  ["Luxembourg", "Luxembourg", "Luxembourg", 49.6, 6.1, "Europe/Luxembourg"],
  ["Sydney", "New South Wales", "Australia", -33.9, 151.2, "Australia/Sydney"],
  ["Toronto", "Ontario", "Canada", 43.7, -79.4, "America/Toronto"],
  ["Lisbon", "Lisbon", "Portugal", 38.7, -9.1, "Europe/Lisbon"],
  ["Berlin", "Berlin", "Germany", 52.5, 13.4, "Europe/Berlin"],
  ["Paris", "Île-de-France", "France", 48.9, 2.3, "Europe/Paris"],
  ["London", "England", "United Kingdom", 51.5, -0.1, "Europe/London"],
  ["Madrid", "Madrid", "Spain", 40.4, -3.7, "Europe/Madrid"],
  ["Singapore", "Singapore", "Singapore", 1.3, 103.9, "Asia/Singapore"],
  ["Tokyo", "Tokyo", "Japan", 35.7, 139.7, "Asia/Tokyo"],
  ["São Paulo", "São Paulo", "Brazil", -23.5, -46.6, "America/Sao_Paulo"],
  ["Los Angeles", "California", "United States", 34.1, -118.2, "America/Los_Angeles"],
];

const plain = (text: string) => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();

const idOf = (name: string) => plain(name).replaceAll(" ", "-");

export const TOWNS: Api["Place"][] = ROWS.map(([name, region, country, lat, lon]) => ({
  providerId: idOf(name),
  name,
  region,
  country,
  lat,
  lon,
}));

export const findTowns = (query: string) => TOWNS.filter(({ name }) => plain(name).includes(plain(query)));

/** The zone of the nearest fixed town. */
export function timeZoneAt(point: Point) {
  const distance = ([, , , lat, lon]: Row) => distanceKm(point, { lat, lon });
  return ROWS.reduce((nearest, row) => (distance(row) < distance(nearest) ? row : nearest))[5];
}
