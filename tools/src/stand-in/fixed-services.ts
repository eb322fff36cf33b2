import type { Api } from "@allergy-diary/contract";
import { addDays, type Day, dustMiteRisk, type Point, POLLEN_TYPES, roundPoint } from "@allergy-diary/domain";
import { pointOfId } from "@allergy-diary/domain/places";
import type { Box, Services } from "@allergy-diary/server/http";
import { findTowns, timeZoneAt, TOWNS } from "./towns";

type Readings = Omit<Api["Conditions"], "date" | "lat" | "lon" | "timeZone" | "fetchedAt">;

export type ReadingChanges = Partial<Omit<Readings, "pollen" | "source">> & {
  pollen?: Partial<Readings["pollen"]>;
  source?: Partial<Readings["source"]>;
};

/** Where and when a change holds; everywhere and always by default. */
export interface Scope extends Partial<Point> {
  date?: Day;
  from?: Day;
  to?: Day;
}

export interface Script {
  now: string | null;
  changes: { values: ReadingChanges; scope: Scope }[];
  brief: Api["BriefText"] | null;
}

const USUAL = {
  pollen: { tree: 2, grass: 5, weed: 1, mould: 0.5 },
  aqi: 40,
  tempMaxC: 22,
  tempMinC: 12,
  humidityPct: 55,
  precipMm: 0,
  windKph: 12,
  source: { pollen: "forecast", weather: "forecast", air: "forecast" },
} satisfies Omit<Readings, "dominant" | "dustMiteRisk">;

const NORTHERN_SEASON = {
  tree: [1, 3, 5, 7, 4, 1, 0, 0, 0, 0, 0, 0],
  grass: [0, 0, 0, 1, 5, 7, 4, 2, 1, 0, 0, 0],
  weed: [0, 0, 0, 0, 1, 3, 5, 6, 3, 1, 0, 0],
  mould: [0, 0, 0, 1, 1, 2, 4, 4, 3, 2, 1, 0],
  dustMite: [3, 3, 2, 1, 1, 2, 3, 3, 4, 5, 5, 4],
};

const CELL_SIZES = [0.1, 0.2, 0.5, 1, 2, 5, 10];

const holds = ({ date, from = date, to = date, lat, lon }: Scope, point: Point, day: Day) =>
  day >= (from ?? day) && day <= (to ?? day) && (lat ?? point.lat) === point.lat && (lon ?? point.lon) === point.lon;

function gridIn({ west, south, east, north }: Box) {
  const size = CELL_SIZES.find((side) => ((east - west) / side + 2) * ((north - south) / side + 2) <= 2500) ?? 10;
  const centres = (from: number, to: number) => {
    // The finest cells are centred on rounded coordinates, as the backend's are.
    const first = Math.round(from / size);
    return Array.from({ length: Math.round(to / size) - first + 1 }, (_, step) => (first + step) * size);
  };
  const points = centres(south, north).flatMap((lat) =>
    centres(west, east).map((lon) => roundPoint({ lat, lon: lon > 180 ? lon - 360 : lon })),
  );
  return { size, points };
}

/** The contract's calls, answered from fixed values and whatever a test has put in the script. */
export function fixedServices(script: Script): Services {
  const now = () => (script.now ? new Date(script.now) : new Date());
  const todayIn = (timeZone: string) => now().toLocaleDateString("sv", { timeZone });

  const scripted = (point: Point, day: Day) =>
    script.changes
      .filter(({ scope }) => holds(scope, point, day))
      .reduce<Omit<Readings, "dominant" | "dustMiteRisk">>(
        (sum, { values }) => ({
          ...sum,
          ...values,
          pollen: { ...sum.pollen, ...values.pollen },
          source: { ...sum.source, ...values.source },
        }),
        USUAL,
      );

  function readingsAt(point: Point, day: Day): Readings {
    const values = scripted(point, day);
    const humidityBefore = (back: number) => scripted(point, addDays(day, -back)).humidityPct;
    const highest = Math.max(...POLLEN_TYPES.map((type) => values.pollen[type] ?? 0));
    return {
      dominant: POLLEN_TYPES.find((type) => highest > 0 && values.pollen[type] === highest) ?? null,
      dustMiteRisk: dustMiteRisk(values, [humidityBefore(2), humidityBefore(1)]),
      ...values,
    };
  }

  return {
    conditions(exact, days, start) {
      const point = roundPoint(exact);
      const timeZone = timeZoneAt(point);
      const first = start ?? todayIn(timeZone);
      return Array.from({ length: days }, (_, step) => {
        const date = addDays(first, step);
        return { date, ...point, timeZone, ...readingsAt(point, date), fetchedAt: now().toISOString() };
      });
    },
    cells(box, date = todayIn(timeZoneAt({ lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 }))) {
      const { size, points } = gridIn(box);
      return points.map((point) => {
        const { pollen, dominant, aqi, dustMiteRisk, source } = readingsAt(point, date);
        const counts = source.pollen === "estimate" ? undefined : { tree: 10, grass: 13, weed: 3, mould: 1100 };
        const cellId = `${size}:${point.lat}:${point.lon}`;
        return { cellId, ...point, size, date, pollen, counts, dominant, aqi, dustMiteRisk, source };
      });
    },
    search: findTowns,
    season(providerId) {
      const town = pointOfId(providerId) ?? TOWNS.find((place) => place.providerId === providerId);
      if (!town) return null;
      return Array.from({ length: 12 }, (_, month) => {
        const level = (type: keyof typeof NORTHERN_SEASON) =>
          NORTHERN_SEASON[type][(month + (town.lat < 0 ? 6 : 0)) % 12] ?? null;
        const [tree, grass, weed, mould] = [level("tree"), level("grass"), level("weed"), level("mould")];
        const mites = { dustMite: level("dustMite"), dustMiteSource: "estimate" } as const;
        return { month: month + 1, tree, grass, weed, mould, source: "estimate", ...mites };
      });
    },
    brief: ({ kind, language }) => script.brief ?? { text: `Stand-in ${kind} brief (${language}).`, writer: "phrases" },
  };
}
