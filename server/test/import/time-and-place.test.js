import { describe, expect, test } from "vitest";
import { lines, useScratch } from "./scratch";

const { loadText, day } = useScratch();
const AT = ["--lat=35.7", "--lon=139.7"];
const tokyo = (date) => day(35.7, 139.7, `2026-05-${date}`);

test.each([
  ["date", "13-May-26"],
  ["date", "13MAY2026"],
  ["date", '"Wed, May 13th, 2026"'],
  ["date", "2026-May-13"],
  ["date", "13. Mai 2026"],
  ["date", "13 de mayo de 2026"],
  ["date", "13 мая 2026 г."],
  ["date", "13.05.26"],
  ["Date (yy-mm-dd)", "26-05-13"],
  ["date", "2026-05-13 24:00"],
  ["date", "2026-05-12T15:00:00Z"],
  ["date", "2026-05-13T23:59:59Z"],
  ["date", "46155"],
  ["day", "2026-05-13"],
  ["Year,Month,Date", "2026,May,13"],
  ["YEAR,MO,DY", "26,5,13"],
  ["year,date", "2026,13-May"],
  ["YEAR,DOY", "2026,133"],
])("%s as %s is 13 May", async (names, values) => {
  expect(await loadText(`${names},grass\n${values},5`, ...AT)).toMatchObject({ firstDay: "2026-05-13", days: 1 });
});

test("a first row is not taken for a row of units", async () => {
  expect((await loadText("date,aqi\n13-May-26,1\n14-May-26,2", ...AT)).days).toBe(2);
});

test.each([
  ["26/05/13,1\n26/05/14,1", /--date-order dmy or ymd/],
  ["26-05-13,1", /--date-order dmy or ymd/],
  ["05/06/26,1", /--date-order/],
  ["13 Jui 2026,1", /not a date/],
  ["26133,1", /not a date/],
])("%j is not guessed", async (rows, cause) => {
  await expect(loadText(`date,grass\n${rows}`, ...AT)).rejects.toThrow(cause);
});

// 12 mm fall at 18:00 UTC on 13 May, which is 14 May in Tokyo.
const sixHourly = (stamp, shift = 0) =>
  lines(
    8,
    (at) => `${stamp(new Date(Date.UTC(2026, 4, 13, 6 * at + shift)).toISOString().slice(0, 16))},${at === 3 ? 12 : 0}`,
  );
const plain = (time) => time;

test.each([
  ["the date's name", `time (UTC),rain\n${sixHourly(plain)}`, ...AT],
  ["a suffix", `datetime_utc,rain\n${sixHourly(plain)}`, ...AT],
  ["the hour's name", `date,hour GMT,rain\n${sixHourly((time) => time.replace("T", ",").replace(":", ""))}`, ...AT],
  ["a column", `time,timezone,rain\n${sixHourly((time) => `${time},America/New_York`, -4)}`, ...AT],
  ["a row of units", `time,rain\nUTC,mm\n${sixHourly(plain)}`, ...AT],
  ["Unix seconds", `time,rain\n${sixHourly((time) => Date.parse(`${time}Z`) / 1000)}`, ...AT],
  ["an option", `# All times are UTC+1\ntime,rain\n${sixHourly(plain, 1)}`, ...AT, "--zone=+01:00"],
])("the clock may be stated in %s", async (_, file, ...args) => {
  await loadText(file, ...args);
  expect((await tokyo(14)).precipMm).toBe(12);
});

test("no position or clock is taken from prose", async () => {
  const table = `time,rain\n${sixHourly(plain)}`;
  await expect(loadText(`Latitude 35.7, Longitude 139.7\n${table}`)).rejects.toThrow(/--lat/);
  await expect(loadText(`Time zone,UTC\n\n${table}`, ...AT)).rejects.toThrow(/--zone/);
});

test("a whole serial number among hours is midnight", async () => {
  await loadText(`time,temp\n${lines(24, (hour) => `${46_155 + hour / 24},${hour}`)}`, ...AT);
  expect(await tokyo(13)).toMatchObject({ tempMinC: 0, tempMaxC: 23 });
});

test("hours 1 to 24 are one day", async () => {
  await loadText(`date,hour,rain\n${lines(24, (hour) => `2026-05-13,${hour + 1},1`)}`, ...AT);
  expect((await tokyo(13)).precipMm).toBe(24);
});

test("daily values stay daily beside hourly ones", async () => {
  const hours = (text) => lines(24, (hour) => `2026-05-14 ${hour}:00,${text}`);
  await loadText(`time,parameter,value\n2026-05-13,grass,5\n2026-05-14,grass,6\n${hours("rh,50")}`, ...AT);
  await loadText(`time,tree\n2026-05-12,1\n2026-05-13,2\n${hours(3)}`, ...AT);
  expect((await tokyo(13)).counts).toMatchObject({ grass: 5, tree: 2 });
  expect(await tokyo(14)).toMatchObject({ counts: { grass: 6, tree: 3 }, humidityPct: 50 });
});

test("a running total of rain is taken apart", async () => {
  const row = (hour) => `${new Date(Date.UTC(2026, 4, 12, hour)).toISOString()},${(((hour + 23) % 24) + 1) / 1000}`;
  const load = (...args) =>
    loadText(`valid_time,tp\n${lines(72, row)}`, ...AT, "--column=tp=precipMm", "--unit=tp=m", ...args);
  await expect(load()).rejects.toThrow(/Add --accumulated/);
  await expect(load("--accumulated=run")).rejects.toThrow(/falls/);
  await load("--accumulated=day");
  expect((await tokyo(13)).precipMm).toBe(24);
});

describe("Open-Meteo", () => {
  const PLACE = "latitude,longitude,elevation,utc_offset_seconds,timezone,timezone_abbreviation";

  test("exports of several places load, without their current conditions", async () => {
    const hours = (id) =>
      lines(24, (hour) => `${id},2026-05-13T${String(hour).padStart(2, "0")}:00,${10 * id + hour},3`);
    const { notes } = await loadText(`location_id,${PLACE}
0,35.7,139.7,40.0,32400,Asia/Tokyo,GMT+9\n1,48.2,16.4,NaN,7200,Europe/Vienna,GMT+2

location_id,time,relative_humidity_2m (%)\n0,2026-05-13T09:15,99\n1,2026-05-13T02:15,99

location_id,time,temperature_2m (°C),weather_code (wmo code)\n${hours(0)}\n${hours(1)}

location_id,time,precipitation_sum (mm),rain_sum (mm),wind_speed_10m_max (km/h)
0,2026-05-13,4.00,3.00,40\n1,2026-05-13,0.00,0.00,40\n`);
    expect(await tokyo(13)).toMatchObject({ tempMaxC: 23, humidityPct: null, precipMm: 4, windKph: null });
    expect(await day(48.2, 16.4, "2026-05-13")).toMatchObject({ tempMinC: 10, precipMm: 0 });
    expect(notes).toContain("The table at line 5 holds one moment, and was left out.");
  });

  test("an export's position is not moved far by the operator's", async () => {
    const file = `${PLACE}\n48.2,16.4,170,7200,Europe/Vienna,CEST\n\ntime,rain_sum (mm)\n2026-05-13,4`;
    await expect(loadText(file, ...AT)).rejects.toThrow(/its own position/);
  });

  test("exports of air quality and pollen load, past a table of nothing known and with Unix times", async () => {
    const hours = (values) =>
      lines(
        48,
        (hour) => `${Date.UTC(2026, 4, 12, 15 + hour) / 1000},${hour < 24 ? values : values.replace(/[\d.]+/g, "NaN")}`,
      );
    await loadText(`${PLACE}\n35.7,139.7,40.0,32400,Asia/Tokyo,JST

time,uv_index ()\n${hours("3")}

time,pm2_5 (μg/m³),birch_pollen (grains/m³),alder_pollen (grains/m³),european_aqi (EAQI),dust (μg/m³),aerosol_optical_depth ()
${hours("35.4,80.0,10.0,20,1.0,0.15")}\n`);
    expect([await tokyo(13), await tokyo(14)]).toMatchObject([{ aqi: 100, counts: { tree: 90 } }, undefined]);
  });
});
