import { POLLEN_TYPES, type Point, type PollenType, roundPoint } from "@allergy-diary/domain";
import { ensureAtlas, openAtlas } from "@allergy-diary/server/atlas";
import { climateAt, climateWithoutOwnRegion, typicalMonth } from "@allergy-diary/server/estimate";
import { readFileSync } from "node:fs";

/** A type's twelve mean daily indices, January first; null in a month that was not measured. */
type Station = Point & { town: string } & Partial<Record<PollenType, (number | null)[]>>;

const [file] = process.argv.slice(2);
if (!file) {
  console.error("Usage: tsx tools/src/season-error.ts STATIONS.json");
  process.exit(1);
}
const stations: Station[] = JSON.parse(readFileSync(file, "utf8"));
await ensureAtlas(console.error);
const atlas = openAtlas();

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const peakOf = (months: (number | null)[]) => months.indexOf(Math.max(...months.map((index) => index ?? 0)));

function compare(measured: (number | null)[], estimated: number[]) {
  const errors = estimated.flatMap((index, month) =>
    measured[month] == null ? [] : Math.abs(measured[month] - index),
  );
  const apart = Math.abs(peakOf(measured) - peakOf(estimated));
  return { errors, hitsPeak: Math.min(apart, 12 - apart) <= 1 };
}

function report(title: string, climateOf: typeof climateWithoutOwnRegion) {
  console.log(title);
  const seasons = stations.flatMap((station) => {
    const point = roundPoint(station);
    const climate = climateOf(point, atlas.elevationAt(point) ?? 0);
    const year = Array.from({ length: 12 }, (_, month) => typicalMonth(climate, month));
    const types = POLLEN_TYPES.flatMap((type) => {
      const measured = station[type];
      return measured
        ? {
            type,
            ...compare(
              measured,
              year.map((month) => month[type]),
            ),
          }
        : [];
    });
    console.log(
      `  ${station.town}: ${types.map(({ type, errors }) => `${type} ${mean(errors).toFixed(2)}`).join(", ")}`,
    );
    return types;
  });
  const error = mean(seasons.flatMap(({ errors }) => errors)).toFixed(2);
  const peaks = seasons.filter(({ hitsPeak }) => hitsPeak).length;
  console.log(`  Mean error ${error}; ${peaks} of ${seasons.length} peaks within a month`);
}

report("With each station's own region left out", climateWithoutOwnRegion);
report("With every region", climateAt);
atlas.close();
